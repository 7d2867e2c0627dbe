import { toPlanTargets } from './createWeekPlan';
import { normalizeMeals, resolveMeals, setSlotRecipe } from './plannedMeals';
import type { PlannedRecipe, WeekPlan } from './types';

/**
 * Returns an unticked copy of all 7 days of `source`. It keeps the source's currency and store,
 * since the prices belong to them. `getLatestRecipe` supplies later edits of a meal.
 */
export function repeatWeekPlan(
  source: WeekPlan,
  metadata: Pick<WeekPlan, 'id' | 'weekStart' | 'importedAt' | 'targets'>,
  getLatestRecipe: (recipe: PlannedRecipe) => PlannedRecipe,
): WeekPlan {
  const meals = resolveMeals(source).map(meal => ({
    ...setSlotRecipe(meal, getLatestRecipe(meal.recipe)),
    eatenAt: null,
  }));
  return {
    ...source,
    ...metadata,
    ...normalizeMeals(meals),
    targets: toPlanTargets(metadata.targets),
    isReplaced: false,
    supersededDayIndexes: [],
    rawJson: '',
    shopping: source.shopping.map(item => ({ ...item, checked: false })),
    prep: source.prep.map(step => ({ ...step, done: false })),
  };
}
