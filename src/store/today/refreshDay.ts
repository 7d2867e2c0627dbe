import { toLocalDate } from '../../domain/common/dates';
import { reviewForDate } from '../../domain/route/reviewRoute';
import type { AppThunk } from '../createAppStore';
import { selectIsOnboarded } from '../profile/profileSlice';
import { applyRouteRule } from '../route/thunks';
import { dayChanged } from './todaySlice';

/** Applies the date-driven rules. Runs at launch, at midnight, on resume and after a restore. */
export function refreshDay(): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(dayChanged(toLocalDate(clock.getNow())));
    if (selectIsOnboarded(getState())) {
      dispatch(applyRouteRule(reviewForDate));
    }
  };
}
