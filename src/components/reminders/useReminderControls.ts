import { useCallback, useEffect, useState } from 'react';
import type { ReminderKind } from '../../domain/reminders/types';
import { useAppResume } from '../../hooks/useAppResume';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { reminderChanged, selectReminders } from '../../store/reminders/remindersSlice';
import { enableReminder } from '../../store/reminders/thunks';
import { useShowToast } from '../Toast';

/** Returns the stored reminders, the system's notification permission and the handlers. */
export function useReminderControls() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { notifier } = useServices();
  const reminders = useAppSelector(selectReminders);
  // Starts as true so that neither the switches nor the hint flicker before the first check.
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  const showFailure = useCallback(
    () => showToast({ message: 'Could not reach your notification settings.' }),
    [showToast],
  );
  const checkPermission = useCallback(() => {
    notifier.hasPermission().then(setHasPermission, showFailure);
  }, [notifier, showFailure]);
  useEffect(checkPermission, [checkPermission]);
  useAppResume(checkPermission);

  function setEnabled(kind: ReminderKind, isEnabled: boolean) {
    if (!isEnabled) {
      dispatch(reminderChanged({ kind, enabled: false }));
      return;
    }
    dispatch(enableReminder(kind)).then(isAllowed => {
      setHasPermission(isAllowed);
      setWasRefused(!isAllowed);
    }, showFailure);
  }

  return {
    reminders,
    hasPermission,
    isHintVisible: !hasPermission && (wasRefused || reminders.some(({ enabled }) => enabled)),
    setEnabled,
    setTime: (kind: ReminderKind, time: string) => dispatch(reminderChanged({ kind, time })),
    openSettings: () => notifier.openSettings().catch(showFailure),
  };
}
