import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { retargetSession } from '../../domain/training/planSession';
import { getYearStart, isYearFinished } from '../../domain/training/position';
import { hasDoneSets } from '../../domain/training/sets';
import type { Session, TrainingState } from '../../domain/training/types';
import { profileSaved } from '../profile/profileSlice';
import { sessionCorrected, sessionLogged, sessionReopened } from './actions';

const initialState: TrainingState = { position: getYearStart(1), lifts: {}, activeSession: null };

export const trainingSlice = createSlice({
  name: 'training',
  initialState,
  reducers: {
    activeSessionChanged(state, action: PayloadAction<Session>) {
      state.activeSession = action.payload;
    },
    nextYearStarted(state) {
      if (isYearFinished(state.position)) {
        state.position = getYearStart(state.position.year + 1);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionLogged, (_, { payload: { nextPosition, lifts } }) => ({
        position: nextPosition,
        lifts,
        activeSession: null,
      }))
      .addCase(sessionCorrected, (state, { payload: { lifts } }) => {
        state.lifts = lifts;
        state.activeSession &&= retargetSession(state.activeSession, lifts);
      })
      .addCase(sessionReopened, (_, { payload: { log, lifts } }) => {
        const { name, date, daysPerWeek, position, isDeload, exercises } = log;
        const activeSession = { name, date, daysPerWeek, position, isDeload, exercises };
        return { position, lifts, activeSession };
      })
      .addCase(profileSaved, (state, { payload: profile }) => {
        // A session with a done set stays active, and the new program starts after it.
        const session = state.activeSession;
        if (session && session.daysPerWeek !== profile.trainingDays && !hasDoneSets(session)) {
          state.activeSession = null;
        }
      }),
});

export const { activeSessionChanged, nextYearStarted } = trainingSlice.actions;
