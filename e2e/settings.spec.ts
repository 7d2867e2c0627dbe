import { expect, fillField, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import { openEditProfile, openSettings } from './steps/settings';

test.beforeEach(({ page }) => openApp(page, { state: 'onboarded' }));

test('a new activity shows its targets before saving and then applies on Today', async ({
  page,
}) => {
  await openEditProfile(page);
  await page.getByRole('combobox', { name: 'Activity' }).selectOption({ label: 'Very active' });

  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('(was 2,870 kcal)3,150 kcal');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await expect(page.getByText(/\/\s3,150\skcal/)).toBeVisible();
});

test('a new goal that changes only the route says so', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Goal weight', '80');

  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toContainText('Your daily targets stay the same.');
});

test('closing the review saves nothing', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Goal weight', '80');
  await pressButton(page, 'Save');

  await pressButton(page, 'Keep editing');

  await relaunchApp(page);
  await openSettings(page);
  await expect(page.getByText('75 kgGoal weight')).toBeVisible();
});

test('a new store and currency save without a review and survive a relaunch', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Store', 'Lidl');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');

  await pressButton(page, 'Save');

  await relaunchApp(page);
  await openSettings(page);
  await expect(page.getByText('LidlPrices in EUR')).toBeVisible();
});

test('an invalid height blocks saving and shows its range', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Height', '1.8');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter 120 to 230 cm.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('keeping editing after Back preserves the typed text', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Store', 'Lidl');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Store' })).toHaveValue('Lidl');
});

test('discarding after Back leaves the profile unchanged', async ({ page }) => {
  await openEditProfile(page);
  await fillField(page, 'Store', 'Lidl');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByText('AldiPrices in USD')).toBeVisible();
});

test('a licence opens with its full notice', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Licences and credits');

  await pressButton(page, /^Fluent Emoji/);

  await expect(page.getByRole('dialog')).toContainText('Copyright (c) Microsoft Corporation.');
});
