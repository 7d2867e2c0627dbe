import { useMemo } from 'react';
import {
  DEFAULT_MEAL_FILTERS,
  searchMeals,
  type MealFilters,
} from '../../domain/meals/searchMeals';
import type { Meal } from '../../domain/meals/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAllMeals, selectFavouriteIds } from '../../store/meals/selectors';

export interface BrowserFilters extends MealFilters {
  isPickedOnly: boolean;
}

export const DEFAULT_BROWSER_FILTERS: BrowserFilters = {
  ...DEFAULT_MEAL_FILTERS,
  isPickedOnly: false,
};

const NO_IDS: ReadonlySet<string> = new Set();

/** Returns the meals to list. Favourites and `selectedIds` cause a search only while they filter. */
export function useMealResults(filters: BrowserFilters, selectedIds?: readonly string[]): Meal[] {
  const meals = useAppSelector(selectAllMeals);
  const favouriteIds = useAppSelector(state =>
    filters.isFavouritesOnly ? selectFavouriteIds(state) : NO_IDS,
  );
  const pickedIds = filters.isPickedOnly ? selectedIds : undefined;
  return useMemo(() => {
    const candidates = pickedIds ? meals.filter(meal => pickedIds.includes(meal.id)) : meals;
    return searchMeals(candidates, filters, favouriteIds);
  }, [meals, pickedIds, filters, favouriteIds]);
}
