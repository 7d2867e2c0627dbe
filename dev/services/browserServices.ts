import { addDays } from 'date-fns/addDays';
import { countDaysBetween, toLocalDate } from '../../src/domain/common/dates';
import type { Notifier, Services } from '../../src/services/types';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFileExporter, browserFilePicker } from './browserFiles';
import { browserStorage } from './browserStorage';

/** Logs instead of notifying. `localStorage.notifications = 'denied'` simulates a refusal. */
const browserNotifier: Notifier = {
  requestPermission: () => browserNotifier.hasPermission(),
  hasPermission: async () => localStorage.getItem('notifications') !== 'denied',
  schedule: async (kind, time, weekdays) =>
    console.debug('Notifier.schedule', kind, time, weekdays),
  cancel: async kind => console.debug('Notifier.cancel', kind),
  openSettings: async () => console.debug('Notifier.openSettings'),
};

/** `?date=YYYY-MM-DD` moves the clock by whole days. */
function getNow(): Date {
  const date = new URLSearchParams(location.search).get('date');
  const now = new Date();
  return date ? addDays(now, countDaysBetween(toLocalDate(now), date)) : now;
}

export const browserServices: Services = {
  clipboard: {
    setString: text => navigator.clipboard.writeText(text),
    getString: () => navigator.clipboard.readText(),
  },
  clock: { getNow },
  fileExporter: browserFileExporter,
  filePicker: browserFilePicker,
  haptics: { play: feedback => console.debug('Haptics.play', feedback) },
  notifier: browserNotifier,
  storage: browserStorage,
  DateTimeInput: BrowserDateTimeInput,
};
