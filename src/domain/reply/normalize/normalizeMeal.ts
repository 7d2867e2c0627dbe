import { MEAL_TYPES } from '../../meals/types';
import { getField, isRecord, type FieldName, type JsonRecord } from '../records';
import {
  findPlaceholder,
  mapEntries,
  normalizeAisle,
  normalizeName,
  normalizeString,
  type NormalizeContext,
} from './context';
import {
  GRAMS_FIELD,
  KCAL_FIELD,
  MACRO_FIELD,
  normalizeNumber,
  SERVINGS_FIELD,
} from './normalizeNumber';
import { normalizeSteps } from './normalizeSteps';
import { parseMealType } from './parseMealType';

function normalizeMealType(value: unknown, context: NormalizeContext): unknown {
  if (typeof value !== 'string' || MEAL_TYPES.some(type => type === value)) {
    return value;
  }
  const type = parseMealType(value);
  if (type && type !== value.trim().toLowerCase()) {
    context.notices.add('mealType', `“${value}” to ${type}`);
  }
  return type ?? value;
}

/**
 * An amount under another key counts only with a unit, since `2` could be two eggs. A unit
 * without such an amount belongs to `grams`.
 */
function getGrams(ingredient: JsonRecord): unknown {
  const grams = getField(ingredient, 'grams');
  // Looking up a synonym is slow, and an ingredient in the schema's shape has none.
  if (grams !== undefined && ingredient.unit === undefined) {
    return grams;
  }
  const [amount, unit] = [getField(ingredient, 'qty'), getField(ingredient, 'unit')];
  if (grams !== undefined) {
    const hasOtherUnit = amount === undefined && typeof unit === 'string' && !/^g?$/.test(unit);
    return hasOtherUnit && typeof grams === 'number' ? `${grams} ${unit}` : grams;
  }
  if (typeof amount === 'string' && /[a-z]/i.test(amount)) {
    return amount;
  }
  const hasAmount = typeof amount === 'string' || typeof amount === 'number';
  return hasAmount && typeof unit === 'string' && unit !== '' ? `${amount} ${unit}` : undefined;
}

function normalizeIngredient(value: unknown, context: NormalizeContext): unknown {
  if (!isRecord(value)) {
    return normalizeString(value);
  }
  return (
    findPlaceholder(value, 'name') ?? {
      name: normalizeName(getField(value, 'name')),
      grams: normalizeNumber(getGrams(value), GRAMS_FIELD, context),
      aisle: normalizeAisle(getField(value, 'aisle'), context),
    }
  );
}

function normalizeIngredients(value: unknown, context: NormalizeContext): unknown {
  if (Array.isArray(value)) {
    return mapEntries(value, context, normalizeIngredient);
  }
  return value === undefined || value === null || value === ''
    ? []
    : (findPlaceholder(value) ?? value);
}

/** Also looks in a nested object such as `"macros": {…}`. */
function getMealField(meal: JsonRecord, field: FieldName, groupField: FieldName): unknown {
  const value = getField(meal, field);
  if (value !== undefined) {
    return value;
  }
  const group = getField(meal, groupField);
  return isRecord(group) ? getField(group, field) : undefined;
}

export function normalizeMeal(value: unknown, context: NormalizeContext): unknown {
  const placeholder = findPlaceholder(value, 'servings');
  if (placeholder || !isRecord(value)) {
    return placeholder ?? value;
  }
  const readMacro = (field: FieldName) =>
    normalizeNumber(getMealField(value, field, 'nutrition'), MACRO_FIELD, context);
  return {
    name: normalizeName(getField(value, 'name')),
    type: normalizeMealType(getField(value, 'type'), context),
    servings: normalizeNumber(getField(value, 'servings'), SERVINGS_FIELD, context),
    kcal: normalizeNumber(getMealField(value, 'kcal', 'nutrition'), KCAL_FIELD, context),
    proteinG: readMacro('proteinG'),
    carbsG: readMacro('carbsG'),
    fatG: readMacro('fatG'),
    ingredients: normalizeIngredients(getMealField(value, 'ingredients', 'recipe'), context),
    steps: normalizeSteps(getMealField(value, 'steps', 'recipe'), context),
  };
}
