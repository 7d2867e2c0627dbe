import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { mealsSlice } from './meals/mealsSlice';
import { profileSlice } from './profile/profileSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { routeSlice } from './route/routeSlice';
import { storageSlice } from './storage/storageSlice';
import { todaySlice } from './today/todaySlice';
import { trainingHistorySlice } from './training/trainingHistorySlice';
import { trainingSlice } from './training/trainingSlice';
import { weekPlansSlice } from './weekPlans/weekPlansSlice';
import { weighInsSlice } from './weighIns/weighInsSlice';
import { wizardSlice } from './wizard/wizardSlice';

const combinedReducer = combineSlices(
  mealsSlice,
  profileSlice,
  remindersSlice,
  routeSlice,
  storageSlice,
  todaySlice,
  trainingHistorySlice,
  trainingSlice,
  weekPlansSlice,
  weighInsSlice,
  wizardSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices that a launch, a restore or an erase replaces. */
export type StoredState = Omit<RootState, 'today'>;

/** The slices that a backup holds. */
export type UserData = Omit<StoredState, 'storage'>;

export const dataReplaced = createAction<StoredState>('dataReplaced');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return state && dataReplaced.match(action)
    ? { ...action.payload, today: state.today }
    : combinedReducer(state, action);
}

export function createEmptyState(): StoredState {
  return combinedReducer(undefined, { type: 'emptyStateCreated' });
}
