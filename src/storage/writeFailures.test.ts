import { nanoid } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { buildHistory } from '../../test/buildHistory';
import { buildMeal } from '../../test/buildMeal';
import { buildProfile } from '../../test/buildProfile';
import { buildWeekPlan } from '../../test/buildWeekPlan';
import { createFakeServices } from '../../test/fakeServices';
import { logPlannedSession } from '../../test/logPlannedSession';
import {
  getUserData,
  loadUserData,
  openTestStore,
  delayNextWrite,
  toggleTodaysLastMeal,
  waitForWrites,
} from '../../test/openTestStore';
import type { AppStore } from '../store/createAppStore';
import { mealDeleted, mealsAdded } from '../store/meals/mealsSlice';
import { reminderChanged } from '../store/reminders/remindersSlice';
import { completeOnboarding } from '../store/route/thunks';
import { saveWeekPlan } from '../store/weekPlans/thunks';
import { saveWeighIn } from '../store/weighIns/thunks';
import { openAppStore } from './openAppStore';
import { RETRY_DELAY_MS } from './persistence';

const history = buildHistory(2);
const DISK_FULL = new Error('database or disk is full');

const USER_ACTIONS: ((store: AppStore) => unknown)[] = [
  store => store.dispatch(saveWeekPlan(buildWeekPlan({ id: nanoid() }))),
  toggleTodaysLastMeal,
  store => store.dispatch(mealsAdded([buildMeal({ id: 'meal-2' })])),
  store => store.dispatch(saveWeighIn({ date: '2027-01-11', weightKg: 65.5 })),
  store => logPlannedSession(store),
  store => store.dispatch(mealDeleted('meal-2')),
  store => store.dispatch(reminderChanged({ kind: 'meal', time: '12:15' })),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStoreWithFailedTick() {
  const { services, store } = await openTestStore(history);
  const setMany = jest.spyOn(services.storage, 'setMany').mockRejectedValue(DISK_FULL);
  toggleTodaysLastMeal(store);
  await waitForWrites(store);
  return { services, store, setMany };
}

test('a failed write is reported and the change stays in memory', async () => {
  const { store } = await openStoreWithFailedTick();
  expect(store.getState().storage.hasSaveFailed).toBe(true);
  expect(store.getState().weekPlans).not.toEqual(history.weekPlans);
});

test('a failed write is retried on a timer until it succeeds', async () => {
  const { services, store, setMany } = await openStoreWithFailedTick();
  await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);
  setMany.mockRestore();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(store.getState().storage.hasSaveFailed).toBe(false);
  expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
});

test('a failed first write is retried in full', async () => {
  const services = createFakeServices();
  const store = await openAppStore(services);
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(DISK_FULL);
  store.dispatch(completeOnboarding(buildProfile(), 65));
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
});

test('a slow write cannot overwrite a later one', async () => {
  const { services, store } = await openTestStore(history);
  const finishWrite = delayNextWrite(services);
  toggleTodaysLastMeal(store);
  await jest.advanceTimersByTimeAsync(0);
  toggleTodaysLastMeal(store);
  await jest.advanceTimersByTimeAsync(0);
  finishWrite();
  await waitForWrites(store);
  expect(await loadUserData(services)).toEqual(getUserData(history));
});

test.each(USER_ACTIONS.map((_, index) => index))(
  'nothing is lost when write %i of a session fails',
  async failingIndex => {
    const { services, store } = await openTestStore(history);
    const setMany = jest.spyOn(services.storage, 'setMany');
    for (const [index, performAction] of USER_ACTIONS.entries()) {
      if (index === failingIndex) {
        setMany.mockRejectedValueOnce(DISK_FULL);
      }
      performAction(store);
      await jest.advanceTimersByTimeAsync(0);
    }
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
  },
);

test('storage equals the state after any sequence of actions and failures', async () => {
  const step = fc.record({
    performAction: fc.constantFrom(...USER_ACTIONS),
    outcome: fc.constantFrom('succeeds', 'fails', 'failsAfterCommit'),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 10 }), async steps => {
    const { services, store } = await openTestStore(history);
    const { setMany } = services.storage;
    for (const { performAction, outcome } of steps) {
      services.storage.setMany = async entries => {
        if (outcome !== 'fails') {
          await setMany(entries);
        }
        if (outcome !== 'succeeds') {
          throw DISK_FULL;
        }
      };
      performAction(store);
      await waitForWrites(store);
    }
    services.storage.setMany = setMany;
    await waitForWrites(store);
    expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
  });
  await fc.assert(property, { numRuns: 40 });
});
