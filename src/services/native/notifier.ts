import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Weekday } from '../../domain/common/dates';
import { getNextOccurrence } from '../../domain/reminders/getNextOccurrence';
import { REMINDER_TEXTS } from '../../domain/reminders/reminderTexts';
import type { ReminderKind } from '../../domain/reminders/types';
import type { Notifier } from '../types';

/** The library rejects a timestamp that has passed by the time that it validates the trigger. */
const MINIMUM_LEAD_MILLISECONDS = 2000;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, since each is several native calls that must not interleave. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function cancelTriggers(kind: ReminderKind): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const ids = scheduledIds.filter(id => id.startsWith(`${kind}-`));
  if (ids.length > 0) {
    await notifee.cancelTriggerNotifications(ids);
  }
}

/** Repeats weekly on `weekday`, or daily if `weekday` is undefined. */
async function createTrigger(kind: ReminderKind, time: string, weekday?: Weekday): Promise<void> {
  const { title, body } = REMINDER_TEXTS[kind];
  const earliestInstant = new Date(Date.now() + MINIMUM_LEAD_MILLISECONDS);
  await notifee.createTriggerNotification(
    {
      id: `${kind}-${weekday ?? 'daily'}`,
      title,
      body,
      android: { channelId: kind, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(earliestInstant, time, weekday).getTime(),
      repeatFrequency: weekday === undefined ? RepeatFrequency.DAILY : RepeatFrequency.WEEKLY,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceTriggers(kind: ReminderKind, time: string, weekdays?: Weekday[]) {
  await cancelTriggers(kind);
  await notifee.createChannel({
    id: kind,
    name: REMINDER_TEXTS[kind].label,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  for (const weekday of weekdays ?? [undefined]) {
    await createTrigger(kind, time, weekday);
  }
}

export const notifier: Notifier = {
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  schedule: (kind, time, weekdays) => enqueueOperation(() => replaceTriggers(kind, time, weekdays)),
  cancel: kind => enqueueOperation(() => cancelTriggers(kind)),
  // openNotificationSettings is a no-op on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
};
