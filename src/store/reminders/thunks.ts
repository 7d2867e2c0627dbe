import { getReminder } from '../../domain/reminders/getReminder';
import { REMINDER_KINDS, type ReminderKind } from '../../domain/reminders/types';
import type { AppThunk } from '../createAppStore';
import { reminderChanged } from './remindersSlice';

/** Resolves to false, leaving the reminder unchanged, if notification permission is refused. */
export function enableReminder(kind: ReminderKind): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifier }) => {
    // The system prompts once. Later requests resolve to the stored answer.
    const isAllowed = await notifier.requestPermission();
    if (isAllowed) {
      dispatch(reminderChanged({ kind, enabled: true }));
    }
    return isAllowed;
  };
}

/** For reminders that a backup enabled, on a phone that may never have shown the prompt. */
export function activateRestoredReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    if (getState().reminders.some(reminder => reminder.enabled)) {
      await notifier.requestPermission();
      await dispatch(syncReminders());
    }
  };
}

/** Makes the system's schedules equal to the stored reminders. Idempotent; never prompts. */
export function syncReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifier }) => {
    const isAllowed = await notifier.hasPermission();
    // The state is read after the await, so a slow call cannot schedule from a stale state.
    const { reminders, profile } = getState();
    await Promise.all(
      REMINDER_KINDS.map(kind => {
        const { enabled, time } = getReminder(reminders, kind);
        if (!enabled || !isAllowed || !profile) {
          return notifier.cancel(kind);
        }
        const weekdays = kind === 'workout' ? profile.trainingWeekdays : undefined;
        return notifier.schedule(kind, time, weekdays);
      }),
    );
  };
}
