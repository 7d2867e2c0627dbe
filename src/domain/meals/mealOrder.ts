import { MEAL_TYPES, type Meal } from './types';

/** Returns `meals` newest first. Meals created together are in name order. */
export function sortNewestFirst(meals: readonly Meal[]): Meal[] {
  return [...meals].sort(
    (first, second) =>
      compareValues(second.createdAt ?? '', first.createdAt ?? '') ||
      compareValues(first.name, second.name),
  );
}

/** Returns one meal of each type in turn, so that consecutive meals cover every type. */
export function interleaveByType(meals: readonly Meal[]): Meal[] {
  return MEAL_TYPES.flatMap(type =>
    meals.filter(meal => meal.type === type).map((meal, index) => ({ meal, index })),
  )
    .sort((first, second) => first.index - second.index)
    .map(({ meal }) => meal);
}

/** An ascending comparator. Strings compare by code unit, which is far cheaper than collation. */
export function compareValues<Value extends string | number>(first: Value, second: Value): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
