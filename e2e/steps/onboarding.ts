import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../fixtures';

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** The answers of an active man of 25, 180 cm and 65 kg, whose goal is 75 kg. */
const ANSWER_BY_STEP = {
  async about(page: Page) {
    await chooseOption(page, 'Male');
    await fillField(page, 'Age', '25');
  },
  async body(page: Page) {
    await fillField(page, 'Height', '180');
    await fillField(page, 'Weight', '65');
  },
  goal: (page: Page) => fillField(page, 'Goal weight', '75'),
  activity: (page: Page) => chooseOption(page, 'Active'),
  training: (page: Page) => chooseOption(page, '4 days'),
  store: (page: Page) => fillField(page, 'Store', 'Aldi'),
};

type QuestionName = keyof typeof ANSWER_BY_STEP;
export const QUESTION_NAMES = Object.keys(ANSWER_BY_STEP) as QuestionName[];

export function answerQuestion(page: Page, name: QuestionName) {
  return ANSWER_BY_STEP[name](page);
}

/** Starts at the welcome screen and answers every question before `stepName`. */
export async function advanceToStep(page: Page, stepName: QuestionName | 'route') {
  await pressButton(page, 'Get started');
  for (const name of QUESTION_NAMES) {
    if (name === stepName) {
      return;
    }
    await answerQuestion(page, name);
    await pressButton(page, 'Continue');
  }
}

/** Goes from the welcome screen to Today, with a bulk of 2,870 kcal and prices in USD. */
export async function completeOnboarding(page: Page) {
  await advanceToStep(page, 'route');
  await pressButton(page, 'Start my bulk');
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
}
