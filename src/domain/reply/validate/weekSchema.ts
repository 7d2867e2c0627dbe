import { z } from 'zod';
import { DAYS_PER_WEEK } from '../../common/dates';
import { formatNumber } from '../../common/formatNumber';
import { MEAL_TYPES } from '../../meals/types';
import {
  MAXIMUM_MEAL_KCAL,
  MAXIMUM_MEALS_PER_DAY,
  MAXIMUM_SERVINGS,
  MINIMUM_MEALS_PER_DAY,
} from '../limits';
import type { ImportedWeek } from '../types';

// Each message is a rule that follows the field's name, as in `kcal must be at most 3,000`.
const LIST_RULE = 'must be a list';
const OBJECT_RULE = 'must be an object';
const MEAL_COUNT_RULE = `must have ${MINIMUM_MEALS_PER_DAY} to ${MAXIMUM_MEALS_PER_DAY} entries`;

const textSchema = z.string('must be text');

const numberSchema = z.number('must be a number');
const amountSchema = numberSchema.min(0, 'must be at least 0');

function addMaximum(schema: z.ZodNumber, maximum: number): z.ZodNumber {
  return schema.max(maximum, `must be at most ${formatNumber(maximum)}`);
}

function createListSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.array(z.object(shape, OBJECT_RULE), LIST_RULE);
}

const mealsSchema = createListSchema({
  name: textSchema,
  type: z.enum(MEAL_TYPES, `must be one of ${MEAL_TYPES.join(', ')}`),
  servings: addMaximum(numberSchema.positive('must be more than 0'), MAXIMUM_SERVINGS),
  kcal: addMaximum(amountSchema, MAXIMUM_MEAL_KCAL),
  proteinG: amountSchema,
  carbsG: amountSchema,
  fatG: amountSchema,
  ingredients: createListSchema({ name: textSchema, grams: amountSchema, aisle: textSchema }),
  steps: z.array(textSchema, LIST_RULE),
})
  .min(MINIMUM_MEALS_PER_DAY, MEAL_COUNT_RULE)
  .max(MAXIMUM_MEALS_PER_DAY, MEAL_COUNT_RULE);

export function createWeekSchema(priceLimit: number): z.ZodType<ImportedWeek> {
  return z.object({
    weekStart: textSchema,
    days: createListSchema({ meals: mealsSchema }).length(
      DAYS_PER_WEEK,
      `must have ${DAYS_PER_WEEK} entries`,
    ),
    shopping: createListSchema({
      name: textSchema,
      qty: amountSchema,
      unit: textSchema,
      aisle: textSchema,
      price: addMaximum(amountSchema, priceLimit),
    }),
    prep: createListSchema({ text: textSchema, minutes: amountSchema }),
  });
}

const schemasByPriceLimit = new Map<number, z.ZodType<ImportedWeek>>();

/** Compiled, which validates a valid week several times faster and reports the same issues. */
export function getWeekSchema(priceLimit: number): z.ZodType<ImportedWeek> {
  const schema = schemasByPriceLimit.get(priceLimit) ?? z.compile(createWeekSchema(priceLimit));
  schemasByPriceLimit.set(priceLimit, schema);
  return schema;
}
