import type { LocalDate } from '../src/domain/common/dates';
import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import { createWeekPlan } from '../src/domain/weekPlan/createWeekPlan';
import { toPlannedRecipe } from '../src/domain/weekPlan/plannedMeals';
import { DAY_INDEXES } from '../src/domain/weekPlan/schedule';
import type { WeekPlan } from '../src/domain/weekPlan/types';
import { buildImportedWeek } from './buildImportedWeek';
import { buildWeekPlan } from './buildWeekPlan';

/** Each slot rotates through its catalogue meals, which are paired with their servings. */
const SLOT_ROTATIONS: [mealId: string, servings: number][][] = [
  [
    ['peanut-butter-overnight-oats', 0.75],
    ['smoked-salmon-and-scrambled-egg-bagel', 1],
  ],
  [
    ['chicken-burrito-bowl', 1],
    ['pesto-chicken-pasta-salad', 1],
    ['red-lentil-soup-with-buttered-pitta', 1],
  ],
  [
    ['banana-oat-shake', 1],
    ['mango-banana-smoothie', 1],
  ],
  [
    ['salmon-teriyaki-with-rice', 1],
    ['beef-bolognese', 1],
    ['creamy-chicken-tikka-masala', 1],
  ],
];

/** Returns a varied week of catalogue meals with a full shopping list. */
export function buildSampleWeekPlan(weekStart: LocalDate): WeekPlan {
  const days = DAY_INDEXES.map(dayIndex =>
    SLOT_ROTATIONS.map(rotation => {
      const [mealId, servings] = rotation[dayIndex % rotation.length]!;
      const meal = CATALOGUE_MEALS.find(({ id }) => id === mealId)!;
      return { recipe: toPlannedRecipe(meal), servings };
    }),
  );
  const { shopping, prep } = buildImportedWeek();
  return createWeekPlan({ ...buildWeekPlan({ weekStart }), days, shopping, prep });
}
