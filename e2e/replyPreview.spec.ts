import type { Page } from '@playwright/test';
import { expect, openApp, pressButton, test } from './fixtures';
import { buildReply, validateReply } from './steps/wizard';

const LIGHT_FRIDAY_REPLY = buildReply(week => week.days[4]!.meals.pop());
const MISSING_BANANAS_REPLY = buildReply(week => week.shopping.shift());

async function importAndOpenShopping(page: Page) {
  await pressButton(page, 'Import');
  await page.getByRole('tab', { name: 'Shopping' }).click();
}

test.beforeEach(({ page }) => openApp(page, { state: 'wizard-paste' }));

test('a day expands to its meals', async ({ page }) => {
  await validateReply(page, buildReply());
  await pressButton(page, 'Tuesday, 4 meals');
  await expect(page.getByText('Cheesy tuna pasta')).toBeVisible();
});

test('a day more than 10% off gets a warning that does not block Import', async ({ page }) => {
  await validateReply(page, LIGHT_FRIDAY_REPLY);
  await expect(page.getByText('Friday is 19% under your target')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeEnabled();
});

test('Fit portions can be undone', async ({ page }) => {
  await validateReply(page, LIGHT_FRIDAY_REPLY);
  await pressButton(page, 'Fit portions');
  await expect(page.getByRole('img', { name: /^Friday: 2,728 kcal/ })).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('img', { name: /^Friday: 2,330 kcal/ })).toBeVisible();
});

test('the extra ingredients of fitted portions go on the shopping list', async ({ page }) => {
  await validateReply(page, LIGHT_FRIDAY_REPLY);
  await pressButton(page, 'Fit portions');
  await importAndOpenShopping(page);
  await expect(page.getByRole('checkbox', { name: /^Ground beef/ })).toHaveCount(2);
});

test('a day short of protein gets a warning', async ({ page }) => {
  await validateReply(
    page,
    buildReply(week => Object.assign(week.days[0]!.meals[1]!, { proteinG: 5, carbsG: 140 })),
  );
  await expect(page.getByText('Monday is short of protein')).toBeVisible();
});

test('a meal whose kcal disagree with its macros gets a warning', async ({ page }) => {
  await validateReply(
    page,
    buildReply(week => Object.assign(week.days[0]!.meals[1]!, { carbsG: 10 })),
  );
  await expect(
    page.getByText('The figures for Chicken and broccoli rice don’t add up'),
  ).toBeVisible();
});

test('an ingredient that the shopping list misses can be added', async ({ page }) => {
  await validateReply(page, MISSING_BANANAS_REPLY);
  await pressButton(page, 'Add to list');
  await importAndOpenShopping(page);
  await expect(page.getByRole('checkbox', { name: /^Bananas/ })).toBeVisible();
});

test('a date far from today is replaced, with a notice', async ({ page }) => {
  await validateReply(
    page,
    buildReply(week => Object.assign(week, { weekStart: '2025-01-13' })),
  );
  await expect(page.getByText('13 Jan 2025, which is too far from today')).toBeVisible();
});

test('the first day can be changed', async ({ page }) => {
  await validateReply(page, buildReply());
  await pressButton(page, /change the first day/);
  await page.getByLabel('First day', { exact: true }).fill('2027-01-20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Import');
  await expect(page.getByRole('heading', { name: 'Plan' })).toBeVisible();
  await expect(page.getByText('20 – 26 January').first()).toBeVisible();
});

test.describe('when the first day moves to Tuesday', () => {
  const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

  async function startTomorrow(page: Page) {
    await pressButton(page, /change the first day/);
    await page.getByText('Tomorrow').click();
    await pressButton(page, 'Done');
  }

  test('unnamed days move with it', async ({ page }) => {
    await validateReply(page, LIGHT_FRIDAY_REPLY);
    await startTomorrow(page);
    await expect(page.getByText('Saturday is 19% under your target')).toBeVisible();
  });

  test('named days stay on their weekdays', async ({ page }) => {
    const reply = buildReply(week => {
      week.days[4]!.meals.pop();
      week.days.forEach((day, index) => Object.assign(day, { day: WEEKDAYS[index] }));
    });
    await validateReply(page, reply);
    await startTomorrow(page);
    await expect(page.getByText('Friday is 19% under your target')).toBeVisible();
  });
});
