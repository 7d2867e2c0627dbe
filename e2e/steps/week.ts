import type { Page } from '@playwright/test';
import { openTab } from '../fixtures';

export function getCaloriesBar(page: Page) {
  return page.getByRole('progressbar', { name: 'Calories' });
}

/** `date` is as in `Monday, 11 January`. */
export function getDayColumn(page: Page, date: string) {
  return page.getByRole('group', { name: date });
}

export async function openPlanSection(page: Page, name: 'Week' | 'Shopping' | 'Prep') {
  await openTab(page, 'Plan');
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the part of a meal's row that opens its recipe. */
export function getMealButton(page: Page, name: string) {
  return page.getByRole('button').filter({ hasText: name }).first();
}

export async function chooseSwapCandidate(page: Page, name: string) {
  await page.getByLabel('Search for a swap').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

/** Moves the clock without firing a timer, as while the app is suspended, then resumes the app. */
export async function resumeAppAt(page: Page, now: string) {
  await page.clock.setSystemTime(now);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
