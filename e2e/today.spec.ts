import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  expectEatenKcal,
  getCheckbox,
  getDayColumn,
  getMealButton,
  resumeAppAt,
} from './steps/week';
import { buildReply, importReply, openPasteStep } from './steps/wizard';

const state = 'week-round-figures';

test('acceptance 2: with no active week, the empty state links to Plan', async ({ page }) => {
  await openApp(page, { state: 'onboarded' });
  await expect(page.getByText('No plan this week — build one')).toBeVisible();
  await pressButton(page, 'Go to Plan');
  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Build next week' })).toBeVisible();
});

test('acceptance 7: ticking breakfast raises the kcal bar and unticking lowers it', async ({
  page,
}) => {
  await openApp(page, { state });
  await expectEatenKcal(page, 0);
  await getCheckbox(page, 'Plain oats').click();
  await expectEatenKcal(page, 600);
  await getCheckbox(page, 'Plain oats').click();
  await expectEatenKcal(page, 0);
});

test('a tick survives a relaunch', async ({ page }) => {
  await openApp(page, { state });
  await getCheckbox(page, 'Plain oats').click();
  await relaunchApp(page);
  await expectEatenKcal(page, 600);
});

test('ticking every meal shows the finished state', async ({ page }) => {
  await openApp(page, { state });
  for (const name of ['Plain oats', 'Burrito', 'Fish supper']) {
    await getCheckbox(page, name).click();
  }
  await expect(page.getByText('Clean plate!')).toBeVisible();
});

test('changing the planned servings scales the recipe and the tick', async ({ page }) => {
  await openApp(page, { state });
  await getMealButton(page, 'Plain oats').click();
  await pressButton(page, /1 serving planned/);
  await page.getByRole('dialog').getByRole('button', { name: 'More servings' }).dblclick();
  await pressButton(page, 'Save');
  await expect(page.getByText(/^375\sg$/)).toBeVisible();
  await pressButton(page, 'Mark as eaten');
  await pressButton(page, 'Back');
  await expectEatenKcal(page, 900);
});

test('a plan that starts later links to its shopping list', async ({ page }) => {
  await openApp(page, { state: 'week-upcoming' });
  await expect(page.getByText('Your plan starts on Wed 13 Jan')).toBeVisible();
  await pressButton(page, 'Open shopping list');
  await expect(getCheckbox(page, 'Bananas')).toBeVisible();
});

test('repeating last week plans today', async ({ page }) => {
  await openApp(page, { state: 'week-ended' });
  await pressButton(page, 'Repeat last week');
  await pressButton(page, 'Repeat');
  await expect(page.getByText('0 of 4 eaten')).toBeVisible();
});

test('the prompt for the next week is hidden once that week is planned', async ({ page }) => {
  await openApp(page, { state: 'week-ending' });
  await expect(page.getByText('Your plan ends tomorrow')).toBeVisible();
  await pressButton(page, 'Repeat this week');
  await pressButton(page, 'Repeat');
  await expect(page.getByText('Your plan ends tomorrow')).toBeHidden();
});

test('replacing the week keeps a ticked meal and counts it once', async ({ page }) => {
  await openApp(page, { state });
  await getCheckbox(page, 'Plain oats').click();
  await openPasteStep(page);
  await importReply(page, buildReply());
  await pressButton(page, /^Replace/);
  await expect(getDayColumn(page, 'Monday')).toContainText('Chicken and broccoli rice');
  await openTab(page, 'Today');
  await expect(getCheckbox(page, 'Plain oats')).toBeChecked();
  await expectEatenKcal(page, 600);
});

test('resuming after midnight shows the new day', async ({ page }) => {
  await openApp(page, { state, now: '2027-01-11T22:00:00Z' });
  await getCheckbox(page, 'Plain oats').click();
  await resumeAppAt(page, '2027-01-12T07:00:00Z');
  await expect(getCheckbox(page, 'Ramen')).toBeVisible();
  await expectEatenKcal(page, 0);
});

const TIME_ZONE_CASES = [
  { timezoneId: 'America/Denver', utcOffset: '-07:00' },
  { timezoneId: 'Pacific/Auckland', utcOffset: '+13:00' },
];

for (const { timezoneId, utcOffset } of TIME_ZONE_CASES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a day lasts from one local midnight to the next', async ({ page }) => {
      await openApp(page, { state, now: `2027-01-11T00:10:00${utcOffset}` });
      await page.clock.fastForward('23:30:00');
      await expect(getCheckbox(page, 'Burrito')).toBeVisible();
      await page.clock.fastForward('30:00');
      await expect(page.getByText('Tuesday, 12 January')).toBeVisible();
      await expect(getCheckbox(page, 'Ramen')).toBeVisible();
    });

    test('a tick late in the evening belongs to that day', async ({ page }) => {
      await openApp(page, { state, now: `2027-01-11T23:30:00${utcOffset}` });
      await getCheckbox(page, 'Fish supper').click();
      await openTab(page, 'Plan');
      await expect(page.getByText('11 – 17 January')).toBeVisible();
      await expect(getCheckbox(getDayColumn(page, 'Monday'), 'Fish supper')).toBeChecked();
    });
  });
}

test.describe('Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  const CLOCK_CHANGES = [
    { hourCount: 23, now: '2027-03-28T00:10:00+01:00', nextDay: 'Monday, 29 March' },
    { hourCount: 25, now: '2027-10-31T00:10:00+02:00', nextDay: 'Monday, 1 November' },
  ];

  for (const { hourCount, now, nextDay } of CLOCK_CHANGES) {
    test(`a day of ${hourCount} hours ends at local midnight`, async ({ page }) => {
      await openApp(page, { state, now });
      await page.clock.fastForward(`${hourCount - 1}:30:00`);
      await expect(getCheckbox(page, 'Burrito')).toBeVisible();
      await page.clock.fastForward('30:00');
      await expect(page.getByText(nextDay)).toBeVisible();
      await expect(getCheckbox(page, 'Ramen')).toBeVisible();
    });
  }
});
