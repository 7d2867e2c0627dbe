import type { RootState } from '../store/rootReducer';
import { createDataset, serializeChanges } from './dataset';
import { findChanges } from './findChanges';
import { createMarkerEntry } from './keys';

const DATASET_ID = 'initial';

/** Returns the entries from which `openAppStore` loads `state`: none before onboarding. */
export function serializeState(state: RootState): Record<string, string> {
  if (!state.profile) {
    return {};
  }
  return {
    ...serializeChanges(createDataset(DATASET_ID), findChanges(null, state)),
    ...createMarkerEntry(DATASET_ID, [], 0),
  };
}
