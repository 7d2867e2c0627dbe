import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import {
  getReminderSwitch,
  openEditProfile,
  openSettings,
  setNotificationPermission,
} from '../steps/settings';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

async function openLicences(page: Page) {
  await openSettings(page);
  await pressButton(page, 'Licences and credits');
}

const ONBOARDED_SCENES: Scene[] = [
  { name: 'settings', arrange: openSettings },
  {
    name: 'settings-reminders-refused',
    async arrange(page) {
      await setNotificationPermission(page, 'denied');
      await openSettings(page);
      await getReminderSwitch(page, 'Meals').click();
      await page.getByText('Notifications are off').waitFor();
      await scrollToHeading(page, 'Reminders');
    },
  },
  {
    name: 'settings-about',
    async arrange(page) {
      await openSettings(page);
      await scrollToHeading(page, 'About');
    },
  },
  { name: 'settings-edit', arrange: openEditProfile },
  {
    name: 'settings-edit-errors',
    async arrange(page) {
      await openEditProfile(page);
      await fillField(page, 'Store', '');
      await page.getByRole('checkbox', { name: 'Sun' }).click();
      await scrollToHeading(page, 'Training');
    },
  },
  {
    name: 'settings-edit-review',
    async arrange(page) {
      await openEditProfile(page);
      await fillField(page, 'Goal weight', '80');
      await fillField(page, 'Age', '31');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'settings-edit-discard',
    async arrange(page) {
      await openEditProfile(page);
      await fillField(page, 'Goal weight', '80');
      await pressButton(page, 'Back');
    },
  },
  { name: 'settings-licences', arrange: openLicences },
  {
    name: 'settings-licence-notice',
    async arrange(page) {
      await openLicences(page);
      await pressButton(page, /^Literata/);
    },
  },
];

export const scenes: Scene[] = [
  ...ONBOARDED_SCENES.map(scene => ({ ...scene, state: 'onboarded' })),
  { name: 'settings-reminders-on', state: 'reminders-on', arrange: openSettings },
];
