import { createSelector } from '@reduxjs/toolkit';
import { getCurrentWeight } from '../../domain/route/changePhase';
import { getCurrentPhase, isCutDue } from '../../domain/route/phases';
import type { Phase, RouteState, Targets } from '../../domain/route/types';
import { summarizeTargetsChange } from '../../domain/targets/describeTargetsChange';
import { calculateWeeklyRate } from '../../domain/targets/pace';
import type { RootState } from '../rootReducer';
import { selectToday } from '../today/todaySlice';
import { selectWeighIns } from '../weighIns/selectors';

export const selectRoute = (state: RootState): RouteState => state.route;

export const selectPhases = (state: RootState): Phase[] => state.route.phases;

/** For code that runs after onboarding. */
export function selectCurrentTargets(state: RootState): Targets {
  const targets = state.route.targets.at(-1);
  if (!targets) {
    throw new Error('selectCurrentTargets requires state.route.targets, empty before onboarding');
  }
  return targets;
}

/** The phase that the targets follow. While a cut is due, this is the bulk that has ended. */
export const selectCurrentPhase = createSelector([selectPhases], getCurrentPhase);

/** The 7-day average. */
export const selectCurrentWeightKg = createSelector(
  [selectRoute, selectWeighIns, selectToday],
  getCurrentWeight,
);

export const selectIsCutDue = createSelector([selectPhases], isCutDue);

export const selectIsGoalCardVisible = (state: RootState): boolean => state.route.isGoalCardVisible;

/** Oldest first. */
export const selectTargetsHistory = (state: RootState): Targets[] => state.route.targets;

export const selectUnseenTargetsChange = createSelector(
  [selectTargetsHistory, (state: RootState) => state.route.seenTargetsCount],
  summarizeTargetsChange,
);

export const selectWeeklyRate = createSelector(
  [selectPhases, selectWeighIns, selectToday],
  calculateWeeklyRate,
);
