import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshDay } from '../store/today/refreshDay';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Dispatches `refreshDay` at each local midnight and whenever the app resumes. */
export function useDayRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleMidnightRefresh() {
      const now = clock.getNow();
      timer = setTimeout(refreshAndReschedule, +startOfDay(addDays(now, 1)) - +now);
    }

    function refreshAndReschedule() {
      clearTimeout(timer);
      dispatch(refreshDay());
      scheduleMidnightRefresh();
    }

    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshAndReschedule();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
