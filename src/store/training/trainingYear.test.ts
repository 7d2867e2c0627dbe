import fc from 'fast-check';
import { createOnboardedStore } from '../../../test/createOnboardedStore';
import { createFakeServices } from '../../../test/fakeServices';
import { logPlannedSession } from '../../../test/logPlannedSession';
import { openTestStore, waitForWrites } from '../../../test/openTestStore';
import { addDays } from '../../domain/common/dates';
import { applySession } from '../../domain/training/progression';
import { sessionLogSchema, trainingStateSchema } from '../../domain/training/types';
import { createAppStore } from '../createAppStore';
import { dayChanged } from '../today/todaySlice';
import {
  selectCurrentSession,
  selectDayStatus,
  selectSessionLogs,
  selectYearSummary,
} from './selectors';
import { chooseProgram, correctSet, editSet, endSession, reopenSession } from './thunks';
import { nextYearStarted } from './trainingSlice';

const TICK = { exerciseIndex: 0, setIndex: 0, changes: { done: true } };

const createStore = () => createOnboardedStore().store;
const advanceDay = store => store.dispatch(dayChanged(addDays(store.getState().today, 1)));

/** Trains on each due day. Each set with a target over 100 kg misses one rep. */
function simulateYear(daysPerWeek) {
  const store = createStore();
  store.dispatch(chooseProgram(daysPerWeek));
  while (selectDayStatus(store.getState()) !== 'yearFinished') {
    if (selectDayStatus(store.getState()) === 'due') {
      logPlannedSession(store, ({ targetKg, reps }) => (targetKg > 100 ? { reps: reps - 1 } : {}));
    }
    advanceDay(store);
  }
  return store;
}

describe.each([3, 4, 5])('a year of the %i-day program', daysPerWeek => {
  let finishedState;
  beforeAll(() => {
    finishedState = simulateYear(daysPerWeek).getState();
  });

  function startNextYear() {
    const store = createAppStore(createFakeServices(), finishedState);
    store.dispatch(nextYearStarted());
    return store;
  }

  test('takes 52 weeks of sessions', () => {
    expect(selectYearSummary(finishedState).sessionCount).toBe(52 * daysPerWeek);
    expect(selectSessionLogs(finishedState)[0].date).toMatch(/^2028-01-0[78]$/);
  });

  test('keeps every target on a multiple of 1.25 kg', () => {
    const exercises = selectSessionLogs(finishedState).flatMap(log => log.exercises);
    expect(exercises.filter(({ targetKg }) => targetKg % 1.25 !== 0)).toEqual([]);
  });

  test('keeps the squat near the weight at which reps are missed', () => {
    const [squat] = selectYearSummary(finishedState).mainLifts;
    expect(squat).toMatchObject({ name: 'Squat', firstKg: 20 });
    expect(squat.bestKg).toBeGreaterThan(100);
    expect(squat.bestKg).toBeLessThanOrEqual(115);
  });

  test('is followed by week 1 of the next year at the current loads', () => {
    const state = startNextYear().getState();
    expect(selectCurrentSession(state).position).toEqual({ year: 2, week: 1, sessionIndex: 0 });
    expect(state.training.lifts).toEqual(finishedState.training.lifts);
  });

  test('keeps the write for one logged set under 32 KB', async () => {
    const { services, store } = await openTestStore(startNextYear().getState());
    const setMany = jest.spyOn(services.storage, 'setMany');
    store.dispatch(editSet(TICK));
    await waitForWrites(store);
    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls[0]).length).toBeLessThan(32_000);
  });
});

test('after any actions, the state is valid and the lifts equal a replay of the history', () => {
  const operations = {
    succeed: store => logPlannedSession(store),
    fail: store => logPlannedSession(store, () => ({ reps: 1 })),
    end: store => store.dispatch(endSession()),
    tick: store => store.dispatch(editSet(TICK)),
    switchProgram: (store, parameter) => store.dispatch(chooseProgram(3 + (parameter % 3))),
    wait: (store, parameter) =>
      store.dispatch(dayChanged(addDays(store.getState().today, parameter))),
    reopen: store => store.dispatch(reopenSession(selectSessionLogs(store.getState())[0]?.id)),
    correct(store, parameter) {
      const log = selectSessionLogs(store.getState())[parameter % 4];
      if (log) {
        store.dispatch(
          correctSet(log.id, { ...TICK, changes: { reps: parameter, done: parameter > 3 } }),
        );
      }
    },
  };
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(12));
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), steps => {
      const store = createStore();
      steps.forEach(([name, parameter]) => operations[name](store, parameter));
      const { training } = store.getState();
      const logs = selectSessionLogs(store.getState());
      expect(trainingStateSchema.parse(training)).toEqual(training);
      expect(sessionLogSchema.array().parse(logs)).toEqual(logs);
      expect(training.lifts).toEqual(logs.reduceRight(applySession, {}));
    }),
    { numRuns: 50 },
  );
});
