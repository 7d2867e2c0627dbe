import { normalizeText } from '../common/text';
import type { Ingredient } from '../meals/types';
import type { Portion } from '../weekPlan/plannedMeals';
import { isStaple, listProductWords } from '../meals/productWords';

/** Smaller weekly totals are seasonings, which a shopping list usually omits. */
const MINIMUM_REPORTED_GRAMS = 20;

/** Returns the week's total of each ingredient in whole grams, keyed by normalised name. */
function sumIngredients(days: readonly Portion[][]): Map<string, Ingredient> {
  const totals = new Map<string, Ingredient>();
  for (const { recipe, servings } of days.flat()) {
    for (const ingredient of recipe.ingredients.filter(({ name }) => !isStaple(name))) {
      const key = normalizeText(ingredient.name);
      const grams = (totals.get(key)?.grams ?? 0) + ingredient.grams * servings;
      totals.set(key, { ...ingredient, grams });
    }
  }
  totals.forEach(total => {
    total.grams = Math.round(total.grams);
  });
  return totals;
}

/** Returns how much more of each ingredient `fittedDays` needs than `originalDays`. */
export function listExtraIngredients(
  originalDays: readonly Portion[][],
  fittedDays: readonly Portion[][],
): Ingredient[] {
  const originalTotals = sumIngredients(originalDays);
  return [...sumIngredients(fittedDays)]
    .map(([key, total]) => ({
      ...total,
      grams: total.grams - (originalTotals.get(key)?.grams ?? 0),
    }))
    .filter(({ grams }) => grams > 0);
}

/** Returns the week's totals of the ingredients that share no product word with a shopping line. */
export function findUncoveredIngredients(
  days: readonly Portion[][],
  shopping: readonly { name: string }[],
): Ingredient[] {
  const shoppingWords = new Set(shopping.flatMap(item => listProductWords(item.name)));
  return [...sumIngredients(days).values()].filter(({ name, grams }) => {
    const words = listProductWords(name);
    return (
      grams >= MINIMUM_REPORTED_GRAMS &&
      words.length > 0 &&
      !words.some(word => shoppingWords.has(word))
    );
  });
}
