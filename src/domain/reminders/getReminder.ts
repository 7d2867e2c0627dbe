import type { Reminder, ReminderKind } from './types';

const DEFAULT_TIMES: Record<ReminderKind, string> = {
  meal: '12:30',
  weighIn: '07:30',
  workout: '17:30',
};

/** Returns a disabled reminder at the default time if `reminders` has none of `kind`. */
export function getReminder(reminders: readonly Reminder[], kind: ReminderKind): Reminder {
  const stored = reminders.find(reminder => reminder.kind === kind);
  return stored ?? { id: kind, kind, time: DEFAULT_TIMES[kind], enabled: false };
}
