import type { Page } from '@playwright/test';
import { expect, openApp, openTab, pressButton, relaunchApp, test } from './fixtures';
import {
  finishSession,
  getSetCheckbox,
  getSetInput,
  openSessionHistory,
  selectProgram,
  tickExercise,
} from './steps/training';

async function openTrainTab(page: Page, state = 'onboarded') {
  await openApp(page, { state });
  await openTab(page, 'Train');
}

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

const SQUAT_SESSIONS = [
  { program: 'Full body', skippedSessions: ['Full body B'], nextSession: 'Full body C' },
  { program: 'Upper / Lower', skippedSessions: ['Upper A'], nextSession: 'Lower B' },
  { program: 'Hybrid split', skippedSessions: ['Push', 'Pull'], nextSession: 'Lower' },
];

for (const { program, skippedSessions, nextSession } of SQUAT_SESSIONS) {
  test(`acceptance 10: squat rises 2.5 kg after all its reps in ${program}`, async ({ page }) => {
    await openTrainTab(page);
    await selectProgram(page, program);
    await getSetInput(page, 'Squat set 1', 'kg').fill('60');
    await tickExercise(page, 'Squat');
    await finishSession(page);
    for (const sessionName of skippedSessions) {
      await pressButton(page, `Do ${sessionName} today`);
      await pressButton(page, 'Skip this session');
    }
    await pressButton(page, `Do ${nextSession} today`);
    await expect(page.getByText('3 × 8 at 62.5 kg')).toBeVisible();
    await expect(getSetInput(page, 'Squat set 1', 'kg')).toHaveValue('62.5');
  });
}

test.describe('logging sets', () => {
  test('the starting weight applies to every set', async ({ page }) => {
    await openTrainTab(page);
    await pressButton(page, 'More kilograms');
    await expect(getSetInput(page, 'Squat set 4', 'kg')).toHaveValue('22.5');
  });

  test('a decimal comma is saved while the input keeps its focus', async ({ page }) => {
    await openTrainTab(page);
    const weightInput = getSetInput(page, 'Squat set 1', 'kg');
    await weightInput.clear();
    await weightInput.pressSequentially('62,5');
    await expect(weightInput).toBeFocused();
    await expect(getSetInput(page, 'Squat set 2', 'kg')).toHaveValue('62.5');
  });

  test('invalid text shows an error and is neither saved nor ticked', async ({ page }) => {
    await openTrainTab(page);
    const weightInput = getSetInput(page, 'Squat set 1', 'kg');
    await weightInput.clear();
    await weightInput.pressSequentially('6,5,5');
    await getSetCheckbox(page, 'Squat set 1').click();
    await expect(page.getByRole('alert')).toContainText('at most one decimal point or comma');
    await expect(getSetCheckbox(page, 'Squat set 1')).not.toBeChecked();
    await expect(getSetInput(page, 'Squat set 2', 'kg')).toHaveValue('20');
  });

  test('an input left empty returns to its value', async ({ page }) => {
    await openTrainTab(page);
    const repsInput = getSetInput(page, 'Squat set 1', 'reps');
    await repsInput.clear();
    await repsInput.blur();
    await expect(repsInput).toHaveValue('8');
  });

  test('the last set of an exercise expands the next exercise', async ({ page }) => {
    await openTrainTab(page);
    await tickExercise(page, 'Squat');
    await expect(getHeading(page, 'Romanian deadlift')).toBeVisible();
  });

  test('an exercise is scrolled into view when it expands', async ({ page }) => {
    await openTrainTab(page, 'training-week-6');
    await page.getByRole('button', { name: /^Past sessions/ }).scrollIntoViewIfNeeded();
    await pressButton(page, /^Romanian deadlift/);
    await expect(getHeading(page, 'Romanian deadlift')).toBeInViewport();
  });

  test('a tick starts a rest timer that ends by itself', async ({ page }) => {
    await openTrainTab(page);
    await getSetCheckbox(page, 'Squat set 1').click();
    await expect(page.getByRole('timer')).toHaveText(/3:00|2:5\d/);
    await page.clock.fastForward('03:01');
    await expect(page.getByRole('timer')).toBeHidden();
  });

  test('a half-logged session resumes after a restart', async ({ page }) => {
    await openTrainTab(page);
    await getSetInput(page, 'Squat set 1', 'reps').fill('7');
    await getSetCheckbox(page, 'Squat set 1').click();
    await relaunchApp(page);
    await expect(page.getByText('1 of 18 sets')).toBeVisible();
    await pressButton(page, 'Resume Lower A');
    await expect(getSetCheckbox(page, 'Squat set 1')).toBeChecked();
    await expect(getSetInput(page, 'Squat set 1', 'reps')).toHaveValue('7');
  });
});

test('the summary shows the load that rises', async ({ page }) => {
  await openTrainTab(page);
  await tickExercise(page, 'Squat');
  await pressButton(page, 'Finish session');
  await expect(page.getByRole('dialog').getByText('22.5 kg')).toBeVisible();
});

test('finishing can be undone', async ({ page }) => {
  await openTrainTab(page);
  await getSetCheckbox(page, 'Squat set 1').click();
  await pressButton(page, 'Finish session');
  await pressButton(page, 'Undo');
  await expect(getSetCheckbox(page, 'Squat set 1')).toBeChecked();
});

test('skipping can be undone', async ({ page }) => {
  await openTrainTab(page);
  await pressButton(page, 'Skip this session');
  await pressButton(page, 'Undo skip');
  await expect(getHeading(page, 'Lower A')).toBeVisible();
});

test('the latest session can be reopened from its detail screen', async ({ page }) => {
  await openApp(page, { state: 'training-week-6' });
  await openSessionHistory(page);
  await pressButton(page, /Upper B · week 5/);
  await pressButton(page, 'Reopen session');
  await expect(page.getByText('Week 5 of 52')).toBeVisible();
});

test('a correction changes the next load', async ({ page }) => {
  await openApp(page, { state: 'training-week-6' });
  await openSessionHistory(page);
  await pressButton(page, /Lower B · week 5/);
  await getSetInput(page, 'Squat set 2', 'kg').fill('30');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getSetInput(page, 'Squat set 1', 'kg')).toHaveValue('32.5');
});

test('a program switch keeps a half-logged session', async ({ page }) => {
  await openTrainTab(page);
  await getSetCheckbox(page, 'Squat set 1').click();
  await selectProgram(page, 'Full body');
  await expect(getSetCheckbox(page, 'Squat set 1')).toBeChecked();
  await finishSession(page);
  await expect(getHeading(page, 'Next: Full body B')).toBeVisible();
});

test('the next session can be done on a rest day', async ({ page }) => {
  await openApp(page, { state: 'training-rest-day' });
  await pressButton(page, /Rest day/);
  await pressButton(page, 'Do Lower B today');
  await expect(getSetCheckbox(page, 'Squat set 1')).toBeVisible();
});

test('a finished year is followed by week 1 with no starting-weight prompt', async ({ page }) => {
  await openTrainTab(page, 'training-year-finished');
  await pressButton(page, 'Start a new year');
  await expect(page.getByText('Week 1 of 52')).toBeVisible();
  await expect(page.getByText('What’s your starting weight?')).toBeHidden();
});
