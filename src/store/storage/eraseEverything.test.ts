import { buildHistory } from '../../../test/buildHistory';
import { buildProfile } from '../../../test/buildProfile';
import { createFakeServices } from '../../../test/fakeServices';
import {
  getUserData,
  loadUserData,
  reonboardAfterFailedRead,
  openTestStore,
  delayNextWrite,
  toggleTodaysLastMeal,
  waitForWrites,
} from '../../../test/openTestStore';
import { RETRY_DELAY_MS } from '../../storage/persistence';
import { createAppStore } from '../createAppStore';
import { syncReminders } from '../reminders/thunks';
import { completeOnboarding } from '../route/thunks';
import { exportBackup } from './backupThunks';
import { eraseEverything } from './eraseEverything';

const history = buildHistory(2);
const IO_ERROR = new Error('I/O error');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the state becomes that of a fresh install', async () => {
  const { store } = await openTestStore(history);
  await store.dispatch(eraseEverything());
  expect(store.getState()).toEqual(createAppStore(createFakeServices()).getState());
});

test('every key is removed, unread data included', async () => {
  const { services, store } = await reonboardAfterFailedRead(history);
  await store.dispatch(eraseEverything());
  await waitForWrites(store);
  expect(services.storage.entries.size).toBe(0);
});

test('reminders are cancelled', async () => {
  const { services, store } = await openTestStore(history);
  await store.dispatch(syncReminders());
  expect(services.notifier.schedules.size).toBe(1);
  await store.dispatch(eraseEverything());
  expect(services.notifier.schedules.size).toBe(0);
});

test('exports are deleted, also one that is still being written', async () => {
  const { services, store } = await openTestStore(history);
  const [exportResult] = await Promise.all([
    store.dispatch(exportBackup()),
    store.dispatch(eraseEverything()),
  ]);
  expect(exportResult).toBe('saved');
  expect(services.fileExporter.files.size).toBe(0);
});

test('a pending write does not restore erased data', async () => {
  const { services, store } = await openTestStore(history);
  const finishWrite = delayNextWrite(services);
  toggleTodaysLastMeal(store);
  const erase = store.dispatch(eraseEverything());
  await jest.advanceTimersByTimeAsync(0);
  toggleTodaysLastMeal(store);
  finishWrite();
  await erase;
  await waitForWrites(store);
  expect(services.storage.entries.size).toBe(0);
});

test('the retry of a failed write does not restore erased data', async () => {
  const { services, store } = await openTestStore(history);
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(IO_ERROR);
  toggleTodaysLastMeal(store);
  await store.dispatch(eraseEverything());
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(services.storage.entries.size).toBe(0);
});

test('onboarding after an erase is saved', async () => {
  const { services, store } = await openTestStore(history);
  await store.dispatch(eraseEverything());
  store.dispatch(completeOnboarding(buildProfile(), 70));
  await waitForWrites(store);
  expect(await loadUserData(services)).toEqual(getUserData(store.getState()));
});

test('the data is kept if storage cannot be cleared', async () => {
  const { services, store } = await openTestStore(history);
  jest.spyOn(services.storage, 'clear').mockRejectedValue(IO_ERROR);
  await expect(store.dispatch(eraseEverything())).rejects.toBe(IO_ERROR);
  expect(store.getState()).toEqual(history);
});

test('an export that cannot be deleted is reported and does not stop the erase', async () => {
  const { services, store } = await openTestStore(history);
  jest.spyOn(services.fileExporter, 'deleteExports').mockRejectedValue(IO_ERROR);
  expect(await store.dispatch(eraseEverything())).toEqual({ isComplete: false });
  expect(services.storage.entries.size).toBe(0);
});
