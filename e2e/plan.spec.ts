import { expect, openApp, openTab, pressButton, test } from './fixtures';
import { getCheckbox, getDayColumn, openPlanSection, resumeAppAt, selectDay } from './steps/week';

test.describe('the week', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { state: 'week-round-figures' });
    await resumeAppAt(page, '2027-01-14T09:00:00Z');
    await openTab(page, 'Plan');
  });

  test('has 7 day columns with their totals', async ({ page }) => {
    await expect(page.getByRole('group').filter({ hasText: 'Target 2,870 kcal (0)' })).toHaveCount(
      7,
    );
  });

  test('opens on today', async ({ page }) => {
    await expect(getDayColumn(page, 'Thursday')).toBeInViewport({ ratio: 0.8 });
  });

  test('keeps the selected day through a visit to another tab', async ({ page }) => {
    await selectDay(page, 'Sunday');
    await openTab(page, 'Today');
    await openTab(page, 'Plan');
    await expect(getDayColumn(page, 'Sunday')).toBeInViewport({ ratio: 0.8 });
  });

  test('allows a tick 2 days later', async ({ page }) => {
    const checkbox = getCheckbox(getDayColumn(page, 'Tuesday'), 'Ramen');
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  });

  test('locks a day after 2 days and says why', async ({ page }) => {
    await expect(getDayColumn(page, 'Monday')).toContainText('can be changed for 2 days');
    await expect(getDayColumn(page, 'Monday').getByRole('checkbox')).toHaveCount(0);
  });

  test('allows no tick in advance', async ({ page }) => {
    await expect(getDayColumn(page, 'Friday')).toContainText('tick these meals on the day');
    await expect(getDayColumn(page, 'Friday').getByRole('checkbox')).toHaveCount(0);
  });

  test('shows the copy after Repeat this week', async ({ page }) => {
    await pressButton(page, 'Repeat this week');
    await pressButton(page, 'Repeat');
    await expect(getDayColumn(page, 'Monday, 18 January')).toContainText('Burrito');
  });
});

test('the last days of last week can still be ticked', async ({ page }) => {
  await openApp(page, { state: 'week-ended' });
  await openTab(page, 'Plan');
  await page.getByRole('radio', { name: 'Last week' }).click();
  const checkbox = getDayColumn(page, 'Sunday, 10 January').getByRole('checkbox').first();
  await checkbox.click();
  await expect(checkbox).toBeChecked();
});

test('every upcoming week can be opened', async ({ page }) => {
  await openApp(page, { state: 'week-several' });
  await openTab(page, 'Plan');
  await page.getByRole('radio', { name: '25 – 31 January' }).click();
  await expect(getDayColumn(page, 'Monday, 25 January')).toBeVisible();
});

test('a partly overlapped plan keeps its own shopping list', async ({ page }) => {
  await openApp(page, { state: 'week-overlapped' });
  await openPlanSection(page, 'Shopping');
  await getCheckbox(page, 'Bananas').click();
  await page.getByRole('radio', { name: '9 – 15 January' }).click();
  await expect(getCheckbox(page, 'Bananas')).not.toBeChecked();
});

for (const section of ['Shopping', 'Prep'] as const) {
  test(`${section} mounts only the rows near the screen of a 500-line list`, async ({ page }) => {
    await openApp(page, { state: 'week-long-lists' });
    await openPlanSection(page, section);
    await page.getByRole('checkbox').first().click();
    await expect(page.getByText('1 of 500')).toBeVisible();
    expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
  });
}

test('an item typed across the week’s last midnight goes on that week’s list', async ({ page }) => {
  await openApp(page, { state: 'week-several' });
  await resumeAppAt(page, '2027-01-17T23:00:00Z');
  await openPlanSection(page, 'Shopping');
  await pressButton(page, 'Add item');
  await page.getByLabel('Name').fill('Limes');
  await page.getByLabel('Aisle').fill('Produce');
  await resumeAppAt(page, '2027-01-18T00:10:00Z');
  await pressButton(page, 'Add to list');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(page.getByRole('button', { name: 'Edit Limes' })).toBeVisible();
});

test('a typed item survives the midnight at which the only plan ends', async ({ page }) => {
  await openApp(page, { state: 'week-round-figures' });
  await resumeAppAt(page, '2027-01-17T23:00:00Z');
  await openPlanSection(page, 'Shopping');
  await pressButton(page, 'Add item');
  await page.getByLabel('Name').fill('Limes');
  await resumeAppAt(page, '2027-01-18T00:10:00Z');
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await pressButton(page, 'Add to list');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await expect(page.getByRole('button', { name: 'Edit Limes' })).toBeVisible();
});

test.describe('prep', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { state: 'week-round-figures' });
    await openPlanSection(page, 'Prep');
  });

  test('labels a parallel step and counts it once', async ({ page }) => {
    await expect(getCheckbox(page, 'cook the rice')).toContainText('While step 1 cooks');
    await expect(page.getByText('35 min', { exact: true })).toBeVisible();
  });

  test('is finished once every step is ticked', async ({ page }) => {
    for (const name of ['Roast', 'cook the rice', 'Portion']) {
      await getCheckbox(page, name).click();
    }
    await expect(page.getByText('Prep is finished')).toBeVisible();
  });
});
