import { exportBackupText, restoreBackupText } from '../../../test/backupFiles';
import { buildHistory } from '../../../test/buildHistory';
import { createFakeServices } from '../../../test/fakeServices';
import {
  createStoredServices,
  findStoredKey,
  getUserData,
  loadUserData,
  reonboardAfterFailedRead,
  toggleTodaysLastMeal,
  waitForWrites,
} from '../../../test/openTestStore';
import { openAppStore } from '../../storage/openAppStore';
import type { AppStore } from '../createAppStore';
import { saveWeighIn } from '../weighIns/thunks';
import { retryRead, switchDataset } from './recoveryThunks';

const history = buildHistory(2);
const IO_ERROR = new Error('I/O error');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function switchToFoundData(store: AppStore) {
  const result = await store.dispatch(retryRead());
  if (result.status !== 'found') {
    throw new Error(`Expected the status "found", received "${result.status}"`);
  }
  await store.dispatch(switchDataset(result.datasetId));
}

describe('before onboarding again', () => {
  async function openWithFailingRead() {
    const services = await createStoredServices(history);
    const getMany = jest.spyOn(services.storage, 'getMany').mockRejectedValue(IO_ERROR);
    return { services, getMany, store: await openAppStore(services) };
  }

  test('a successful retry opens the data', async () => {
    const { store, getMany } = await openWithFailingRead();
    getMany.mockRestore();
    await store.dispatch(retryRead());
    expect(store.getState()).toEqual(history);
  });

  test('changes after a successful retry are saved', async () => {
    const { services, store, getMany } = await openWithFailingRead();
    getMany.mockRestore();
    await store.dispatch(retryRead());
    toggleTodaysLastMeal(store);
    await waitForWrites(store);
    expect((await openAppStore(services)).getState()).toEqual(store.getState());
  });

  test('a failed retry returns its cause', async () => {
    const { store } = await openWithFailingRead();
    expect(await store.dispatch(retryRead())).toEqual({ status: 'failed', failure: 'unreadable' });
  });

  test('a retry that finds empty storage removes the notice', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(IO_ERROR);
    const store = await openAppStore(services);
    await store.dispatch(retryRead());
    expect(store.getState().storage).toMatchObject({ readFailure: null, hasUnreadData: false });
  });
});

describe('after onboarding again', () => {
  test('a successful retry describes the old data and replaces nothing', async () => {
    const { store } = await reonboardAfterFailedRead(history);
    expect(await store.dispatch(retryRead())).toMatchObject({
      status: 'found',
      summary: { weekPlanCount: 2, weighInCount: 12, workoutCount: 6, mealCount: 5 },
    });
    expect(store.getState().profile?.storeName).toBe('Lidl');
  });

  test('switching opens the old data, also at the next launch', async () => {
    const { services, store } = await reonboardAfterFailedRead(history);
    await switchToFoundData(store);
    expect(getUserData(store.getState())).toEqual(getUserData(history));
    expect(await loadUserData(services)).toEqual(getUserData(history));
  });

  test('switching twice returns to the new data', async () => {
    const { store } = await reonboardAfterFailedRead(history);
    const newData = getUserData(store.getState());
    await switchToFoundData(store);
    await switchToFoundData(store);
    expect(getUserData(store.getState())).toEqual(newData);
  });

  test('restoring an export of the new data over the old data keeps the old data', async () => {
    const opened = await reonboardAfterFailedRead(history);
    const text = await exportBackupText(opened);
    await switchToFoundData(opened.store);
    await restoreBackupText(opened, text);
    await switchToFoundData(opened.store);
    expect(getUserData(opened.store.getState())).toEqual(getUserData(history));
  });

  test('switching is refused while a change is unsaved', async () => {
    const { services, store } = await reonboardAfterFailedRead(history);
    jest.spyOn(services.storage, 'setMany').mockRejectedValue(IO_ERROR);
    store.dispatch(saveWeighIn({ date: '2027-01-10', weightKg: 70.2 }));
    await expect(switchToFoundData(store)).rejects.toThrow('unsaved changes');
  });
});

describe('with a partition that was corrupt at launch only', () => {
  async function openWithTransientCorruption() {
    const services = await createStoredServices(history);
    const key = findStoredKey(services, 'weighIns/2026');
    const text = services.storage.entries.get(key)!;
    services.storage.entries.set(key, '[');
    const store = await openAppStore(services);
    services.storage.entries.set(key, text);
    return { services, store };
  }

  test('a retry loads it', async () => {
    const { store } = await openWithTransientCorruption();
    await store.dispatch(retryRead());
    expect(store.getState()).toEqual(history);
  });

  test('a retry does not discard an unsaved change', async () => {
    const { services, store } = await openWithTransientCorruption();
    jest.spyOn(services.storage, 'setMany').mockRejectedValue(IO_ERROR);
    toggleTodaysLastMeal(store);
    const { weekPlans } = store.getState();
    await store.dispatch(retryRead());
    expect(store.getState().weekPlans).toBe(weekPlans);
  });
});
