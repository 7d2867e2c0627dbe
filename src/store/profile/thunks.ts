import { nanoid } from '@reduxjs/toolkit';
import { haveSameMacros } from '../../domain/common/macros';
import type { RoutePreview } from '../../domain/profile/previewFirstRoute';
import type { ProfileAnswers } from '../../domain/profile/profileForm';
import type { Profile } from '../../domain/profile/types';
import type { AppThunk } from '../createAppStore';
import { completeOnboarding, previewProfileUpdate } from '../route/thunks';
import { selectProfile } from './profileSlice';

export function createProfile({ profile, weightKg }: ProfileAnswers): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const createdAt = clock.getNow().toISOString();
    dispatch(completeOnboarding({ ...profile, id: nanoid(), createdAt }, weightKg));
  };
}

/** Returns the result of saving `profile`, or null if the targets and phases would not change. */
export function previewRouteChange(profile: Profile): AppThunk<RoutePreview | null> {
  return (_dispatch, getState) => {
    const state = getState();
    const current = previewProfileUpdate(state, selectProfile(state));
    const preview = previewProfileUpdate(state, profile);
    const isUnchanged =
      preview.phases === current.phases && haveSameMacros(preview.targets, current.targets);
    return isUnchanged ? null : preview;
  };
}
