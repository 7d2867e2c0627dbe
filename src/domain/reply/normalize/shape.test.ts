import {
  COMPACT_JSON,
  FALLBACK_WEEK_START,
  readErrors,
  readNotices,
  readWeek,
  replaceFirst,
  WEEK,
  writeFirstValue,
  writeWeek,
} from '../../../../test/replyFixtures';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const AISLES = [...new Set(WEEK.shopping.map(item => item.aisle))];
/** Unlike the fixture's days, no two of these are equal, so any change of order shows. */
const DAYS = WEEK.days.map((day, index) => ({
  meals: day.meals.map(meal => ({ ...meal, servings: index + 1 })),
}));

function keyDaysInReverse(getKey) {
  return Object.fromEntries(DAYS.map((day, index) => [getKey(index), day]).reverse());
}

function listAisleItems(aisle) {
  return WEEK.shopping
    .filter(item => item.aisle === aisle)
    .map(item => ({ ...item, aisle: undefined }));
}

function writeMeals(mapMeal) {
  return writeWeek({ days: WEEK.days.map(day => ({ meals: day.meals.map(mapMeal) })) });
}

function readFirstMeal(reply) {
  return readWeek(reply).days[0].meals[0];
}

describe('keys', () => {
  test.each([
    [
      'snake case',
      COMPACT_JSON.replace(/([a-z])([GS]\w*":)/g, '$1_$2').replace(/_[GS]/g, key =>
        key.toLowerCase(),
      ),
    ],
    ['upper case', COMPACT_JSON.replace(/"\w+":/g, key => key.toUpperCase())],
    ['synonyms', COMPACT_JSON.replace(/"kcal"/g, '"calories"').replace(/"steps"/g, '"method"')],
    ['days under another key', COMPACT_JSON.replace('"days"', '"schedule"')],
    ['a wrapper', JSON.stringify({ result: { mealPlan: WEEK } })],
    ['an array around the week', JSON.stringify([WEEK])],
    ['a wrapper around the days only', writeWeek({ days: undefined, plan: { days: WEEK.days } })],
    ['extra keys', writeWeek({ total: 1, days: WEEK.days.map(day => ({ ...day, kcal: 9 })) })],
    [
      'nested macros',
      writeMeals(({ kcal, fatG, ...meal }) => ({ ...meal, macros: { kcal, fatG } })),
    ],
  ])('%s give the same week', (_, reply) => {
    expect(readWeek(reply)).toEqual(WEEK);
  });
});

test('two spellings of a key that disagree are refused', () => {
  const reply = replaceFirst(COMPACT_JSON, '"fatG":24', '"fat_g":24,"FatG":42');
  expect(readErrors(reply)).toMatchObject([{ path: 'days[0].meals[0].fatG' }]);
});

describe('days', () => {
  test.each([
    ['keyed by weekday', keyDaysInReverse(index => WEEKDAYS[index])],
    [
      'keyed by short weekday',
      keyDaysInReverse(index => WEEKDAYS[index].slice(0, 3).toLowerCase()),
    ],
    ['keyed by number', keyDaysInReverse(index => `day_${index + 1}`)],
    ['keyed by date', keyDaysInReverse(index => `2027-01-1${index + 1}`)],
    ['labelled by weekday', DAYS.map((day, index) => ({ day: WEEKDAYS[index], ...day })).reverse()],
    [
      'each wrapped in its weekday',
      DAYS.map((day, index) => ({ [WEEKDAYS[index]]: day })).reverse(),
    ],
    ['numbered from Sunday', DAYS.map((day, index) => ({ day: (index + 1) % 7, ...day }))],
    ['written as lists of meals', DAYS.map(day => day.meals)],
  ])('%s are read in order', (_, days) => {
    expect(readWeek(writeWeek({ days })).days).toEqual(DAYS);
  });

  test('weekdays are ordered from a start date in midweek', () => {
    const reply = writeWeek({
      weekStart: '2027-01-13',
      days: keyDaysInReverse(index => WEEKDAYS[index]),
    });
    expect(readWeek(reply).days).toEqual([...DAYS.slice(2), ...DAYS.slice(0, 2)]);
  });

  test('keys with no known order are refused', () => {
    const days = keyDaysInReverse(index => `Plan ${'ABCDEFG'[index]}`);
    expect(readErrors(writeWeek({ days }))).toMatchObject([{ code: 'schema', path: 'days' }]);
  });

  test('meals keyed by type take their type from the key', () => {
    const days = WEEK.days.map(day => ({
      meals: Object.fromEntries(day.meals.map(({ type, ...meal }) => [type, meal])),
    }));
    expect(readWeek(writeWeek({ days }))).toEqual(WEEK);
  });

  test('meals listed beside a day’s meals are kept', () => {
    const days = WEEK.days.map(({ meals }) => ({
      meals: meals.slice(0, 3),
      shakes: meals.slice(3),
    }));
    expect(readWeek(writeWeek({ days }))).toEqual(WEEK);
  });
});

describe('meals', () => {
  test.each([
    ['BREAKFAST', 'breakfast'],
    ['brunch', 'breakfast'],
    ['Supper', 'dinner'],
    ['evening meal', 'dinner'],
    ['post-workout', 'snack'],
    ['snack_2', 'snack'],
    ['snack after lunch', 'snack'],
    ['breakfast smoothie', 'shake'],
  ])('the type %j is %s', (label, type) => {
    expect(readFirstMeal(writeFirstValue('type', `"${label}"`)).type).toBe(type);
  });

  test.each(['lunch/dinner', 'meal 1', 'constructor'])('the type %j is refused', label => {
    expect(readErrors(writeFirstValue('type', `"${label}"`))).toMatchObject([
      { path: 'days[0].meals[0].type' },
    ]);
  });

  test.each([
    ['1. Stir.\n2. Chill.', ['Stir.', 'Chill.']],
    ['- Stir.\n\n- Chill.', ['Stir.', 'Chill.']],
    ['1) Set the dial to 5. Stir. 2) Chill.', ['Set the dial to 5. Stir.', 'Chill.']],
    ['Stir for 1. Then chill.', ['Stir for 1. Then chill.']],
    [
      ['1. Stir.', '2. Chill.'],
      ['Stir.', 'Chill.'],
    ],
    [[{ step: 1, instruction: 'Stir.' }], ['Stir.']],
  ])('the steps %j are %j', (steps, expectedSteps) => {
    expect(readFirstMeal(writeFirstValue('steps', JSON.stringify(steps))).steps).toEqual(
      expectedSteps,
    );
  });

  test.each([[[]], [null], [undefined]])('ingredients and steps of %j are empty lists', value => {
    const reply = writeMeals(meal => ({ ...meal, ingredients: value, steps: value }));
    expect(readFirstMeal(reply)).toMatchObject({ ingredients: [], steps: [] });
    expect(readNotices(reply)).toEqual([]);
  });

  test('an ingredient’s amount is converted from its own unit', () => {
    const reply = replaceFirst(COMPACT_JSON, '"grams":100', '"amount":0.1,"unit":"kg"');
    expect(readWeek(reply)).toEqual(WEEK);
  });

  test('an ingredient’s amount without a unit is refused', () => {
    const reply = replaceFirst(COMPACT_JSON, '"grams":100', '"amount":2');
    expect(readErrors(reply)).toMatchObject([{ message: 'grams is required' }]);
  });
});

describe('shopping and prep', () => {
  const itemsByAisle = Object.fromEntries(AISLES.map(aisle => [aisle, listAisleItems(aisle)]));

  test.each([
    ['keyed by aisle', itemsByAisle],
    ['keyed by aisle with a total', { ...itemsByAisle, estimatedTotal: 54.66 }],
    ['in aisle objects', AISLES.map(aisle => ({ aisle, items: listAisleItems(aisle), cost: 9 }))],
    ['under items', { store: 'Aldi', items: WEEK.shopping }],
  ])('shopping %s is flattened', (_, shopping) => {
    expect(readWeek(writeWeek({ shopping }))).toEqual(WEEK);
  });

  test('an aisle written as a sentence is refused, not dropped', () => {
    const shopping = { ...itemsByAisle, Frozen: 'peas and berries' };
    expect(readErrors(writeWeek({ shopping }))).toMatchObject([{ path: 'shopping[15]' }]);
  });

  test('an item without an aisle goes under Other', () => {
    expect(readWeek(writeWeek({ shopping: listAisleItems('Pantry') })).shopping[0].aisle).toBe(
      'Other',
    );
  });

  test('prep steps under a key are flattened', () => {
    expect(readWeek(writeWeek({ prep: { totalMinutes: 90, steps: WEEK.prep } }))).toEqual(WEEK);
  });

  test('an empty shopping list is accepted with a notice', () => {
    expect(readNotices(writeWeek({ shopping: [] }))).toEqual([
      'The reply’s shopping list is empty.',
    ]);
  });
});

describe('weekStart', () => {
  test.each([
    '2027-01-18T00:00:00Z',
    '2027/1/18',
    'January 18, 2027',
    'Monday, 18th Jan 2027',
    '18.01.2027',
    '01/18/2027',
  ])('%j is read', weekStart => {
    expect(readWeek(writeWeek({ weekStart })).weekStart).toBe('2027-01-18');
  });

  test.each([undefined, null, 'YYYY-MM-DD', 'next Monday', '01/11/2027', '2027-02-30'])(
    '%j gives the caller’s date, with a notice',
    weekStart => {
      expect(readWeek(writeWeek({ weekStart })).weekStart).toBe(FALLBACK_WEEK_START);
      expect(readNotices(writeWeek({ weekStart }))).toEqual([
        expect.stringContaining('start date'),
      ]);
    },
  );
});
