import { buildHistory } from '../../test/buildHistory';
import { buildMeal } from '../../test/buildMeal';
import { buildProfile } from '../../test/buildProfile';
import { createFakeServices } from '../../test/fakeServices';
import {
  findStoredKey,
  getUserData,
  loadUserData,
  openTestStore,
  toggleTodaysLastMeal,
  waitForWrites,
} from '../../test/openTestStore';
import { MAXIMUM_REPLY_LENGTH } from '../domain/reply/limits';
import { mealDeleted, mealsAdded } from '../store/meals/mealsSlice';
import { completeOnboarding } from '../store/route/thunks';
import { dayChanged } from '../store/today/todaySlice';
import { saveWeighIn } from '../store/weighIns/thunks';
import { replyTextChanged, selectionChanged } from '../store/wizard/wizardSlice';
import { findChanges } from './findChanges';
import { parsePartitionKey } from './keys';
import { openAppStore } from './openAppStore';

const history = buildHistory(8);

async function openObservedStore(state = history) {
  const { services, store } = await openTestStore(state);
  const setMany = jest.spyOn(services.storage, 'setMany');
  const listWrites = () =>
    setMany.mock.calls.map(([entries]) =>
      Object.keys(entries).map(key => parsePartitionKey(key).partition),
    );
  return { services, store, setMany, listWrites };
}

test('a launch loads the state that was stored', async () => {
  const { store } = await openTestStore(history);
  expect(store.getState()).toEqual(history);
});

test('onboarding survives a relaunch', async () => {
  const services = createFakeServices();
  const store = await openAppStore(services);
  store.dispatch(completeOnboarding(buildProfile(), 65));
  await waitForWrites(store);
  expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
});

test('nothing is stored before onboarding', async () => {
  const services = createFakeServices();
  const store = await openAppStore(services);
  store.dispatch(mealsAdded([buildMeal()]));
  await waitForWrites(store);
  expect(services.storage.entries.size).toBe(0);
});

test('a launch on the same day writes nothing', async () => {
  const { services, setMany } = await openObservedStore();
  await waitForWrites(await openAppStore(services));
  expect(setMany).not.toHaveBeenCalled();
});

test('ticking a meal writes only the key of its plan', async () => {
  const { store, listWrites } = await openObservedStore();
  toggleTodaysLastMeal(store);
  await waitForWrites(store);
  expect(listWrites()).toEqual([['plans/plan-2027-01-07']]);
});

test('ticking a meal writes under 32 KB', async () => {
  const { store, setMany } = await openObservedStore();
  toggleTodaysLastMeal(store);
  await waitForWrites(store);
  expect(JSON.stringify(setMany.mock.calls[0]).length).toBeLessThan(32_000);
});

test('ticking a meal does not enumerate the history', async () => {
  const { store } = await openTestStore(history);
  const previous = store.getState();
  toggleTodaysLastMeal(store);
  const ownKeys = jest.fn(Reflect.ownKeys);
  const observed = new Proxy(previous.weekPlans.history, { ownKeys });
  const observeHistory = (state: typeof previous) => ({
    ...state,
    weekPlans: { ...state.weekPlans, history: observed },
  });
  findChanges(observeHistory(previous), observeHistory(store.getState()));
  expect(ownKeys).not.toHaveBeenCalled();
});

test('moving plans between recent and history writes nothing', async () => {
  const { store, setMany } = await openObservedStore();
  store.dispatch(dayChanged('2027-03-01'));
  await waitForWrites(store);
  expect(store.getState().weekPlans.recent).not.toEqual(history.weekPlans.recent);
  expect(setMany).not.toHaveBeenCalled();
});

test('a meal toggle in the wizard does not rewrite the pasted reply', async () => {
  const wizard = { ...history.wizard, replyText: 'A long reply' };
  const { store, listWrites } = await openObservedStore({ ...history, wizard });
  store.dispatch(selectionChanged(['meal-1']));
  await waitForWrites(store);
  expect(listWrites()).toEqual([['wizard']]);
});

test('an oversized paste is truncated in storage to one character over the limit', async () => {
  const { services, store } = await openTestStore(history);
  store.dispatch(replyTextChanged('x'.repeat(3_000_000)));
  await waitForWrites(store);
  expect((await loadUserData(services)).wizard.replyText).toHaveLength(MAXIMUM_REPLY_LENGTH + 1);
});

test('synchronous dispatches become one write, deletions included', async () => {
  const { store, listWrites } = await openObservedStore();
  store.dispatch(saveWeighIn({ date: '2026-12-24', weightKg: 66 }));
  store.dispatch(mealDeleted('meal-1'));
  toggleTodaysLastMeal(store);
  await waitForWrites(store);
  expect(listWrites()).toEqual([
    expect.arrayContaining(['weighIns/2026', 'meals/meal-1', 'plans/plan-2027-01-07']),
  ]);
});

test('a deleted record’s key is removed', async () => {
  const { services, store } = await openTestStore(history);
  const key = findStoredKey(services, 'meals/meal-1');
  store.dispatch(mealDeleted('meal-1'));
  await waitForWrites(store);
  expect(services.storage.entries.has(key)).toBe(false);
});

test('a deleted record stays deleted if its key cannot be removed', async () => {
  const { services, store } = await openTestStore(history);
  jest.spyOn(services.storage, 'removeMany').mockRejectedValue(new Error('I/O error'));
  store.dispatch(mealDeleted('meal-1'));
  await waitForWrites(store);
  expect((await openAppStore(services)).getState()).toEqual(store.getState());
});

test('no storage call names more keys than one SQLite statement accepts', async () => {
  const meals = Array.from({ length: 2000 }, (_, index) => buildMeal({ id: `meal-${index}` }));
  const { services, store } = await openTestStore(history);
  store.dispatch(mealsAdded(meals));
  await waitForWrites(store);
  const getMany = jest.spyOn(services.storage, 'getMany');
  expect((await loadUserData(services)).meals).toEqual(store.getState().meals);
  expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(999);
});
