import { createSlice } from '@reduxjs/toolkit';
import type { WeekPlan } from '../../domain/weekPlan/types';

/** Both records are keyed by plan id. `dayChanged` moves plans between them. */
export interface WeekPlansState {
  /** The few plans that screens can show, so that a tap costs the same after any number of weeks. */
  recent: Record<string, WeekPlan>;
  /** All other plans. */
  history: Record<string, WeekPlan>;
}

const initialState: WeekPlansState = { recent: {}, history: {} };

export const weekPlansSlice = createSlice({ name: 'weekPlans', initialState, reducers: {} });
