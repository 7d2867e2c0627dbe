import type { KeyValueStorage } from '../services/types';

/** Each key is one SQL parameter, and older SQLite builds accept 999 in a statement. */
const BATCH_KEY_COUNT = 900;

function splitIntoBatches(keys: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / BATCH_KEY_COUNT) }, (_, batchIndex) =>
    keys.slice(batchIndex * BATCH_KEY_COUNT, (batchIndex + 1) * BATCH_KEY_COUNT),
  );
}

export async function readKeys(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Record<string, string | null>> {
  const batches = await Promise.all(splitIntoBatches(keys).map(batch => storage.getMany(batch)));
  return Object.assign({}, ...batches);
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  await Promise.all(splitIntoBatches(keys).map(batch => storage.removeMany(batch)));
}
