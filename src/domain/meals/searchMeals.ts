import { calculateKcalDensity } from './density';
import { compareValues } from './mealOrder';
import { createTextMatcher, toSearchText } from './searchText';
import type { Meal, MealType } from './types';

export const MEAL_SORTS = ['suggested', 'name', 'kcal', 'protein', 'density', 'cookTime'] as const;
export type MealSort = (typeof MEAL_SORTS)[number];

export interface MealFilters {
  query: string;
  type: MealType | null;
  source: Meal['source'] | null;
  /** The least kcal per 100 g. */
  minimumDensity: number | null;
  isFavouritesOnly: boolean;
  sort: MealSort;
}

export const DEFAULT_MEAL_FILTERS: MealFilters = {
  query: '',
  type: null,
  source: null,
  minimumDensity: null,
  isFavouritesOnly: false,
  sort: 'suggested',
};

interface SearchEntry {
  meal: Meal;
  nameText: string;
  /** The name and the ingredient names. */
  fullText: string;
  density: number | null;
}

// Meals are immutable, so an entry stays valid for as long as its meal exists.
const entryCache = new WeakMap<Meal, SearchEntry>();
const ingredientTextCache = new Map<string, string>();

function getIngredientText(name: string): string {
  let text = ingredientTextCache.get(name);
  if (text === undefined) {
    text = toSearchText(name);
    ingredientTextCache.set(name, text);
  }
  return text;
}

function getSearchEntry(meal: Meal): SearchEntry {
  let entry = entryCache.get(meal);
  if (!entry) {
    const nameText = toSearchText(meal.name);
    const fullText =
      nameText + meal.ingredients.map(({ name }) => getIngredientText(name)).join('');
    entry = { meal, nameText, fullText, density: calculateKcalDensity(meal) };
    entryCache.set(meal, entry);
  }
  return entry;
}

/** Ascending sort keys. A meal without the figure sorts last. */
const SORT_KEYS: Record<Exclude<MealSort, 'suggested'>, (entry: SearchEntry) => number | string> = {
  name: entry => entry.nameText,
  kcal: entry => -entry.meal.kcal,
  protein: entry => -entry.meal.proteinG,
  density: entry => (entry.density === null ? Infinity : -entry.density),
  cookTime: entry => entry.meal.cookTimeMinutes ?? Infinity,
};

/**
 * Returns the `meals` that pass every filter. The `suggested` sort lists name matches before
 * ingredient matches. Ties keep the order of `meals`.
 */
export function searchMeals(
  meals: readonly Meal[],
  filters: MealFilters,
  favouriteIds: ReadonlySet<string>,
): Meal[] {
  const { query, type, source, minimumDensity, isFavouritesOnly, sort } = filters;
  const matchesQuery = createTextMatcher(query);
  const getSortKey =
    sort === 'suggested'
      ? (entry: SearchEntry) => (matchesQuery(entry.nameText) ? 0 : 1)
      : SORT_KEYS[sort];

  return meals
    .filter(
      meal =>
        (type === null || meal.type === type) &&
        (source === null || meal.source === source) &&
        (!isFavouritesOnly || favouriteIds.has(meal.id)),
    )
    .map(getSearchEntry)
    .filter(
      entry =>
        (minimumDensity === null || (entry.density ?? 0) >= minimumDensity) &&
        matchesQuery(entry.fullText),
    )
    .map(entry => ({ meal: entry.meal, sortKey: getSortKey(entry) }))
    .sort((first, second) => compareValues(first.sortKey, second.sortKey))
    .map(({ meal }) => meal);
}
