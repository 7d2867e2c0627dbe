import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';

/** `setName` is the exercise and the set's number, as in `Squat set 1`. */
export function getSetInput(page: Page, setName: string, field: 'kg' | 'reps') {
  return page.getByRole('textbox', { name: `${setName} ${field}`, exact: true });
}

export function getSetCheckbox(page: Page, setName: string) {
  return page.getByRole('checkbox', { name: `${setName} done`, exact: true });
}

/** Ticks each set of the expanded exercise. */
export async function tickExercise(page: Page, exerciseName: string) {
  const checkboxes = page.getByRole('checkbox', { name: new RegExp(`^${exerciseName} set`) });
  await checkboxes.first().waitFor();
  for (const checkbox of await checkboxes.all()) {
    await checkbox.click();
  }
}

export async function finishSession(page: Page) {
  await pressButton(page, 'Finish session');
  await pressButton(page, 'Done');
}

export async function openSessionHistory(page: Page) {
  await openTab(page, 'Train');
  await pressButton(page, /^Past sessions/);
}

export async function selectProgram(page: Page, programName: string) {
  await pressButton(page, /change program$/);
  await page.getByRole('radio', { name: programName }).click();
  await pressButton(page, /^(Switch to|Keep) /);
}
