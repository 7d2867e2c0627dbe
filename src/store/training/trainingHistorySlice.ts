import { createSlice } from '@reduxjs/toolkit';
import type { SessionLog } from '../../domain/training/types';

/** Finished and skipped sessions, keyed by `YYYY-MM`, each month oldest first. */
export type TrainingHistoryState = Record<string, SessionLog[]>;

const initialState: TrainingHistoryState = {};

export const trainingHistorySlice = createSlice({
  name: 'trainingHistory',
  initialState,
  reducers: {},
});
