import { nanoid } from '@reduxjs/toolkit';
import { DEFAULT_TRAINING_WEEKDAYS } from '../../domain/profile/trainingWeekdays';
import type { TrainingDays } from '../../domain/profile/types';
import { advancePosition } from '../../domain/training/position';
import { applySession, recalculateLifts } from '../../domain/training/progression';
import { applySetEdit, hasDoneSets, type SetEdit } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';
import type { AppThunk } from '../createAppStore';
import { profileSaved, selectProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import { selectToday } from '../today/todaySlice';
import { sessionCorrected, sessionLogged, sessionReopened } from './actions';
import {
  selectCanReopenSession,
  selectCurrentSession,
  selectLifts,
  selectSessionLogById,
  selectSessionLogs,
  selectTrainingDays,
} from './selectors';
import { activeSessionChanged } from './trainingSlice';

/** Returns the current session, dated today unless a done set has already fixed its date. */
function getDatedSession(state: RootState): Session {
  const session = selectCurrentSession(state);
  if (!session) {
    throw new Error('There is no current session: training.position is past the last week');
  }
  return hasDoneSets(session) ? session : { ...session, date: selectToday(state) };
}

/** Makes the next session due today, also on a rest day or after another session. */
export function startSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(activeSessionChanged(getDatedSession(getState())));
  };
}

/** Edits a set of the current session and returns the edited session. */
export function editSet(edit: SetEdit): AppThunk<Session> {
  return (dispatch, getState) => {
    const session = applySetEdit(getDatedSession(getState()), edit);
    dispatch(activeSessionChanged(session));
    return session;
  };
}

/** Moves the current session to the history and returns its id. With no done set, this is a skip. */
export function endSession(): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState();
    const log = { ...getDatedSession(state), id: nanoid() };
    const lifts = applySession(selectLifts(state), log);
    const nextPosition = advancePosition(log.position, selectTrainingDays(state));
    dispatch(sessionLogged({ log, lifts, nextPosition }));
    return log.id;
  };
}

/** Reverts `endSession`. Does nothing unless `selectCanReopenSession` is true. */
export function reopenSession(sessionId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const [log, ...earlierLogs] = selectSessionLogs(state);
    if (log && selectCanReopenSession(state, sessionId)) {
      const lifts = recalculateLifts(selectLifts(state), log.exercises, earlierLogs);
      dispatch(sessionReopened({ log, lifts }));
    }
  };
}

/** Edits a set in the history and recalculates the load of its exercise. */
export function correctSet(sessionId: string, edit: SetEdit): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const storedLog = selectSessionLogById(state, sessionId);
    if (!storedLog) {
      throw new Error(`sessionId "${sessionId}" is not in trainingHistory`);
    }
    const log = applySetEdit(storedLog, edit);
    const logs = selectSessionLogs(state).map(other => (other === storedLog ? log : other));
    const editedExercises = [log.exercises[edit.exerciseIndex]!];
    const lifts = recalculateLifts(selectLifts(state), editedExercises, logs);
    dispatch(sessionCorrected({ log, lifts }));
  };
}

/** Choosing the current program again keeps the profile's own `trainingWeekdays`. */
export function chooseProgram(trainingDays: TrainingDays): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile.trainingDays !== trainingDays) {
      const trainingWeekdays = DEFAULT_TRAINING_WEEKDAYS[trainingDays];
      dispatch(profileSaved({ ...profile, trainingDays, trainingWeekdays }));
    }
  };
}
