import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export type ReadFailure = 'unreadable' | 'newerVersion';

interface StorageState {
  hasSaveFailed: boolean;
  /** Why this launch started without the stored data. */
  readFailure: ReadFailure | null;
  /** True while storage holds data that is not in the state. */
  hasUnreadData: boolean;
  /** The number of keys in the open dataset that could not be loaded. */
  corruptKeyCount: number;
  /** `corruptKeyCount` when its notice was last dismissed. The only stored field of this slice. */
  dismissedKeyCount: number;
}

const initialState: StorageState = {
  hasSaveFailed: false,
  readFailure: null,
  hasUnreadData: false,
  corruptKeyCount: 0,
  dismissedKeyCount: 0,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    saveStatusChanged(state, action: PayloadAction<{ hasSaveFailed: boolean }>) {
      state.hasSaveFailed = action.payload.hasSaveFailed;
    },
    unreadDataRuledOut(state) {
      state.readFailure = null;
      state.hasUnreadData = false;
    },
    corruptionNoticeDismissed(state) {
      state.dismissedKeyCount = state.corruptKeyCount;
    },
  },
});

export const { saveStatusChanged, unreadDataRuledOut, corruptionNoticeDismissed } =
  storageSlice.actions;

export const selectStorage = (state: RootState): StorageState => state.storage;
