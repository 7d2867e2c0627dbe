import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';

export const getChart = (page: Page) => page.getByRole('img', { name: /^Weight chart/ });
export const getWeightField = (page: Page) => page.getByRole('textbox', { name: 'Weight' });
export const getWeighInRows = (page: Page) => page.getByRole('button', { name: /^\d+\.\d kg/ });

export async function selectRange(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openWeighInSheet(page: Page) {
  await openTab(page, 'Progress');
  await pressButton(page, 'Weigh in');
  await getWeightField(page).waitFor();
}

export async function openWeighInHistory(page: Page) {
  await openTab(page, 'Progress');
  await pressButton(page, 'All weigh-ins');
  await getWeighInRows(page).first().waitFor();
}

/** Fills in the open sheet and presses Save. */
export async function submitWeighIn(page: Page, weightText: string, date?: string) {
  await getWeightField(page).fill(weightText);
  if (date) {
    await page.getByLabel('Date', { exact: true }).fill(date);
  }
  await pressButton(page, 'Save');
}
