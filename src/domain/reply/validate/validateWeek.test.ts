import { buildImportedWeek } from '../../../../test/buildImportedWeek';
import {
  parseTestReply,
  readErrors,
  WEEK,
  writeFirstValue,
  writeWeek,
} from '../../../../test/replyFixtures';

function writeMealCount(mealCount) {
  const day = { meals: Array(mealCount).fill(WEEK.days[0].meals[0]) };
  return writeWeek({ days: [day, ...WEEK.days.slice(1)] });
}

test('six days are refused with a sentence, the rule and the path', () => {
  expect(readErrors(writeWeek({ days: WEEK.days.slice(1) }))).toEqual([
    {
      code: 'schema',
      summary: 'The reply has only 6 days',
      message: 'days must have 7 entries',
      path: 'days',
    },
  ]);
});

test('an error in a meal names its weekday and the meal', () => {
  const week = buildImportedWeek();
  week.days[1].meals[3].kcal = 8650;
  expect(readErrors(JSON.stringify(week))).toEqual([
    {
      code: 'schema',
      summary: 'Tuesday’s Peanut milkshake has 8,650 kcal',
      message: 'kcal must be at most 3,000',
      path: 'days[1].meals[3].kcal',
    },
  ]);
});

test('an error about the whole week comes before errors in its meals', () => {
  const { days } = JSON.parse(writeFirstValue('fatG', '-1'));
  const errors = readErrors(writeWeek({ days: days.slice(0, 6) }));
  expect(errors.map(error => error.path)).toEqual(['days', 'days[0].meals[0].fatG']);
});

test.each([
  ['2 meals', writeMealCount(2)],
  ['8 meals', writeMealCount(8)],
  ['3,000 kcal', writeFirstValue('kcal', '3000')],
  ['10 servings', writeFirstValue('servings', '10')],
  ['a quarter serving', writeFirstValue('servings', '0.25')],
  ['no fat', writeFirstValue('fatG', '0')],
])('a week with %s is within the limits', (_, reply) => {
  expect(parseTestReply(reply).ok).toBe(true);
});

test.each([
  ['The reply has 8 days', writeWeek({ days: [...WEEK.days, WEEK.days[0]] })],
  ['The reply has no days', writeWeek({ days: undefined })],
  ['The reply has no shopping list', writeWeek({ shopping: undefined })],
  ['The reply has no prep steps', writeWeek({ prep: null })],
  ['Monday has only 1 meal', writeMealCount(1)],
  ['Monday has 9 meals', writeMealCount(9)],
  ['Monday’s meal 1 has no name', writeFirstValue('name', '" "')],
  ['Monday’s Creamy banana porridge has 3,001 kcal', writeFirstValue('kcal', '3001')],
  ['Monday’s Creamy banana porridge has 0 servings', writeFirstValue('servings', '0')],
  ['Monday’s Creamy banana porridge has 10.5 servings', writeFirstValue('servings', '10.5')],
  ['Monday’s Creamy banana porridge has no protein', writeFirstValue('proteinG', 'null')],
  ['Monday’s Creamy banana porridge has “5-6” for its fat', writeFirstValue('fatG', '"5-6"')],
  ['Bananas in Monday’s Creamy banana porridge has -1 g', writeFirstValue('grams', '-1')],
  ['“Bananas” costs $501.00', writeFirstValue('price', '501')],
  ['Prep step 1 has -5 minutes', writeFirstValue('minutes', '-5')],
  ['Prep step 1 isn’t written in the expected form', writeWeek({ prep: ['Cook.'] })],
])('refuses with the sentence: %s', (summary, reply) => {
  expect(readErrors(reply)).toMatchObject([{ code: 'schema', summary }]);
});

test.each([
  ['USD', 500],
  ['JPY', 50_000],
  ['KRW', 500_000],
])('the price limit in %s is %d', (currency, limit) => {
  expect(parseTestReply(writeFirstValue('price', `${limit}`), currency).ok).toBe(true);
  expect(readErrors(writeFirstValue('price', `${limit + 1}`), currency)).toMatchObject([
    { path: 'shopping[0].price' },
  ]);
});
