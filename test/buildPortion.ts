import type { Recipe } from '../src/domain/meals/types';
import type { Portion } from '../src/domain/weekPlan/plannedMeals';

/** Returns a portion of a recipe whose macros agree with `kcal`. */
export function buildPortion(kcal: number, overrides: Partial<Recipe> = {}, servings = 1): Portion {
  const recipe = {
    mealId: `meal-${kcal}`,
    name: `Meal of ${kcal} kcal`,
    type: 'lunch' as const,
    kcal,
    proteinG: kcal * 0.05,
    carbsG: kcal * 0.155,
    fatG: kcal * 0.02,
    ingredients: [],
    steps: [],
  };
  return { recipe: { ...recipe, ...overrides }, servings };
}
