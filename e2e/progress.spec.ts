import type { Page } from '@playwright/test';
import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import { openWeighInSheet, submitWeighIn } from './steps/progress';

const FLAT_MESSAGE = 'Your weight was flat for 2 weeks: +150 kcal';

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

test('acceptance 9: 14 days of flat weight in a bulk raise the kcal target by 150', async ({
  page,
}) => {
  test.slow();
  await openApp(page, { state: 'onboarded' });
  await expect(getVisibleText(page, /\/\s2,870\skcal/)).toBeVisible();

  // The onboarding weight of Monday 11 January is the first of the 14 days.
  for (let dayIndex = 1; dayIndex < 14; dayIndex += 1) {
    await page.clock.fastForward('24:00:00');
    await openWeighInSheet(page);
    await submitWeighIn(page, '65');
  }
  await page.clock.fastForward('24:00:00');
  await relaunchApp(page);

  await expect(getVisibleText(page, 'Monday, 25 January')).toBeVisible();
  await expect(getVisibleText(page, /\/\s3,020\skcal/)).toBeVisible();
  await expect(getVisibleText(page, FLAT_MESSAGE)).toBeVisible();
});

test.describe('a target change', () => {
  test('stays dismissed after a relaunch', async ({ page }) => {
    await openApp(page, { state: 'targets-raised' });
    await pressButton(page, 'Dismiss new targets');
    await relaunchApp(page);
    await expect(getVisibleText(page, /\/\s3,020\skcal/)).toBeVisible();
    await expect(page.getByText(FLAT_MESSAGE)).toBeHidden();
  });

  test('says to eat the planned meals first after low adherence', async ({ page }) => {
    await openApp(page, { state: 'targets-raised-low-adherence' });
    await expect(page.getByText('Eat the planned meals first')).toBeVisible();
  });

  test('is listed on Progress', async ({ page }) => {
    await openApp(page, { state: 'targets-raised' });
    await pressButton(page, 'Dismiss new targets');
    await openTab(page, 'Progress');
    await expect(getVisibleText(page, FLAT_MESSAGE)).toBeVisible();
  });

  test('is in the full history, back to the starting targets', async ({ page }) => {
    await openApp(page, { state: 'weigh-ins-gaps' });
    await openTab(page, 'Progress');
    await pressButton(page, 'All target changes');
    await expect(getVisibleText(page, 'Your starting targets')).toBeVisible();
  });
});

test.describe('the figures', () => {
  test('compare the weekly rate with the plan', async ({ page }) => {
    await openApp(page, { state: 'targets-raised' });
    await openTab(page, 'Progress');
    await expect(getVisibleText(page, /a week · too slow\s+Aim: \+0\.23 kg/)).toBeVisible();
  });

  test('show no percentage when no meal was planned', async ({ page }) => {
    await openApp(page, { state: 'onboarded' });
    await openTab(page, 'Progress');
    await expect(getVisibleText(page, 'No meals yet')).toBeVisible();
  });

  test('include the estimated goal date', async ({ page }) => {
    await openApp(page, { state: 'onboarded' });
    await openTab(page, 'Progress');
    await expect(getVisibleText(page, 'Goal 75 kg · around May 2028')).toBeVisible();
  });
});

test.describe('the route', () => {
  test('starts a due cut with the chosen length', async ({ page }) => {
    await openApp(page, { state: 'cut-due' });
    await pressButton(page, 'More weeks');
    await pressButton(page, 'Start cut');
    await expect(getVisibleText(page, 'Cut · week 1')).toBeVisible();
    await openTab(page, 'Progress');
    await expect(getVisibleText(page, '11 Jan – 15 Feb')).toBeVisible();
  });

  test('starts the next bulk when a due cut is skipped', async ({ page }) => {
    await openApp(page, { state: 'cut-due' });
    await pressButton(page, 'Skip cut');
    await expect(getVisibleText(page, 'Bulk · week 1')).toBeVisible();
  });

  test('skips the opening cut after a confirmation', async ({ page }) => {
    await openApp(page, { state: 'opening-cut' });
    await openTab(page, 'Progress');
    await pressButton(page, 'Skip this cut');
    await pressButton(page, 'Skip cut');
    await openTab(page, 'Today');
    await expect(getVisibleText(page, 'Bulk · week 1')).toBeVisible();
  });

  test('shows the goal card until the user chooses to maintain', async ({ page }) => {
    await openApp(page, { state: 'goal-reached' });
    const heading = page.getByRole('heading', { name: 'You reached 68 kg!' });
    await expect(heading).toBeVisible();
    await pressButton(page, 'Maintain');
    await expect(heading).toBeHidden();
  });

  test('offers a new goal once the goal is reached', async ({ page }) => {
    await openApp(page, { state: 'goal-reached' });
    await pressButton(page, 'Set a new goal');
    await expect(page.getByRole('textbox', { name: /^Goal/ })).toHaveValue('68');
  });

  test('expands a long route up to its maintain phase', async ({ page }) => {
    await openApp(page, { state: 'longest-route' });
    await openTab(page, 'Progress');
    await pressButton(page, /^Show all \d+ phases$/);
    await expect(getVisibleText(page, 'Maintain at 210.0 kg')).toBeVisible();
  });
});
