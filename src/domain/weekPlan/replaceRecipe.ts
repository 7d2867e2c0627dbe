import type { LocalDate } from '../common/dates';
import { getMealDate } from './mealEdits';
import {
  isEaten,
  normalizeMeals,
  resolveMeals,
  setSlotRecipe,
  type ResolvedMeal,
} from './plannedMeals';
import type { PlannedRecipe, WeekPlan } from './types';

/**
 * Puts `recipe` in the unticked slots from `today` on that were copied from `previousMealId`.
 * Returns `plan` itself if there are none.
 */
export function replaceRecipe(
  plan: WeekPlan,
  previousMealId: string,
  recipe: PlannedRecipe,
  today: LocalDate,
): WeekPlan {
  const meals = resolveMeals(plan);
  const isAffected = (meal: ResolvedMeal) =>
    meal.recipe.mealId === previousMealId && !isEaten(meal) && getMealDate(plan, meal) >= today;
  if (!meals.some(isAffected)) {
    return plan;
  }
  return {
    ...plan,
    ...normalizeMeals(meals.map(meal => (isAffected(meal) ? setSlotRecipe(meal, recipe) : meal))),
  };
}
