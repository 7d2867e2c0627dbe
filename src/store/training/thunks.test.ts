import { buildProfile } from '../../../test/buildProfile';
import { createOnboardedStore } from '../../../test/createOnboardedStore';
import { logPlannedSession } from '../../../test/logPlannedSession';
import { profileSaved } from '../profile/profileSlice';
import { dayChanged } from '../today/todaySlice';
import {
  selectCurrentSession,
  selectDayStatus,
  selectLatestLog,
  selectLoadChanges,
  selectSessionLogById,
} from './selectors';
import {
  chooseProgram,
  correctSet,
  editSet,
  endSession,
  reopenSession,
  startSession,
} from './thunks';

let store;
beforeEach(() => {
  store = createOnboardedStore().store;
});

const getSession = () => selectCurrentSession(store.getState());
const getSquat = () => getSession().exercises.find(({ exerciseId }) => exerciseId === 'squat');
const buildEdit = (changes, setIndex = 0) => ({ exerciseIndex: 0, setIndex, changes });
const tickFirstSet = () => store.dispatch(editSet(buildEdit({ done: true })));
const logSessions = count => Array.from({ length: count }, () => logPlannedSession(store));

describe('logging a set', () => {
  test('changes state.training only', () => {
    const previousState = store.getState();
    tickFirstSet();
    const state = store.getState();
    expect(Object.keys(state).filter(key => state[key] !== previousState[key])).toEqual([
      'training',
    ]);
  });

  test('dates the session by its first done set', () => {
    store.dispatch(editSet(buildEdit({ weightKg: 30 })));
    store.dispatch(dayChanged('2027-01-31'));
    tickFirstSet();
    store.dispatch(dayChanged('2027-02-01'));
    store.dispatch(endSession());
    expect(store.getState().trainingHistory).toMatchObject({ '2027-01': [{ date: '2027-01-31' }] });
  });
});

describe('the position', () => {
  test('does not advance with the calendar', () => {
    store.dispatch(dayChanged('2027-03-01'));
    expect(getSession()).toMatchObject({ name: 'Lower A', position: { week: 1 } });
  });

  test('advances to the next week after the last session of a week', () => {
    logSessions(4);
    expect(getSession()).toMatchObject({ name: 'Lower A', position: { week: 2 } });
  });

  test('advances on a skip, which changes no load', () => {
    store.dispatch(endSession());
    expect(getSession().name).toBe('Upper A');
    expect(store.getState().training.lifts).toEqual({});
  });
});

test('the next session can be started on a rest day', () => {
  store.dispatch(dayChanged('2027-01-13'));
  expect(selectDayStatus(store.getState())).toBe('rest');
  store.dispatch(startSession());
  expect(selectDayStatus(store.getState())).toBe('due');
});

test('a new block converts the load to its reps', () => {
  logSessions(16);
  // Six successes take 20 kg to 35 kg at 92%. 35 ÷ 0.92 × 0.97 = 36.9.
  expect(getSquat()).toMatchObject({ reps: 6, targetKg: 37.5 });
});

describe('reopenSession', () => {
  test('restores the state from before the session ended', () => {
    logSessions(2);
    tickFirstSet();
    const previousState = store.getState();
    store.dispatch(reopenSession(store.dispatch(endSession())));
    expect(store.getState()).toEqual(previousState);
  });

  test('removes the month and the lifts that the session created', () => {
    store.dispatch(reopenSession(logPlannedSession(store)));
    expect(store.getState().trainingHistory).toEqual({});
    expect(store.getState().training.lifts).toEqual({});
  });

  test('ignores a session that is not the latest', () => {
    const [firstId] = logSessions(2);
    const previousState = store.getState();
    store.dispatch(reopenSession(firstId));
    expect(store.getState()).toBe(previousState);
  });

  test('does not discard a done set of the next session', () => {
    const sessionId = logPlannedSession(store);
    tickFirstSet();
    const previousState = store.getState();
    store.dispatch(reopenSession(sessionId));
    expect(store.getState()).toBe(previousState);
  });
});

describe('correctSet', () => {
  test('stores the correction', () => {
    const [sessionId] = logSessions(2);
    store.dispatch(correctSet(sessionId, buildEdit({ reps: 7 })));
    expect(selectSessionLogById(store.getState(), sessionId).exercises[0].sets[0].reps).toBe(7);
  });

  test('reverts the increase after a missed rep', () => {
    const [sessionId] = logSessions(2);
    store.dispatch(correctSet(sessionId, buildEdit({ reps: 7 })));
    expect(getSquat().targetKg).toBe(20);
  });

  test('keeps a load that a later success set', () => {
    const [sessionId] = logSessions(4);
    store.dispatch(correctSet(sessionId, buildEdit({ reps: 7 })));
    expect(getSquat().targetKg).toBe(25);
  });

  test('updates the sets of the active session that are not done', () => {
    const [sessionId] = logSessions(2);
    tickFirstSet();
    store.dispatch(correctSet(sessionId, buildEdit({ reps: 7 })));
    expect(getSquat().sets.map(set => set.weightKg)).toEqual([22.5, 20, 20]);
  });
});

test('the load changes of a past session ignore later sessions', () => {
  const [sessionId] = logSessions(8);
  const log = selectSessionLogById(store.getState(), sessionId);
  expect(selectLoadChanges(store.getState(), log)[0].nextKg).toBe(22.5);
});

describe('a program switch', () => {
  test('saves the default weekdays', () => {
    store.dispatch(chooseProgram(3));
    expect(store.getState().profile).toMatchObject({
      trainingDays: 3,
      trainingWeekdays: [1, 3, 5],
    });
  });

  test('to the current program keeps custom weekdays', () => {
    store.dispatch(profileSaved(buildProfile({ trainingWeekdays: [0, 2, 4, 6] })));
    store.dispatch(chooseProgram(4));
    expect(store.getState().profile.trainingWeekdays).toEqual([0, 2, 4, 6]);
  });

  test('keeps the week and the loads', () => {
    logSessions(8);
    store.dispatch(chooseProgram(5));
    expect(getSession()).toMatchObject({ name: 'Legs', position: { week: 3 } });
    expect(getSquat().targetKg).toBe(30);
  });

  test('to a shorter program continues at its last session', () => {
    logSessions(3);
    store.dispatch(chooseProgram(3));
    expect(getSession()).toMatchObject({ name: 'Full body C', position: { week: 1 } });
  });

  test('replaces an active session that has no done set', () => {
    store.dispatch(startSession());
    store.dispatch(profileSaved(buildProfile({ trainingDays: 3, trainingWeekdays: [1, 3, 5] })));
    expect(getSession().name).toBe('Full body A');
  });

  test('waits until a half-logged session is finished', () => {
    tickFirstSet();
    store.dispatch(chooseProgram(3));
    store.dispatch(endSession());
    expect(selectLatestLog(store.getState()).name).toBe('Lower A');
    expect(getSession().name).toBe('Full body B');
  });
});
