import { buildImportedWeek } from '../../../../test/buildImportedWeek';
import {
  parseTestReply,
  readErrors,
  WEEK,
  serializeWithFirstValue,
  serializeWeek,
} from '../../../../test/replyFixtures';

function serializeWithMealCount(mealCount) {
  const day = { meals: Array(mealCount).fill(WEEK.days[0].meals[0]) };
  return serializeWeek({ days: [day, ...WEEK.days.slice(1)] });
}

test('six days are refused with a sentence, the rule and the path', () => {
  expect(readErrors(serializeWeek({ days: WEEK.days.slice(1) }))).toEqual([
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
  const { days } = JSON.parse(serializeWithFirstValue('fatG', '-1'));
  const errors = readErrors(serializeWeek({ days: days.slice(0, 6) }));
  expect(errors.map(error => error.path)).toEqual(['days', 'days[0].meals[0].fatG']);
});

test.each([
  ['2 meals', serializeWithMealCount(2)],
  ['8 meals', serializeWithMealCount(8)],
  ['3,000 kcal', serializeWithFirstValue('kcal', '3000')],
  ['10 servings', serializeWithFirstValue('servings', '10')],
  ['a quarter serving', serializeWithFirstValue('servings', '0.25')],
  ['no fat', serializeWithFirstValue('fatG', '0')],
])('a week with %s is within the limits', (_, reply) => {
  expect(parseTestReply(reply).ok).toBe(true);
});

test.each([
  ['The reply has 8 days', serializeWeek({ days: [...WEEK.days, WEEK.days[0]] })],
  ['The reply has no days', serializeWeek({ days: undefined })],
  ['The reply has no shopping list', serializeWeek({ shopping: undefined })],
  ['The reply has no prep steps', serializeWeek({ prep: null })],
  ['Monday has only 1 meal', serializeWithMealCount(1)],
  ['Monday has 9 meals', serializeWithMealCount(9)],
  ['Monday’s meal 1 has no name', serializeWithFirstValue('name', '" "')],
  ['Monday’s Creamy banana porridge has 3,001 kcal', serializeWithFirstValue('kcal', '3001')],
  ['Monday’s Creamy banana porridge has 0 servings', serializeWithFirstValue('servings', '0')],
  [
    'Monday’s Creamy banana porridge has 10.5 servings',
    serializeWithFirstValue('servings', '10.5'),
  ],
  ['Monday’s Creamy banana porridge has no protein', serializeWithFirstValue('proteinG', 'null')],
  [
    'Monday’s Creamy banana porridge has “5-6” for its fat',
    serializeWithFirstValue('fatG', '"5-6"'),
  ],
  ['Bananas in Monday’s Creamy banana porridge has -1 g', serializeWithFirstValue('grams', '-1')],
  ['“Bananas” costs $501.00', serializeWithFirstValue('price', '501')],
  ['Prep step 1 has -5 minutes', serializeWithFirstValue('minutes', '-5')],
  ['Prep step 1 isn’t written in the expected form', serializeWeek({ prep: ['Cook.'] })],
])('refuses with the sentence: %s', (summary, reply) => {
  expect(readErrors(reply)).toMatchObject([{ code: 'schema', summary }]);
});

test.each([
  ['USD', 500],
  ['JPY', 50_000],
  ['KRW', 500_000],
])('the price limit in %s is %d', (currency, limit) => {
  expect(parseTestReply(serializeWithFirstValue('price', `${limit}`), currency).ok).toBe(true);
  expect(readErrors(serializeWithFirstValue('price', `${limit + 1}`), currency)).toMatchObject([
    { path: 'shopping[0].price' },
  ]);
});
