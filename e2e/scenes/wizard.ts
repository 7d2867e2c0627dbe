import type { Page } from '@playwright/test';
import { pressButton } from '../fixtures';
import type { Scene } from '../scene';
import {
  buildReply,
  getReplyBox,
  importReply,
  openPasteStep,
  pickReplyFile,
  pickUnreadableFile,
  validateReply,
} from '../steps/wizard';

const INVALID_REPLY = buildReply(week => {
  week.days.pop();
  week.days[1]!.meals[2]!.kcal = 8650;
});
const MANY_ERRORS_REPLY = buildReply(week => {
  week.days
    .flatMap(day => day.meals)
    .forEach(meal => Object.assign(meal, { proteinG: null, kcal: '700-800' }));
  week.shopping.forEach(item => Object.assign(item, { price: 900 }));
});
const LIGHT_DAY_REPLY = buildReply(week => week.days[4]!.meals.pop());
const MANY_MEALS_REPLY = buildReply(({ days }) => {
  days[1]!.meals.push(days[0]!.meals[1]!);
  days[2]!.meals.push(...days[1]!.meals.slice(0, 4));
});
const DOUBTFUL_REPLY = buildReply(week => {
  week.weekStart = '2025-01-13';
  week.days[1]!.meals.splice(1, 1);
  week.days[4]!.meals.pop();
  week.days[2]!.meals[1]!.carbsG = 10;
  week.shopping.splice(0, 6);
  Object.assign(week.days[5]!.meals[2]!, {
    name: 'Grandma’s slow-cooked lamb and apricot tagine with couscous',
    ingredients: [],
    steps: [],
  });
});

function definePasteScene(name: string, arrange: Scene['arrange']): Scene {
  return { name: `wizard-${name}`, state: 'wizard-paste', arrange };
}

async function showDay(page: Page, name: RegExp) {
  await pressButton(page, name);
  await page
    .getByRole('button', { name })
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  { name: 'wizard-pick-empty', state: 'wizard-pick' },
  { name: 'wizard-pick-full', state: 'wizard-full-selection' },
  {
    name: 'wizard-pick-date',
    state: 'wizard-pick',
    arrange: page => pressButton(page, /change the first day/),
  },
  { name: 'wizard-prompt', state: 'wizard-prompt' },
  {
    name: 'wizard-prompt-copied',
    state: 'wizard-prompt',
    arrange: page => pressButton(page, 'Copy'),
  },
  { name: 'wizard-prompt-trimmed', state: 'wizard-long-prompt' },
  { name: 'wizard-paste-empty', state: 'wizard-paste' },
  definePasteScene('paste-filled', page =>
    getReplyBox(page).fill(`Here is your week!\n${buildReply()}`),
  ),
  definePasteScene('paste-long', page => pickReplyFile(page, buildReply().padEnd(300_000))),
  definePasteScene('paste-unreadable-file', pickUnreadableFile),
  definePasteScene('paste-errors', page => validateReply(page, INVALID_REPLY)),
  definePasteScene('paste-many-errors', page => validateReply(page, MANY_ERRORS_REPLY)),
  definePasteScene('paste-truncated', page => validateReply(page, buildReply().slice(0, 5000))),
  definePasteScene('paste-corrupt', page =>
    validateReply(page, buildReply().replace('"days":[', '"days":\n@@ ]] ::[')),
  ),
  definePasteScene('paste-no-plan', page => validateReply(page, 'Sorry, I can’t help with that.')),
  definePasteScene('preview', page => validateReply(page, buildReply())),
  definePasteScene('preview-light-day', page => validateReply(page, LIGHT_DAY_REPLY)),
  definePasteScene('preview-fitted', async page => {
    await validateReply(page, LIGHT_DAY_REPLY);
    await pressButton(page, 'Fit portions');
  }),
  definePasteScene('preview-warnings', page => validateReply(page, DOUBTFUL_REPLY)),
  definePasteScene('preview-notices', async page => {
    await validateReply(page, DOUBTFUL_REPLY);
    await showDay(page, /^Monday/);
  }),
  definePasteScene('preview-many-meals', async page => {
    await validateReply(page, MANY_MEALS_REPLY);
    await showDay(page, /^Thursday/);
  }),
  definePasteScene('preview-replace', async page => {
    await importReply(page, buildReply());
    await openPasteStep(page);
    await importReply(page, buildReply());
  }),
];
