import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';

export async function openSettings(page: Page) {
  await openTab(page, 'Progress');
  await pressButton(page, 'Settings');
}

export async function openEditProfile(page: Page) {
  await openSettings(page);
  await pressButton(page, 'Edit profile');
}

export function getReminderSwitch(page: Page, label: 'Meals' | 'Weigh-in' | 'Workout') {
  return page.getByRole('switch', { name: `${label} reminder` });
}

export function setNotificationPermission(page: Page, permission: 'granted' | 'denied') {
  return page.evaluate(value => localStorage.setItem('notifications', value), permission);
}
