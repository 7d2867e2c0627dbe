import { createSlice } from '@reduxjs/toolkit';
import type { Meal } from '../../domain/meals/types';

export interface MealsState {
  /** The user's own and imported meals. The catalogue is not stored. */
  byId: Record<string, Meal>;
  favouriteIds: string[];
}

const initialState: MealsState = { byId: {}, favouriteIds: [] };

export const mealsSlice = createSlice({ name: 'meals', initialState, reducers: {} });
