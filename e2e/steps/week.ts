import type { Locator, Page } from '@playwright/test';
import { expect, openTab, resumeApp } from '../fixtures';

function getCaloriesBar(page: Page) {
  return page.getByRole('progressbar', { name: 'Calories' });
}

export function getCheckbox(scope: Page | Locator, name: string) {
  return scope.getByRole('checkbox', { name });
}

/** `date` is as in `Monday, 11 January`. */
export function getDayColumn(page: Page, date: string) {
  return page.getByRole('group', { name: date });
}

export async function selectDay(page: Page, date: string) {
  await getDayColumn(page, date).waitFor();
  const dayTab = page.getByRole('tab', { name: date });
  await dayTab.click();
  await expect(dayTab).toHaveAttribute('aria-selected', 'true');
}

export async function expectEatenKcal(page: Page, kcal: number) {
  await expect(getCaloriesBar(page)).toHaveAttribute('aria-valuenow', String(kcal));
}

export async function openPlanSection(page: Page, name: 'Week' | 'Shopping' | 'Prep') {
  await openTab(page, 'Plan');
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the part of a meal's row that opens its recipe. */
export function getMealButton(page: Page, name: string) {
  return page.getByRole('button').filter({ hasText: name }).first();
}

export async function longPressMeal(page: Page, name: string) {
  await getMealButton(page, name).click({ delay: 900 });
}

export async function chooseSwapCandidate(page: Page, name: string) {
  await page.getByLabel('Search for a swap').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

/** Moves the clock without firing a timer, as while the app is suspended, then resumes the app. */
export async function resumeAppAt(page: Page, now: string) {
  await page.clock.setSystemTime(now);
  await resumeApp(page);
}
