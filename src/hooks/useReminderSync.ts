import { useCallback, useEffect } from 'react';
import { useShowToast } from '../components/Toast';
import { selectReminders } from '../store/reminders/remindersSlice';
import { syncReminders } from '../store/reminders/thunks';
import { useAppResume } from './useAppResume';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Reconciles the schedules at launch, on resume, and when reminders or training weekdays change. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reminders = useAppSelector(selectReminders);
  const trainingWeekdays = useAppSelector(state => state.profile?.trainingWeekdays);

  const syncSchedules = useCallback(() => {
    dispatch(syncReminders()).catch(() =>
      showToast({ message: 'Could not update your reminders.' }),
    );
  }, [dispatch, showToast]);

  useEffect(syncSchedules, [syncSchedules, reminders, trainingWeekdays]);
  useAppResume(syncSchedules);
}
