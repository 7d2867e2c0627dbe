import { createSlice } from '@reduxjs/toolkit';
import type { TrainingState } from '../../domain/training/types';

const initialState: TrainingState = {
  position: { year: 1, week: 1, sessionIndex: 0 },
  lifts: {},
  activeSession: null,
};

export const trainingSlice = createSlice({ name: 'training', initialState, reducers: {} });
