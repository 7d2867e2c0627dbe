import type { Store } from '@reduxjs/toolkit';
import type { Services } from '../services/types';
import { dataReplaced, type RootState, type StoredState } from '../store/rootReducer';
import { saveStatusChanged } from '../store/storage/storageSlice';
import { createDataset, writeChanges, type LoadedDataset } from './dataset';
import { findChanges, type Changes } from './findChanges';

export const RETRY_DELAY_MS = 5000;

export interface OpenDataset extends LoadedDataset {
  /** Changes that are in `state` and not yet in storage. */
  unsavedChanges: Changes;
}

/** Mirrors the store in storage. Every storage operation runs on one queue, in order. */
export function createPersistence(services: Services, getStore: () => Store<RootState>) {
  let dataset = createDataset();
  let observedState: StoredState | null = null;
  let unsavedChanges: Changes = new Map();
  let queue: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs `operation` after every queued write, and blocks later writes until it settles. */
  function runExclusively<Result>(operation: (open: OpenDataset) => Promise<Result>) {
    const result = queue.then(() =>
      operation({ dataset, state: getStore().getState(), unsavedChanges }),
    );
    queue = result.catch(() => {});
    return result;
  }

  function setSaveStatus(hasSaveFailed: boolean) {
    clearTimeout(retryTimer);
    if (hasSaveFailed) {
      retryTimer = setTimeout(save, RETRY_DELAY_MS);
    }
    if (getStore().getState().storage.hasSaveFailed !== hasSaveFailed) {
      getStore().dispatch(saveStatusChanged({ hasSaveFailed }));
    }
  }

  function hasUnsavedChanges(): boolean {
    // A dataset without a profile is never stored, so it cannot supersede one that failed to load.
    return unsavedChanges.size > 0 && getStore().getState().profile !== null;
  }

  async function writeUnsavedChanges({ state }: OpenDataset) {
    if (!hasUnsavedChanges()) {
      return;
    }
    const changes = dataset.isStored
      ? unsavedChanges
      : new Map([...unsavedChanges, ...findChanges(null, state)]);
    unsavedChanges = new Map();
    try {
      dataset = await writeChanges(services, dataset, changes);
      setSaveStatus(false);
    } catch {
      unsavedChanges = new Map([...changes, ...unsavedChanges]);
      setSaveStatus(true);
    }
  }

  /** The write starts in a later microtask, so it includes every synchronous dispatch. */
  function save(): Promise<void> {
    return runExclusively(writeUnsavedChanges);
  }

  function recordChanges() {
    const state = getStore().getState();
    const changes = findChanges(observedState, state);
    observedState = state;
    if (changes.size > 0) {
      changes.forEach((value, partition) => unsavedChanges.set(partition, value));
      save();
    }
  }

  /** Makes `loaded` the store's state and the target of later writes. Discards unsaved changes. */
  function openDataset(loaded: LoadedDataset) {
    clearTimeout(retryTimer);
    dataset = loaded.dataset;
    observedState = loaded.state;
    unsavedChanges = new Map();
    getStore().dispatch(dataReplaced(loaded.state));
  }

  function start(loaded: LoadedDataset) {
    openDataset(loaded);
    getStore().subscribe(recordChanges);
  }

  return { start, save, hasUnsavedChanges, runExclusively, openDataset };
}

export type Persistence = ReturnType<typeof createPersistence>;
