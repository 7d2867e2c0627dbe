import { formatKcal } from '../common/formatNumber';
import { normalizeText } from '../common/text';
import type { Meal, Recipe } from '../meals/types';
import type { ImportedMeal, ImportedWeek } from '../reply/types';
import { toPlannedRecipe, type Portion } from '../weekPlan/plannedMeals';

interface MealLibrary {
  /** The wizard's selection. */
  selectedMeals: readonly Meal[];
  /** Newest first. */
  allMeals: readonly Meal[];
}

interface ResolvedReply {
  days: Portion[][];
  /** The meals that are not in the library yet. */
  newMeals: Meal[];
  notices: string[];
}

function hasRecipe({ ingredients, steps }: Recipe): boolean {
  return ingredients.length > 0 || steps.length > 0;
}

/** Leaves out the type and the aisles, which depend on the slot and the store. */
function serializeContent({ kcal, proteinG, carbsG, fatG, ingredients, steps }: Recipe): string {
  const amounts = ingredients.map(({ name, grams }) => [normalizeText(name), grams]);
  return JSON.stringify([kcal, proteinG, carbsG, fatG, amounts, steps.map(normalizeText)]);
}

function isSameKcal(first: Recipe, second: Recipe): boolean {
  return Math.round(first.kcal) === Math.round(second.kcal);
}

function groupByName<Entry extends Recipe>(meals: readonly Entry[]): Map<string, Entry[]> {
  const mealsByName = new Map<string, Entry[]>();
  for (const meal of meals) {
    const name = normalizeText(meal.name);
    mealsByName.set(name, [...(mealsByName.get(name) ?? []), meal]);
  }
  return mealsByName;
}

/**
 * Returns the meal that a name without a recipe refers to. `candidateGroups` is in order of
 * precedence. Inside a group, equal kcal distinguishes meals of the same name.
 */
function findReferencedMeal(replyMeal: ImportedMeal, candidateGroups: Meal[][]): Meal | undefined {
  const candidates = candidateGroups.find(group => group.length > 0) ?? [];
  return candidates.find(meal => isSameKcal(meal, replyMeal)) ?? candidates[0];
}

function describeResolution(replyMeal: ImportedMeal, meal: Meal): string[] {
  const notices = [];
  if (!isSameKcal(meal, replyMeal)) {
    notices.push(
      `${meal.name} counts as its recipe’s ${formatKcal(meal.kcal)} a serving, not the reply’s ${formatKcal(replyMeal.kcal)}.`,
    );
  }
  if (!hasRecipe(meal)) {
    notices.push(`${meal.name} came without a recipe. You can add one in Meals.`);
  }
  return notices;
}

/** Links each meal of a reply to a meal in `library`, or to a new one that `idPrefix` identifies. */
export function resolveReplyMeals(
  replyDays: ImportedWeek['days'],
  library: MealLibrary,
  idPrefix: string,
): ResolvedReply {
  const selectedByName = groupByName(library.selectedMeals);
  const storedByName = groupByName(library.allMeals);
  const definitionsByName = groupByName(replyDays.flatMap(day => day.meals).filter(hasRecipe));
  const earlierByName = new Map<string, Meal[]>();
  const newMeals: Meal[] = [];
  const notices = new Set<string>();

  function createMeal(replyMeal: ImportedMeal): Meal {
    const meal: Meal = {
      ...replyMeal,
      id: `${idPrefix}-${newMeals.length}`,
      servings: 1,
      source: 'imported',
    };
    newMeals.push(meal);
    return meal;
  }

  function resolvePortion(replyMeal: ImportedMeal): Portion {
    const name = normalizeText(replyMeal.name);
    const earlierMeals = earlierByName.get(name) ?? [];
    const selectedMeals = selectedByName.get(name) ?? [];
    const storedMeals = storedByName.get(name) ?? [];
    const content = serializeContent(replyMeal);
    const knownMeal = hasRecipe(replyMeal)
      ? [...earlierMeals, ...storedMeals].find(meal => serializeContent(meal) === content)
      : findReferencedMeal(replyMeal, [earlierMeals, selectedMeals, storedMeals.slice(0, 1)]);
    // Putting the days in order can move a meal's name ahead of its recipe.
    const [laterDefinition] = hasRecipe(replyMeal) ? [] : (definitionsByName.get(name) ?? []);
    const meal = knownMeal ?? createMeal(laterDefinition ?? replyMeal);
    // Only a meal that the reply defines takes precedence over the selection.
    if (hasRecipe(replyMeal) || !knownMeal) {
      earlierByName.set(name, [meal, ...earlierMeals]);
    }
    describeResolution(replyMeal, meal).forEach(notice => notices.add(notice));
    return {
      recipe: toPlannedRecipe({ ...meal, type: replyMeal.type }),
      servings: replyMeal.servings,
    };
  }

  const days = replyDays.map(day => day.meals.map(resolvePortion));
  return { days, newMeals, notices: [...notices] };
}
