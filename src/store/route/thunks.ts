import { nanoid } from '@reduxjs/toolkit';
import type { RoutePreview } from '../../domain/profile/previewFirstRoute';
import type { Profile } from '../../domain/profile/types';
import {
  applyProfileEdit,
  createRoute,
  skipCurrentCut,
  startDueCut,
} from '../../domain/route/editRoute';
import type { RouteContext, RouteState } from '../../domain/route/types';
import { calculateRouteTargets } from '../../domain/targets/recordTargets';
import { insertWeighIn } from '../../domain/weight/weighIns';
import type { AppThunk } from '../createAppStore';
import { profileSaved, selectProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import { selectToday } from '../today/todaySlice';
import { selectAdherence } from '../weekPlans/selectors';
import { selectWeighIns } from '../weighIns/selectors';
import { weighInsUpdated } from '../weighIns/weighInsSlice';
import { routeUpdated } from './routeSlice';
import { selectRoute } from './selectors';

function getRouteContext(state: RootState): RouteContext {
  return {
    profile: selectProfile(state),
    weighIns: selectWeighIns(state),
    today: selectToday(state),
    adherence: selectAdherence(state),
  };
}

/** Stores the result of `rule`, and dispatches nothing if `rule` returns its argument. */
export function applyRouteRule(
  rule: (route: RouteState, context: RouteContext) => RouteState,
): AppThunk {
  return (dispatch, getState) => {
    const route = selectRoute(getState());
    const updatedRoute = rule(route, getRouteContext(getState()));
    if (updatedRoute !== route) {
      dispatch(routeUpdated(updatedRoute));
    }
  };
}

/** Stores `profile`, records `weightKg` as the first weigh-in and plans the first route. */
export function completeOnboarding(profile: Profile, weightKg: number): AppThunk {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const weighIns = insertWeighIn({}, { id: nanoid(), date: today, weightKg });
    dispatch(weighInsUpdated(weighIns));
    dispatch(routeUpdated(createRoute({ profile, weighIns, today, adherence: null })));
    // Last, because subscribers read the route as soon as a profile exists.
    dispatch(profileSaved(profile));
  };
}

export function updateProfile(profile: Profile): AppThunk {
  return (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    dispatch(profileSaved(profile));
    dispatch(applyRouteRule((route, context) => applyProfileEdit(route, context, previousProfile)));
  };
}

/** Returns what `updateProfile(profile)` would produce. `phases` includes the done phases. */
export function previewProfileUpdate(state: RootState, profile: Profile): RoutePreview {
  const context = getRouteContext(state);
  const route = applyProfileEdit(selectRoute(state), { ...context, profile }, context.profile);
  return { targets: calculateRouteTargets(route, profile), phases: route.phases };
}

export function startCut(weekCount: number): AppThunk {
  return applyRouteRule((route, context) => startDueCut(route, context, weekCount));
}

export function skipCut(): AppThunk {
  return applyRouteRule(skipCurrentCut);
}
