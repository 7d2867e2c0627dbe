import { sumBy } from '../common/numbers';
import type { Recipe } from './types';

/** Returns the whole kcal per 100 g of ingredients, or null if `recipe` has no weighed ingredient. */
export function calculateKcalDensity(recipe: Recipe): number | null {
  const totalGrams = sumBy(recipe.ingredients, ingredient => ingredient.grams);
  return totalGrams > 0 ? Math.round((recipe.kcal / totalGrams) * 100) : null;
}
