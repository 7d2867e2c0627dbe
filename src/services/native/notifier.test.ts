import { Linking, Platform } from 'react-native';
import notifee, { AuthorizationStatus, RepeatFrequency } from 'react-native-notify-kit';
import { notifier } from './notifier';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const triggersById = new Map();

function getTriggerDates() {
  return [...triggersById.values()].map(trigger => new Date(trigger.timestamp));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00') });
  triggersById.clear();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, trigger) => {
    triggersById.set(id, trigger);
  });
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggersById.keys()]);
  notifee.cancelTriggerNotifications.mockImplementation(async ids => {
    ids.forEach(id => triggersById.delete(id));
  });
});

test('schedule without weekdays creates one daily trigger at the next occurrence', async () => {
  await notifier.schedule('weighIn', '07:30');

  expect(getTriggerDates()).toEqual([new Date('2027-01-12T07:30')]);
  expect(triggersById.get('weighIn-daily').repeatFrequency).toBe(RepeatFrequency.DAILY);
});

test('schedule with weekdays creates a weekly trigger for each', async () => {
  await notifier.schedule('workout', '17:30', [1, 3]);

  expect(getTriggerDates()).toEqual([new Date('2027-01-11T17:30'), new Date('2027-01-13T17:30')]);
  expect(triggersById.get('workout-3').repeatFrequency).toBe(RepeatFrequency.WEEKLY);
});

test('schedule skips an occurrence that could pass before the library validates it', async () => {
  jest.setSystemTime(new Date('2027-01-11T12:29:59.900'));

  await notifier.schedule('meal', '12:30');

  expect(getTriggerDates()).toEqual([new Date('2027-01-12T12:30')]);
});

test('the last of two overlapping schedule calls replaces the first', async () => {
  await Promise.all([
    notifier.schedule('workout', '17:30', [1, 3, 5]),
    notifier.schedule('workout', '17:30', [2]),
  ]);

  expect([...triggersById.keys()]).toEqual(['workout-2']);
});

test('cancel removes the triggers of its kind only', async () => {
  await notifier.schedule('meal', '12:30');
  await notifier.schedule('workout', '17:30', [1, 3]);

  await notifier.cancel('workout');

  expect([...triggersById.keys()]).toEqual(['meal-daily']);
});

test('a rejected schedule does not block the next operation', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('database is locked'));
  await expect(notifier.schedule('meal', '12:30')).rejects.toThrow('database is locked');

  await notifier.schedule('meal', '12:30');

  expect(triggersById.size).toBe(1);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('authorization status %s resolves to %s', async (statusName, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);

  expect(await notifier.requestPermission()).toBe(expected);
  expect(await notifier.hasPermission()).toBe(expected);
});

test.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])('openSettings opens the system settings on %s', async (platform, expectedFunction) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await notifier.openSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
