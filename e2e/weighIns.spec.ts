import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  getChart,
  getWeighInRows,
  getWeightField,
  openWeighInHistory,
  openWeighInSheet,
  selectRange,
  submitWeighIn,
} from './steps/progress';

test.describe('the weigh-in sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { state: 'onboarded' });
    await openWeighInSheet(page);
  });

  test('is prefilled with the last weight', async ({ page }) => {
    await expect(getWeightField(page)).toHaveValue('65.0');
  });

  test('steps the weight by 0.1 kg', async ({ page }) => {
    await pressButton(page, '0.1 kg more');
    await expect(getWeightField(page)).toHaveValue('65.1');
  });

  test('says that it replaces the weigh-in of the same date', async ({ page }) => {
    await expect(page.getByText('Replaces the 65.0 kg saved for this day.')).toBeVisible();
  });

  test('saves a backdated weight with a decimal comma, across a relaunch', async ({ page }) => {
    await submitWeighIn(page, '64,4', '2027-01-09');
    await relaunchApp(page);
    await openWeighInHistory(page);
    await expect(getWeighInRows(page)).toHaveText([/^65\.0 kgMon 11 Jan/, /^64\.4 kgSat 9 Jan/]);
  });

  test('refuses a malformed number and keeps it', async ({ page }) => {
    await submitWeighIn(page, '6,5,5');
    await expect(page.getByRole('alert')).toContainText('at most one decimal point or comma');
    await expect(getWeightField(page)).toHaveValue('6,5,5');
  });

  test('asks before discarding a typed weight', async ({ page }) => {
    await getWeightField(page).fill('65.4');
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await expect(getChart(page)).toHaveAccessibleName(/was 65\.0 kg/);
  });

  test('saves a jump of over 3% after a confirmation', async ({ page }) => {
    await submitWeighIn(page, '67', '2027-01-10');
    await expect(page.getByRole('heading', { name: 'Is 67.0 kg right?' })).toBeVisible();
    await pressButton(page, 'Yes, save it');
    await expect(getChart(page)).toHaveAccessibleName(/2 weigh-ins/);
  });

  test('returns to the typed weight when a jump is not confirmed', async ({ page }) => {
    await submitWeighIn(page, '67');
    await pressButton(page, 'Keep editing');
    await expect(getWeightField(page)).toHaveValue('67');
  });
});

test.describe('the weigh-in history', () => {
  test('corrects the onboarding weight and with it the targets', async ({ page }) => {
    await openApp(page, { state: 'onboarded' });
    await openWeighInHistory(page);
    await getWeighInRows(page).click();
    await submitWeighIn(page, '66.5');
    await expect(getWeighInRows(page)).toHaveText([/^66\.5 kg/]);
    await expect(page.getByText('Weigh-in saved. Your target is now 2,890 kcal.')).toBeVisible();
  });

  test('deletes a weigh-in after a confirmation', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-2' });
    await openWeighInHistory(page);
    await getWeighInRows(page).first().click();
    await pressButton(page, 'Delete');
    await expect(page.getByRole('heading', { name: 'Delete this weigh-in?' })).toBeVisible();
    await pressButton(page, 'Delete');
    await expect(getWeighInRows(page)).toHaveText([/Mon 4 Jan/]);
  });

  test('disables Delete for the only weigh-in', async ({ page }) => {
    await openApp(page, { state: 'onboarded' });
    await openWeighInHistory(page);
    await getWeighInRows(page).click();
    await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('mounts only a window of ten years of rows', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-3650' });
    await openWeighInHistory(page);
    await expect(getWeighInRows(page).nth(30)).toBeAttached();
    expect(await getWeighInRows(page).count()).toBeLessThan(150);
  });
});

test.describe('the weight chart', () => {
  test('widens with the range', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-3650' });
    await openTab(page, 'Progress');
    await expect(getChart(page)).toHaveAccessibleName(/, 31 weigh-ins/);
    await selectRange(page, 'All');
    await expect(getChart(page)).toHaveAccessibleName(/, 3,650 weigh-ins/);
  });

  test('reads out the weigh-in nearest to a touch', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-2' });
    await openTab(page, 'Progress');
    await getChart(page).click({ position: { x: 80, y: 60 } });
    await expect(page.getByText('65.0 kg on 4 Jan · average 65.0 kg')).toBeVisible();
  });

  test('explains a range without weigh-ins', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-lapsed' });
    await openTab(page, 'Progress');
    await expect(page.getByText('No weigh-ins in this period')).toBeVisible();
  });
});
