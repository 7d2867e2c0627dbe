import { nanoid } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import type { StoredState } from '../store/rootReducer';
import { removeKeys } from './batches';
import type { Changes } from './findChanges';
import { TOMBSTONE } from './format';
import { createMarkerEntry, formatPartitionKey, isDatasetKey, isMarkerKey } from './keys';

/** The keys that hold one user state. A launch that cannot read one dataset starts another. */
export interface Dataset {
  id: string;
  /** False until the first write, which includes every partition and the marker. */
  isStored: boolean;
  /** The generation to write for each partition. The default is 0. */
  generations: ReadonlyMap<string, number>;
  /** Keys of this dataset that were not loaded and must not be written. */
  corruptKeys: readonly string[];
}

export interface LoadedDataset {
  dataset: Dataset;
  state: StoredState;
}

export function createDataset(id = nanoid()): Dataset {
  return { id, isStored: false, generations: new Map(), corruptKeys: [] };
}

/** Returns the corrupt keys of `dataset` and the keys of other datasets or unknown formats. */
export function listUnreadKeys(allKeys: readonly string[], dataset: Dataset): string[] {
  const foreignKeys = allKeys.filter(key => !isMarkerKey(key) && !isDatasetKey(key, dataset.id));
  return [...dataset.corruptKeys, ...foreignKeys];
}

export function serializeChanges(dataset: Dataset, changes: Changes): Record<string, string> {
  const entries: Record<string, string> = {};
  changes.forEach((value, partition) => {
    const generation = dataset.generations.get(partition) ?? 0;
    const key = formatPartitionKey({ datasetId: dataset.id, generation, partition });
    entries[key] = value === undefined ? TOMBSTONE : JSON.stringify(value);
  });
  return entries;
}

/** Returns the entry that makes the next launch open `datasetId`. */
export async function createActivationEntry({ storage, clock }: Services, datasetId: string) {
  const keys = await storage.getAllKeys().catch(() => []);
  return createMarkerEntry(datasetId, keys, clock.getNow().getTime());
}

/** Writes `changes` and `extraEntries` in one transaction. */
export async function writeChanges(
  services: Services,
  dataset: Dataset,
  changes: Changes,
  extraEntries: Record<string, string> = {},
): Promise<Dataset> {
  const entries = serializeChanges(dataset, changes);
  const marker = dataset.isStored ? {} : await createActivationEntry(services, dataset.id);
  await services.storage.setMany({ ...extraEntries, ...entries, ...marker });

  const deletedKeys = Object.keys(entries).filter(key => entries[key] === TOMBSTONE);
  if (deletedKeys.length > 0) {
    // A tombstone that remains reads as a deleted partition, so this failure loses nothing.
    await removeKeys(services.storage, deletedKeys).catch(() => {});
  }
  return { ...dataset, isStored: true };
}
