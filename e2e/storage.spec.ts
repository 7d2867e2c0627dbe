import type { Page } from '@playwright/test';
import { expect, getTabBar, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  rejectExports,
  rejectWrites,
  exportBackup,
  listStoredKeys,
  openDataSection,
  pickBackupFile,
  relaunchWithFailedRead,
  onboardAfterFailedRead,
  relaunchWithValue,
  typeEraseConfirmation,
} from './steps/storage';

const getFirstUntickedMeal = (page: Page) => page.getByRole('checkbox', { checked: false }).first();

async function exportData(page: Page) {
  return JSON.parse(await exportBackup(page)).data;
}

test.beforeEach(({ page }) => openApp(page, { state: 'one-week' }));

test('acceptance 12: erasing everything returns to onboarding with no records', async ({
  page,
}) => {
  await openDataSection(page);
  await typeEraseConfirmation(page, 'erase ');
  await pressButton(page, 'Erase');
  await expect(page.getByRole('button', { name: 'Restore a backup', exact: true })).toBeVisible();
  await relaunchApp(page);
  await expect(getTabBar(page)).toBeHidden();
  expect(await listStoredKeys(page)).toEqual([]);
});

test('Erase is disabled until the whole word is typed', async ({ page }) => {
  await openDataSection(page);
  await typeEraseConfirmation(page, 'ERAS');
  await expect(page.getByRole('button', { name: 'Erase', exact: true })).toBeDisabled();
});

test('a backup restored on the welcome screen reproduces the exported data', async ({ page }) => {
  await openDataSection(page);
  const backupText = await exportBackup(page);
  await typeEraseConfirmation(page, 'ERASE');
  await pressButton(page, 'Erase');
  await expect(page.getByText('Everything has been erased')).toBeVisible();
  await pickBackupFile(page, backupText);
  await pressButton(page, 'Restore');
  await expect(getTabBar(page)).toBeVisible();
  await relaunchApp(page);
  await openDataSection(page);
  expect(await exportData(page)).toEqual(JSON.parse(backupText).data);
});

test.describe('a picked backup', () => {
  test.beforeEach(async ({ page }) => {
    await openDataSection(page);
    const backup = JSON.parse(await exportBackup(page));
    await pickBackupFile(
      page,
      JSON.stringify({ ...backup, data: { ...backup.data, weekPlans: [] } }),
    );
  });

  test('is summarised before it is restored', async ({ page }) => {
    await expect(page.getByRole('dialog')).toContainText('5weigh-ins');
  });

  test('leaves the data unchanged on Cancel', async ({ page }) => {
    await pressButton(page, 'Cancel');
    expect((await exportData(page)).weekPlans).toHaveLength(1);
  });

  test('replaces the data on Restore', async ({ page }) => {
    await pressButton(page, 'Restore');
    await expect(page.getByText('Backup restored')).toBeVisible();
    expect((await exportData(page)).weekPlans).toEqual([]);
  });
});

test('a truncated backup is refused with its cause', async ({ page }) => {
  await openDataSection(page);
  await pickBackupFile(page, (await exportBackup(page)).slice(0, 5000));
  await expect(page.getByRole('alert')).toContainText('This backup is cut short');
});

test('a failed export shows an error', async ({ page }) => {
  await openDataSection(page);
  await rejectExports(page);
  await pressButton(page, /^Export all data/);
  await expect(page.getByRole('alert')).toContainText('Could not export');
});

test('a tick that could not be saved is saved once writes succeed again', async ({ page }) => {
  const restoreWrites = await rejectWrites(page);
  await getFirstUntickedMeal(page).click();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await restoreWrites();
  await expect(page.getByRole('alert')).toBeHidden();
  await relaunchApp(page);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('a failed read leads to onboarding, and Try again opens the data', async ({ page }) => {
  await relaunchWithFailedRead(page);
  await expect(page.getByText('Could not read your data')).toBeVisible();
  await expect(getTabBar(page)).toBeHidden();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('with corrupt weigh-ins every tab opens, with a notice', async ({ page }) => {
  await relaunchWithValue(page, 'weighIns/2027', '[{"id":7}]');
  for (const tab of ['Plan', 'Meals', 'Train', 'Progress', 'Today'] as const) {
    await openTab(page, tab);
  }
  await expect(page.getByText('Some data could not be read')).toBeVisible();
});

test('after onboarding again, Settings switches to the old data once confirmed', async ({
  page,
}) => {
  await onboardAfterFailedRead(page);
  await openDataSection(page);
  expect((await exportData(page)).weekPlans).toHaveLength(0);
  await pressButton(page, 'Try again');
  await pressButton(page, 'Switch');
  await expect(page.getByText('Your data is back')).toBeVisible();
  expect((await exportData(page)).weekPlans).toHaveLength(1);
});
