import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WeighInsByYear } from '../../domain/route/types';

const initialState: WeighInsByYear = {};

export const weighInsSlice = createSlice({
  name: 'weighIns',
  initialState,
  reducers: {
    weighInsUpdated: (_, action: PayloadAction<WeighInsByYear>) => action.payload,
  },
});

export const { weighInsUpdated } = weighInsSlice.actions;
