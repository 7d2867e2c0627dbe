import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../fixtures';
import type { Scene } from '../scene';
import {
  finishSession,
  getSetCheckbox,
  getSetInput,
  openSessionHistory,
  selectProgram,
  tickExercise,
} from '../steps/training';

const TUESDAY = '2027-01-12T09:00:00Z';
const WEDNESDAY = '2027-01-13T09:00:00Z';

/** Returns `scene` with its `arrange` step run on the Train tab. */
function startOnTrainTab(scene: Scene): Scene {
  return {
    ...scene,
    async arrange(page) {
      await openTab(page, 'Train');
      await page.getByRole('heading', { name: 'Train', exact: true }).waitFor();
      await scene.arrange?.(page);
    },
  };
}

const scrollToEnd = (page: Page) =>
  page.getByRole('button', { name: /^Past sessions/ }).scrollIntoViewIfNeeded();

async function openPastSession(page: Page, name: RegExp) {
  await openSessionHistory(page);
  await pressButton(page, name);
}

const trainScenes: Scene[] = [
  { name: 'training-first-session', state: 'onboarded' },
  { name: 'training-session', state: 'training-week-6' },
  { name: 'training-session-end', state: 'training-week-6', arrange: scrollToEnd },
  {
    name: 'training-rest-timer',
    state: 'training-week-6',
    async arrange(page) {
      await getSetCheckbox(page, 'Squat set 1').click();
      await getSetCheckbox(page, 'Squat set 2').click();
    },
  },
  {
    name: 'training-invalid-weight',
    state: 'training-week-6',
    arrange: page => getSetInput(page, 'Squat set 1', 'kg').fill('6,5,5'),
  },
  {
    name: 'training-bodyweight',
    state: 'training-week-6',
    async arrange(page) {
      await pressButton(page, /^Hanging knee raise/);
      // The tick waits until the scroll animation has ended.
      await getSetCheckbox(page, 'Hanging knee raise set 1').click();
    },
  },
  { name: 'training-resumed', state: 'training-half-logged', now: TUESDAY },
  { name: 'training-deload', state: 'training-deload' },
  { name: 'training-rest-day', state: 'training-rest-day', now: WEDNESDAY },
  {
    name: 'training-rest-day-end',
    state: 'training-rest-day',
    now: WEDNESDAY,
    arrange: scrollToEnd,
  },
  { name: 'training-all-sets-done', state: 'training-all-sets-done', now: TUESDAY },
  {
    name: 'training-summary',
    state: 'training-all-sets-done',
    now: TUESDAY,
    arrange: page => pressButton(page, 'Finish session'),
  },
  {
    name: 'training-summary-deload',
    state: 'training-deload',
    async arrange(page) {
      await tickExercise(page, 'Squat');
      await pressButton(page, 'Finish session');
    },
  },
  { name: 'training-done', state: 'training-all-sets-done', now: TUESDAY, arrange: finishSession },
  {
    name: 'training-skipped',
    state: 'training-week-6',
    arrange: page => pressButton(page, 'Skip this session'),
  },
  {
    name: 'training-programs',
    state: 'training-week-6',
    arrange: page => pressButton(page, /change program$/),
  },
  {
    name: 'training-program-pending',
    state: 'training-half-logged',
    now: TUESDAY,
    arrange: page => selectProgram(page, 'Hybrid split'),
  },
  { name: 'training-year-finished', state: 'training-year-finished' },
  { name: 'training-history', state: 'training-week-6', arrange: openSessionHistory },
  { name: 'training-history-empty', state: 'onboarded', arrange: openSessionHistory },
  {
    name: 'training-detail',
    state: 'training-week-6',
    arrange: page => openPastSession(page, /Upper B · week 5/),
  },
  {
    name: 'training-detail-skipped',
    state: 'training-week-6',
    arrange: page => openPastSession(page, /Skipped/),
  },
];

const scrollToWorkoutCard = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();

export const scenes: Scene[] = [
  ...trainScenes.map(startOnTrainTab),
  {
    name: 'training-card-in-progress',
    state: 'training-half-logged',
    arrange: page => scrollToWorkoutCard(page, 'In progress'),
  },
  {
    name: 'training-card-rest-day',
    state: 'training-rest-day',
    arrange: page => scrollToWorkoutCard(page, 'Rest day'),
  },
];
