import { createSelector } from '@reduxjs/toolkit';
import { getMondayOnOrBefore } from '../../domain/common/dates';
import { listLoadChanges } from '../../domain/training/loadChanges';
import { planSession } from '../../domain/training/planSession';
import { isYearFinished } from '../../domain/training/position';
import { recalculateLifts } from '../../domain/training/progression';
import {
  getDayStatus,
  getNextTrainingDate,
  listCalendarDays,
  type DayStatus,
} from '../../domain/training/schedule';
import { hasDoneSets } from '../../domain/training/sets';
import { summarizeYear } from '../../domain/training/summarizeYear';
import type { Session, SessionLog } from '../../domain/training/types';
import { selectProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import { selectToday } from '../today/todaySlice';

const selectHistory = (state: RootState) => state.trainingHistory;
const selectTrainingWeekdays = (state: RootState) => selectProfile(state).trainingWeekdays;

export const selectTrainingDays = (state: RootState) => selectProfile(state).trainingDays;
export const selectPosition = (state: RootState) => state.training.position;
export const selectLifts = (state: RootState) => state.training.lifts;

/** Newest first. */
export const selectSessionLogs = createSelector([selectHistory], history => {
  const months = Object.keys(history)
    .sort()
    .map(monthKey => history[monthKey]!);
  return ([] as SessionLog[]).concat(...months).reverse();
});

export const selectLatestLog = (state: RootState): SessionLog | undefined =>
  selectSessionLogs(state)[0];

export const selectSessionLogById = createSelector(
  [selectSessionLogs, (_: RootState, sessionId: string) => sessionId],
  (logs, sessionId) => logs.find(log => log.id === sessionId),
);

const selectPlannedSession = createSelector(
  [selectTrainingDays, selectPosition, selectLifts, selectToday],
  (daysPerWeek, position, lifts, today) =>
    isYearFinished(position) ? null : planSession(daysPerWeek, position, lifts, today),
);

/** The active session, else the next one of the program. Null when the year is finished. */
export const selectCurrentSession = (state: RootState): Session | null =>
  state.training.activeSession ?? selectPlannedSession(state);

export const selectDayStatus = (state: RootState): DayStatus =>
  getDayStatus({
    today: selectToday(state),
    trainingWeekdays: selectTrainingWeekdays(state),
    isYearFinished: isYearFinished(selectPosition(state)),
    activeSession: state.training.activeSession,
    latestLog: selectLatestLog(state),
  });

export const selectNextTrainingDate = createSelector(
  [selectToday, selectTrainingWeekdays],
  getNextTrainingDate,
);

export const selectCalendarDays = createSelector(
  [selectToday, selectTrainingWeekdays, selectSessionLogs],
  (today, trainingWeekdays, logs) => {
    const monday = getMondayOnOrBefore(today);
    const firstOlderIndex = logs.findIndex(log => log.date < monday);
    const weekLogs = firstOlderIndex === -1 ? logs : logs.slice(0, firstOlderIndex);
    return listCalendarDays(today, trainingWeekdays, weekLogs);
  },
);

/** The load changes that `log` caused, whatever was logged after it. */
export const selectLoadChanges = createSelector(
  [selectSessionLogs, (_: RootState, log: SessionLog) => log],
  (logs, log) => {
    const logsUpToSession = [log, ...logs.slice(logs.findIndex(({ id }) => id === log.id) + 1)];
    return listLoadChanges(log, recalculateLifts({}, log.exercises, logsUpToSession));
  },
);

/** Only the latest log can be reopened, and only while that discards no done set. */
export function selectCanReopenSession(state: RootState, sessionId: string): boolean {
  const { activeSession } = state.training;
  return selectLatestLog(state)?.id === sessionId && !(activeSession && hasDoneSets(activeSession));
}

export const selectYearSummary = createSelector(
  [selectSessionLogs, (state: RootState) => selectPosition(state).year],
  summarizeYear,
);
