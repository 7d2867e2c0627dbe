import { nanoid } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/types';
import { readKeys } from './batches';
import { listUnreadKeys, type Dataset } from './dataset';

/** Returns every stored entry that is not part of the state loaded from `dataset`. */
export async function readUnreadEntries(
  storage: KeyValueStorage,
  dataset: Dataset,
): Promise<Record<string, string>> {
  const keys = listUnreadKeys(await storage.getAllKeys(), dataset);
  const values = await readKeys(storage, keys);
  return Object.fromEntries(keys.map(key => [key, values[key] ?? '']));
}

/**
 * Returns a backup's unread `entries` under new dataset ids, so that writing them overwrites
 * nothing. Returns no entries if storage already holds all of them as unread data.
 */
export async function prepareUnreadEntries(
  storage: KeyValueStorage,
  dataset: Dataset,
  entries: Record<string, string>,
): Promise<Record<string, string>> {
  const storedEntries = await readUnreadEntries(storage, dataset).catch(() => null);
  if (Object.keys(entries).every(key => storedEntries?.[key] === entries[key])) {
    return {};
  }
  const idPrefix = nanoid();
  return Object.fromEntries(Object.entries(entries).map(([key, text]) => [idPrefix + key, text]));
}
