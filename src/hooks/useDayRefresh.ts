import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useEffect, useState } from 'react';
import { refreshDay } from '../store/today/refreshDay';
import { useAppResume } from './useAppResume';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Dispatches `refreshDay` at each local midnight and whenever the app resumes. */
export function useDayRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [refreshedAt, setRefreshedAt] = useState(() => clock.getNow());

  const refreshAndReschedule = useCallback(() => {
    dispatch(refreshDay());
    setRefreshedAt(clock.getNow());
  }, [clock, dispatch]);

  useAppResume(refreshAndReschedule);

  useEffect(() => {
    const nextMidnight = startOfDay(addDays(refreshedAt, 1));
    const timer = setTimeout(refreshAndReschedule, nextMidnight.getTime() - refreshedAt.getTime());
    return () => clearTimeout(timer);
  }, [refreshAndReschedule, refreshedAt]);
}
