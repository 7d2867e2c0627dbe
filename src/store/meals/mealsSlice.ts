import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Meal } from '../../domain/meals/types';

interface MealsState {
  /** The user's own and imported meals. The catalogue is not stored. */
  byId: Record<string, Meal>;
  /** Ids of stored and catalogue meals. */
  favouriteIds: string[];
}

const initialState: MealsState = { byId: {}, favouriteIds: [] };

export const mealsSlice = createSlice({
  name: 'meals',
  initialState,
  reducers: {
    mealsAdded(state, { payload: meals }: PayloadAction<Meal[]>) {
      for (const meal of meals) {
        state.byId[meal.id] = meal;
      }
    },
    /** `previousMealId` differs from `meal.id` when `meal` is the copy of a catalogue meal. */
    mealEdited(state, { payload }: PayloadAction<{ previousMealId: string; meal: Meal }>) {
      const { previousMealId, meal } = payload;
      state.byId[meal.id] = meal;
      if (previousMealId !== meal.id && state.favouriteIds.includes(previousMealId)) {
        state.favouriteIds.push(meal.id);
      }
    },
    mealDeleted(state, { payload: mealId }: PayloadAction<string>) {
      if (state.byId[mealId]) {
        delete state.byId[mealId];
        state.favouriteIds = state.favouriteIds.filter(id => id !== mealId);
      }
    },
    favouriteToggled(state, { payload: mealId }: PayloadAction<string>) {
      state.favouriteIds = state.favouriteIds.includes(mealId)
        ? state.favouriteIds.filter(id => id !== mealId)
        : [...state.favouriteIds, mealId];
    },
  },
});

export const { mealsAdded, mealEdited, mealDeleted, favouriteToggled } = mealsSlice.actions;
