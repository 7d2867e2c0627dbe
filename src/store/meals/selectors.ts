import { createSelector } from '@reduxjs/toolkit';
import { CATALOGUE_MEALS } from '../../domain/meals/catalogue';
import { interleaveByType, sortNewestFirst } from '../../domain/meals/mealOrder';
import type { Meal } from '../../domain/meals/types';
import type { RootState } from '../rootReducer';

const ORDERED_CATALOGUE_MEALS = interleaveByType(CATALOGUE_MEALS);
const CATALOGUE_MEALS_BY_ID = new Map(CATALOGUE_MEALS.map(meal => [meal.id, meal]));

/** Returns the stored meals, newest first, then the catalogue. */
export const selectAllMeals = createSelector(
  [(state: RootState) => state.meals.byId],
  (mealsById): Meal[] => [...sortNewestFirst(Object.values(mealsById)), ...ORDERED_CATALOGUE_MEALS],
);

export function selectMealById(state: RootState, mealId: string): Meal | undefined {
  return state.meals.byId[mealId] ?? CATALOGUE_MEALS_BY_ID.get(mealId);
}

export const selectFavouriteIds = createSelector(
  [(state: RootState) => state.meals.favouriteIds],
  (favouriteIds): ReadonlySet<string> => new Set(favouriteIds),
);
