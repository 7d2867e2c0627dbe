import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../domain/profile/types';
import type { RootState } from '../rootReducer';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    profileSaved: (_, action: PayloadAction<Profile>) => action.payload,
  },
});

export const { profileSaved } = profileSlice.actions;

export const selectIsOnboarded = (state: RootState): boolean => state.profile !== null;

/** For code that runs after onboarding. */
export function selectProfile(state: RootState): Profile {
  if (!state.profile) {
    throw new Error('selectProfile requires state.profile, which is null before onboarding');
  }
  return state.profile;
}
