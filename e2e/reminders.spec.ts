import type { Page } from '@playwright/test';
import { expect, openApp, pressButton, relaunchApp, resumeApp, test } from './fixtures';
import { getReminderSwitch, openSettings, setNotificationPermission } from './steps/settings';

/** Returns the log lines of the stand-in notifier, updated as they arrive. */
function recordNotifierCalls(page: Page): string[] {
  const calls: string[] = [];
  page.on('console', message => {
    if (message.text().startsWith('Notifier.')) {
      calls.push(message.text());
    }
  });
  return calls;
}

async function enableMealReminder(page: Page) {
  await getReminderSwitch(page, 'Meals').click();
  await expect(getReminderSwitch(page, 'Meals')).toBeChecked();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { state: 'onboarded' });
  await openSettings(page);
});

test('a reminder is scheduled again at its chosen time after a relaunch', async ({ page }) => {
  await enableMealReminder(page);
  await page.getByLabel('Meals reminder time').fill('15:45');
  await page.evaluate(() => window.previewServices.storage.getAllKeys());
  const calls = recordNotifierCalls(page);

  await relaunchApp(page);

  await expect.poll(() => calls).toContain('Notifier.schedule meal 15:45 undefined');
});

test('switching a reminder off cancels it', async ({ page }) => {
  await enableMealReminder(page);
  const calls = recordNotifierCalls(page);

  await getReminderSwitch(page, 'Meals').click();

  await expect.poll(() => calls).toContain('Notifier.cancel meal');
});

test('the workout reminder follows a change of training days', async ({ page }) => {
  await getReminderSwitch(page, 'Workout').click();
  const calls = recordNotifierCalls(page);

  await pressButton(page, 'Edit profile');
  await page.getByRole('tab', { name: '3 days' }).click();
  await pressButton(page, 'Save');

  await expect.poll(() => calls).toContain('Notifier.schedule workout 17:30 [1, 3, 5]');
});

test('a refusal leaves the reminder off, with a hint that opens the settings', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  const calls = recordNotifierCalls(page);

  await getReminderSwitch(page, 'Meals').click();
  await pressButton(page, 'Open settings');

  await expect(getReminderSwitch(page, 'Meals')).not.toBeChecked();
  await expect.poll(() => calls).toEqual(['Notifier.openSettings']);
});

test('a revoked permission shows the reminder as off until it is granted again', async ({
  page,
}) => {
  await enableMealReminder(page);

  await setNotificationPermission(page, 'denied');
  await resumeApp(page);
  await expect(getReminderSwitch(page, 'Meals')).not.toBeChecked();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await setNotificationPermission(page, 'granted');
  await resumeApp(page);
  await expect(getReminderSwitch(page, 'Meals')).toBeChecked();
});
