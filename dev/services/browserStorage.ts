import { clear, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/types';

/** IndexedDB, because years of data exceed the localStorage quota. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: removedKeys => delMany(removedKeys),
  clear: () => clear(),
};
