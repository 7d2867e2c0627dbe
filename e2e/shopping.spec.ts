import type { Page } from '@playwright/test';
import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import { getCheckbox, openPlanSection } from './steps/week';
import { readClipboard } from './steps/wizard';

async function addFoil(page: Page) {
  await pressButton(page, 'Add item');
  await page.getByLabel('Name').fill('Foil');
  await page.getByLabel('Price').fill('1,52');
  await pressButton(page, 'Add to list');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { state: 'week-round-figures' });
  await openPlanSection(page, 'Shopping');
});

test('checked items add up to the checked total', async ({ page }) => {
  await getCheckbox(page, 'Bananas').click();
  await getCheckbox(page, 'Whole milk').click();
  await expect(page.getByText('$9.49')).toBeVisible();
  await expect(page.getByText('of $24.48')).toBeVisible();
});

test('a checked row stays where it is', async ({ page }) => {
  const row = getCheckbox(page, 'Bananas');
  const box = await row.boundingBox();
  await row.click();
  await expect(row).toBeChecked();
  expect(await row.boundingBox()).toEqual(box);
});

test('the list stays open through a visit to another tab', async ({ page }) => {
  await openTab(page, 'Today');
  await openTab(page, 'Plan');
  await expect(getCheckbox(page, 'Bananas')).toBeVisible();
});

test('a manual item counts towards the total and survives a relaunch', async ({ page }) => {
  await addFoil(page);
  await relaunchApp(page);
  await openPlanSection(page, 'Shopping');
  await expect(page.getByText('of $26.00')).toBeVisible();
});

test('a manual item can be edited', async ({ page }) => {
  await addFoil(page);
  await pressButton(page, 'Edit Foil');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Unit').fill('rolls');
  await pressButton(page, 'Save');
  await expect(getCheckbox(page, 'Foil')).toContainText('2 rolls');
});

test('removing a manual item can be undone', async ({ page }) => {
  await addFoil(page);
  await pressButton(page, 'Edit Foil');
  await pressButton(page, 'Remove');
  await expect(getCheckbox(page, 'Foil')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getCheckbox(page, 'Foil')).toContainText('$1.52');
});

test('a bad number shows a message and keeps what was typed', async ({ page }) => {
  await pressButton(page, 'Add item');
  await page.getByLabel('Name').fill('Foil');
  await page.getByLabel('Price').fill('6,5,5');
  await pressButton(page, 'Add to list');
  await expect(page.getByRole('alert')).toContainText('one decimal point or comma');
  await expect(page.getByLabel('Name')).toHaveValue('Foil');
});

test('closing the form asks before discarding what was typed', async ({ page }) => {
  await pressButton(page, 'Add item');
  await page.getByLabel('Name').fill('Foil');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('Foil');
});

test('Copy list puts the list on the clipboard as text', async ({ page }) => {
  await pressButton(page, 'Copy list');
  await expect(page.getByText('Shopping list copied')).toBeVisible();
  expect(await readClipboard(page)).toContain('Produce\n[ ] Bananas · 7 each · $2.39');
});

test('a failed copy is reported', async ({ page }) => {
  await page.evaluate(() => {
    window.previewServices.clipboard.setString = () => Promise.reject(new Error('denied'));
  });
  await pressButton(page, 'Copy list');
  await expect(page.getByText('Could not copy')).toBeVisible();
});
