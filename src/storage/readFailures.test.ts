import { buildHistory } from '../../test/buildHistory';
import { logPlannedSession } from '../../test/logPlannedSession';
import {
  createStoredServices,
  findStoredKey,
  getUserData,
  loadUserData,
  reonboardAfterFailedRead,
  waitForWrites,
} from '../../test/openTestStore';
import { corruptionNoticeDismissed } from '../store/storage/storageSlice';
import { saveWeighIn } from '../store/weighIns/thunks';
import { FORMAT_VERSION } from './format';
import { isMarkerKey, parsePartitionKey } from './keys';
import { openAppStore } from './openAppStore';
import { serializeState } from './serializeState';

const history = buildHistory(2);
const ESSENTIAL_PARTITIONS = ['formatVersion', 'profile', 'route'];
const OTHER_PARTITIONS = Object.keys(serializeState(history))
  .filter(key => !isMarkerKey(key))
  .map(key => parsePartitionKey(key).partition)
  .filter(partition => !ESSENTIAL_PARTITIONS.includes(partition));
const TRUNCATED_JSON = '[{"id":"a","da';

async function openWithValue(partition: string, text: string) {
  const services = await createStoredServices(history);
  const key = findStoredKey(services, partition);
  services.storage.entries.set(key, text);
  const originalEntries = Object.fromEntries(services.storage.entries);
  return { services, key, originalEntries, store: await openAppStore(services) };
}

describe.each(['getAllKeys', 'getMany'] as const)('when %s fails at launch', method => {
  async function openWithFailedRead() {
    const services = await createStoredServices(history);
    jest.spyOn(services.storage, method).mockRejectedValueOnce(new Error('database is locked'));
    return { services, store: await openAppStore(services) };
  }

  test('the app opens at onboarding with a notice', async () => {
    const { store } = await openWithFailedRead();
    expect(store.getState()).toMatchObject({
      profile: null,
      storage: { readFailure: 'unreadable', hasUnreadData: true },
    });
  });

  test('the next launch opens the data', async () => {
    const { services, store } = await openWithFailedRead();
    await waitForWrites(store);
    expect(await loadUserData(services)).toEqual(getUserData(history));
  });

  test('onboarding again changes no stored entry', async () => {
    const { services, originalEntries } = await reonboardAfterFailedRead(history, method);
    expect(Object.fromEntries(services.storage.entries)).toMatchObject(originalEntries);
  });

  test('the launch after onboarding again opens the new data and reports the old', async () => {
    const { services } = await reonboardAfterFailedRead(history, method);
    expect((await openAppStore(services)).getState()).toMatchObject({
      profile: { storeName: 'Lidl' },
      storage: { readFailure: null, hasUnreadData: true },
    });
  });
});

test('data from a newer format version is not opened', async () => {
  const { store } = await openWithValue('formatVersion', String(FORMAT_VERSION + 1));
  expect(store.getState()).toMatchObject({
    profile: null,
    storage: { readFailure: 'newerVersion' },
  });
});

test.each(ESSENTIAL_PARTITIONS)('a corrupt %s is a failed read', async partition => {
  const { store } = await openWithValue(partition, TRUNCATED_JSON);
  expect(store.getState().storage.readFailure).toBe('unreadable');
});

test('a route without targets is a failed read', async () => {
  const { store } = await openWithValue('route', JSON.stringify({ ...history.route, targets: [] }));
  expect(store.getState().storage.readFailure).toBe('unreadable');
});

test.each(OTHER_PARTITIONS)('with a corrupt %s the rest opens, unchanged', async partition => {
  const { services, store, originalEntries } = await openWithValue(partition, TRUNCATED_JSON);
  await waitForWrites(store);
  expect(store.getState().profile).toEqual(history.profile);
  expect(store.getState().storage.corruptKeyCount).toBeGreaterThan(0);
  expect(Object.fromEntries(services.storage.entries)).toEqual(originalEntries);
});

test.each([
  ['weighIns/2027', ''],
  ['weighIns/2027', 'null'],
  ['weighIns/2027', '{"2027":[]}'],
  ['weighIns/2027', '[{"id":"a","date":"2027-02-30","weightKg":65}]'],
  ['weighIns/2027', '[{"id":"a","date":"2027-01-05","weightKg":"65"}]'],
  ['trainingHistory/2027-01', '[{"id":"a","exercises":[null]}]'],
  ['meals/meal-1', '{"id":"meal-1"}'],
  ['planRecipes/plan-2027-01-07', '{}'],
])('%s with the value %j counts as corrupt', async (partition, text) => {
  const { store } = await openWithValue(partition, text);
  expect(store.getState().storage.corruptKeyCount).toBeGreaterThan(0);
});

test('a corrupt partition leaves the other partitions of its table loaded', async () => {
  const { store } = await openWithValue('weighIns/2027', TRUNCATED_JSON);
  expect(store.getState().weighIns).toEqual({ 2026: history.weighIns[2026] });
});

test('a plan whose pasted reply is corrupt opens without that reply', async () => {
  const planId = 'plan-2027-01-07';
  const { store } = await openWithValue(`planReplies/${planId}`, TRUNCATED_JSON);
  expect(store.getState().weekPlans.recent[planId]).toEqual({
    ...history.weekPlans.recent[planId],
    rawJson: '',
  });
});

describe.each(['weighIns/2027', 'trainingHistory/2027-01'])('a later write of %s', partition => {
  async function writeOverCorruptPartition() {
    const opened = await openWithValue(partition, TRUNCATED_JSON);
    opened.store.dispatch(saveWeighIn({ date: '2027-01-11', weightKg: 65.4 }));
    logPlannedSession(opened.store);
    await waitForWrites(opened.store);
    return opened;
  }

  test('keeps the corrupt value', async () => {
    const { services, key } = await writeOverCorruptPartition();
    expect(services.storage.entries.get(key)).toBe(TRUNCATED_JSON);
  });

  test('is loaded by the next launch', async () => {
    const { services, store } = await writeOverCorruptPartition();
    expect((await openAppStore(services)).getState()).toEqual(store.getState());
  });
});

test('a dismissed corruption notice stays dismissed after a relaunch', async () => {
  const { services, store } = await openWithValue('weighIns/2026', TRUNCATED_JSON);
  store.dispatch(corruptionNoticeDismissed());
  await waitForWrites(store);
  expect((await openAppStore(services)).getState().storage).toMatchObject({
    corruptKeyCount: 1,
    dismissedKeyCount: 1,
  });
});
