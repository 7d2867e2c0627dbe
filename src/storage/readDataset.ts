import type { KeyValueStorage } from '../services/types';
import { createEmptyState } from '../store/rootReducer';
import type { ReadFailure } from '../store/storage/storageSlice';
import { assembleState, parseTableValue } from './assembleState';
import { readKeys } from './batches';
import { createDataset, listUnreadKeys, type LoadedDataset } from './dataset';
import { FORMAT_VERSION, TOMBSTONE } from './format';
import { findActiveDatasetId, isDatasetKey, parsePartitionKey } from './keys';

type ReadResult = ({ ok: true } & LoadedDataset) | { ok: false; failure: ReadFailure };

const UNREADABLE: ReadResult = { ok: false, failure: 'unreadable' };

/** Loads each partition from its highest generation. `allKeys` is the result of `getAllKeys`. */
export async function readDataset(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  id: string,
): Promise<ReadResult> {
  const keys = allKeys.filter(key => isDatasetKey(key, id));
  const values = await readKeys(storage, keys).catch(() => null);
  if (!values) {
    return UNREADABLE;
  }
  const rows = keys.map(key => ({ key, text: values[key] ?? '', ...parsePartitionKey(key) }));
  const texts = new Map<string, string>();
  const generations = new Map<string, number>();
  const getGeneration = (partition: string) => generations.get(partition) ?? 0;
  for (const { partition, generation, text } of rows) {
    if (generation >= getGeneration(partition)) {
      generations.set(partition, generation);
      texts.set(partition, text);
    }
  }

  if ((parseTableValue('formatVersion', texts.get('formatVersion')) ?? 0) > FORMAT_VERSION) {
    return { ok: false, failure: 'newerVersion' };
  }
  const assembled = assembleState(texts);
  if (!assembled) {
    return UNREADABLE;
  }

  const corruptRows = rows.filter(
    ({ partition, generation, text }) =>
      text !== TOMBSTONE &&
      !(generation === getGeneration(partition) && assembled.loadedPartitions.has(partition)),
  );
  for (const { partition, generation } of corruptRows) {
    if (generation === getGeneration(partition)) {
      generations.set(partition, generation + 1);
    }
  }
  const corruptKeys = corruptRows.map(row => row.key);
  const dataset = { id, isStored: true, generations, corruptKeys };
  const hasUnreadData = listUnreadKeys(allKeys, dataset).length > 0;
  const status = { ...assembled.state.storage, hasUnreadData, corruptKeyCount: corruptKeys.length };
  return { ok: true, dataset, state: { ...assembled.state, storage: status } };
}

export function createEmptyDataset(readFailure: ReadFailure | null = null): LoadedDataset {
  const state = createEmptyState();
  const storage = { ...state.storage, readFailure, hasUnreadData: readFailure !== null };
  return { dataset: createDataset(), state: { ...state, storage } };
}

/** Never rejects: a failed read gives an empty dataset whose keys collide with no stored key. */
export async function readActiveDataset(storage: KeyValueStorage): Promise<LoadedDataset> {
  const keys = await storage.getAllKeys().catch(() => null);
  if (keys?.length === 0) {
    return createEmptyDataset();
  }
  const id = keys && findActiveDatasetId(keys);
  const result = keys && id ? await readDataset(storage, keys, id) : UNREADABLE;
  return result.ok ? result : createEmptyDataset(result.failure);
}
