import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../../domain/common/dates';
import type { RootState } from '../rootReducer';

export const todaySlice = createSlice({
  name: 'today',
  // `createAppStore` preloads the clock's date.
  initialState: '1970-01-01' as LocalDate,
  reducers: {
    dayChanged: (_, action: PayloadAction<LocalDate>) => action.payload,
  },
});

export const { dayChanged } = todaySlice.actions;

export const selectToday = (state: RootState): LocalDate => state.today;
