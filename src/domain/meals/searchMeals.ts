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

/** Caches `compute` lazily. Meals are immutable, so a result stays valid while its meal exists. */
function memoize<Key, Value>(
  cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

const getIngredientText = memoize(new Map<string, string>(), toSearchText);
const getNameText = memoize(new WeakMap<Meal, string>(), meal => toSearchText(meal.name));
const getFullText = memoize(new WeakMap<Meal, string>(), meal =>
  meal.ingredients.reduce((text, { name }) => text + getIngredientText(name), getNameText(meal)),
);
const getDensity = memoize(new WeakMap<Meal, number>(), meal => calculateKcalDensity(meal) ?? 0);

/** Ascending sort keys. A meal without the figure sorts last. */
const SORT_KEYS: Record<Exclude<MealSort, 'suggested'>, (meal: Meal) => number | string> = {
  name: getNameText,
  kcal: meal => -meal.kcal,
  protein: meal => -meal.proteinG,
  density: meal => -getDensity(meal),
  cookTime: meal => meal.cookTimeMinutes ?? Infinity,
};

/** Returns the `meals` that match `query`: those whose name matches first. */
function filterByQuery(meals: Meal[], query: string): Meal[] {
  if (query.trim() === '') {
    return meals;
  }
  const matchesQuery = createTextMatcher(query);
  const nameMatches: Meal[] = [];
  const ingredientMatches: Meal[] = [];
  for (const meal of meals) {
    if (matchesQuery(getNameText(meal))) {
      nameMatches.push(meal);
    } else if (matchesQuery(getFullText(meal))) {
      ingredientMatches.push(meal);
    }
  }
  return [...nameMatches, ...ingredientMatches];
}

function sortMeals(meals: Meal[], sort: MealSort): Meal[] {
  if (sort === 'suggested') {
    return meals;
  }
  return meals
    .map(meal => ({ meal, sortKey: SORT_KEYS[sort](meal) }))
    .sort((first, second) => compareValues(first.sortKey, second.sortKey))
    .map(({ meal }) => meal);
}

/** Returns the `meals` that pass every filter, in the order of `filters.sort`. */
export function searchMeals(
  meals: readonly Meal[],
  filters: MealFilters,
  favouriteIds: ReadonlySet<string>,
): Meal[] {
  const { query, type, source, minimumDensity, isFavouritesOnly, sort } = filters;
  const candidates = meals.filter(
    meal =>
      (type === null || meal.type === type) &&
      (source === null || meal.source === source) &&
      (!isFavouritesOnly || favouriteIds.has(meal.id)) &&
      (minimumDensity === null || getDensity(meal) >= minimumDensity),
  );
  return sortMeals(filterByQuery(candidates, query), sort);
}
