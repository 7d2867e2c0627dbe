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

export const browserServices: Services = {
  clipboard: {
    setString: text => navigator.clipboard.writeText(text),
    getString: () => navigator.clipboard.readText(),
  },
  clock: { getNow: () => new Date() },
  fileExporter: browserFileExporter,
  filePicker: browserFilePicker,
  haptics: { play: feedback => console.debug('Haptics.play', feedback) },
  notifier: browserNotifier,
  storage: browserStorage,
  DateTimeInput: BrowserDateTimeInput,
};
