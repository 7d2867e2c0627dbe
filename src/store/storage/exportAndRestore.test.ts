import { exportBackupText, restoreBackupText } from '../../../test/backupFiles';
import { buildFullState } from '../../../test/buildFullState';
import { buildHistory } from '../../../test/buildHistory';
import { buildMeal } from '../../../test/buildMeal';
import {
  createStoredServices,
  findStoredKey,
  getUserData,
  loadUserData,
  reonboardAfterFailedRead,
  openTestStore,
  toggleTodaysLastMeal,
} from '../../../test/openTestStore';
import { openAppStore } from '../../storage/openAppStore';
import { mealDeleted, mealsAdded } from '../meals/mealsSlice';
import { exportBackup } from './backupThunks';
import { eraseEverything } from './eraseEverything';
import { retryRead } from './recoveryThunks';

const fullState = buildFullState(6);
const oneWeek = buildHistory(1);
const IO_ERROR = new Error('I/O error');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function exportEraseAndRestore(opened: Awaited<ReturnType<typeof openTestStore>>) {
  const text = await exportBackupText(opened);
  await opened.store.dispatch(eraseEverything());
  await restoreBackupText(opened, text);
  return opened;
}

describe('export', () => {
  test('offers the file that it wrote', async () => {
    const { services, store } = await openTestStore(oneWeek);
    expect(await store.dispatch(exportBackup())).toBe('saved');
    expect(services.fileExporter.offeredPaths).toEqual(['helpings-backup-2027-01-11.json']);
  });

  test('offers nothing if the write fails', async () => {
    const { services, store } = await openTestStore(oneWeek);
    jest.spyOn(services.fileExporter, 'writeExport').mockRejectedValue(IO_ERROR);
    expect(await store.dispatch(exportBackup())).toBe('writeFailed');
    expect(services.fileExporter.offeredPaths).toEqual([]);
  });

  test('reports a failure of the save dialog', async () => {
    const { services, store } = await openTestStore(oneWeek);
    jest.spyOn(services.fileExporter, 'offerExport').mockRejectedValue(IO_ERROR);
    expect(await store.dispatch(exportBackup())).toBe('offerFailed');
  });

  test('includes a change that could not be saved', async () => {
    const opened = await openTestStore(oneWeek);
    jest.spyOn(opened.services.storage, 'setMany').mockRejectedValue(IO_ERROR);
    opened.store.dispatch(mealsAdded([buildMeal({ id: 'meal-2', name: 'Unsaved stew' })]));
    expect(await exportBackupText(opened)).toContain('Unsaved stew');
  });

  test('includes a corrupt partition verbatim', async () => {
    const services = await createStoredServices(oneWeek);
    const key = findStoredKey(services, 'weighIns/2027');
    services.storage.entries.set(key, '[{"id"');
    const text = await exportBackupText({ services, store: await openAppStore(services) });
    expect(JSON.parse(text).unreadEntries).toEqual({ [key]: '[{"id"' });
  });

  test('reports unread data that cannot be included', async () => {
    const { services, store } = await reonboardAfterFailedRead(oneWeek);
    jest.spyOn(services.storage, 'getMany').mockRejectedValue(IO_ERROR);
    expect(await store.dispatch(exportBackup())).toBe('savedWithoutUnreadData');
  });
});

describe('export, erase and restore', () => {
  test('reproduce a state with every record type filled', async () => {
    const { store } = await exportEraseAndRestore(await openTestStore(fullState));
    expect(store.getState()).toEqual(fullState);
  });

  test('give an equal state at the next launch', async () => {
    const { services } = await exportEraseAndRestore(await openTestStore(fullState));
    expect((await openAppStore(services)).getState()).toEqual(fullState);
  });

  test('reproduce a year of use', async () => {
    const oneYear = buildHistory(53);
    const { store } = await exportEraseAndRestore(await openTestStore(oneYear));
    expect(store.getState()).toEqual(oneYear);
  });

  test('keep unread data recoverable', async () => {
    const { store } = await exportEraseAndRestore(await reonboardAfterFailedRead(fullState));
    expect(await store.dispatch(retryRead())).toMatchObject({
      status: 'found',
      summary: { weekPlanCount: 6 },
    });
  });
});

describe('restore over existing data', () => {
  async function prepareRestore() {
    const text = await exportBackupText(await openTestStore(oneWeek));
    return { text, ...(await openTestStore(fullState)) };
  }

  test('replaces everything in one write', async () => {
    const opened = await prepareRestore();
    const setMany = jest.spyOn(opened.services.storage, 'setMany');
    jest.spyOn(opened.services.storage, 'removeMany').mockRejectedValue(IO_ERROR);
    await restoreBackupText(opened, opened.text);
    expect(setMany).toHaveBeenCalledTimes(1);
    expect((await openAppStore(opened.services)).getState()).toEqual(oneWeek);
  });

  test('changes nothing if that write fails', async () => {
    const opened = await prepareRestore();
    jest.spyOn(opened.services.storage, 'setMany').mockRejectedValueOnce(IO_ERROR);
    await expect(restoreBackupText(opened, opened.text)).rejects.toBe(IO_ERROR);
    expect(opened.store.getState()).toEqual(fullState);
    expect(await loadUserData(opened.services)).toEqual(getUserData(fullState));
  });

  test('is not altered by changes that were waiting to be saved', async () => {
    const opened = await prepareRestore();
    jest.spyOn(opened.services.storage, 'setMany').mockRejectedValueOnce(IO_ERROR);
    opened.store.dispatch(mealDeleted('imported-2026-12-03-lunch'));
    toggleTodaysLastMeal(opened.store);
    await restoreBackupText(opened, opened.text);
    await jest.runAllTimersAsync();
    expect(await loadUserData(opened.services)).toEqual(getUserData(oneWeek));
  });

  test('applies the date rules of the day of the restore', async () => {
    const opened = await prepareRestore();
    opened.services.clock.setNow('2027-03-01T09:00');
    await restoreBackupText(opened, opened.text);
    expect(opened.store.getState().route.formulaBasis.date).toBe('2027-03-01');
  });

  test('keeps the unread data without duplicating it', async () => {
    const opened = await reonboardAfterFailedRead(fullState);
    const entries = new Map(opened.services.storage.entries);
    await restoreBackupText(opened, await exportBackupText(opened));
    expect([...opened.services.storage.entries.keys()]).toEqual([...entries.keys()]);
    expect(Object.fromEntries(opened.services.storage.entries)).toMatchObject(
      opened.originalEntries,
    );
  });
});
