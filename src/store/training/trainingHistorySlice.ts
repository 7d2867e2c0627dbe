import { createSlice } from '@reduxjs/toolkit';
import type { SessionLog } from '../../domain/training/types';
import { sessionCorrected, sessionLogged, sessionReopened } from './actions';

/** Finished and skipped sessions, keyed by `YYYY-MM`, each month oldest first. */
type TrainingHistoryState = Record<string, SessionLog[]>;

const initialState: TrainingHistoryState = {};

const getMonthKey = (log: SessionLog): string => log.date.slice(0, 7);

export const trainingHistorySlice = createSlice({
  name: 'trainingHistory',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionLogged, (state, { payload: { log } }) => {
        (state[getMonthKey(log)] ??= []).push(log);
      })
      .addCase(sessionCorrected, (state, { payload: { log } }) => {
        const monthKey = getMonthKey(log);
        state[monthKey] = (state[monthKey] ?? []).map(other => (other.id === log.id ? log : other));
      })
      .addCase(sessionReopened, (state, { payload: { log } }) => {
        const monthKey = getMonthKey(log);
        const remainingLogs = (state[monthKey] ?? []).filter(other => other.id !== log.id);
        if (remainingLogs.length > 0) {
          state[monthKey] = remainingLogs;
        } else {
          delete state[monthKey];
        }
      }),
});
