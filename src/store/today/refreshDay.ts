import { toLocalDate } from '../../domain/common/dates';
import type { AppThunk } from '../createAppStore';
import { dayChanged } from './todaySlice';

/** Applies the date-driven rules. Runs at launch, at midnight, on resume and after a restore. */
export function refreshDay(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(dayChanged(toLocalDate(clock.getNow())));
  };
}
