import {
  COMPACT_JSON,
  FALLBACK_WEEK_START,
  readErrors,
  readNotices,
  readWeek,
  replaceFirst,
  WEEK,
  serializeWithFirstValue,
  serializeWeek,
} from '../../../../test/replyFixtures';

const AISLES = [...new Set(WEEK.shopping.map(item => item.aisle))];

function listAisleItems(aisle) {
  return WEEK.shopping
    .filter(item => item.aisle === aisle)
    .map(item => ({ ...item, aisle: undefined }));
}

function serializeWithMeals(mapMeal) {
  return serializeWeek({ days: WEEK.days.map(day => ({ meals: day.meals.map(mapMeal) })) });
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
    [
      'a wrapper around the days only',
      serializeWeek({ days: undefined, plan: { days: WEEK.days } }),
    ],
    ['extra keys', serializeWeek({ total: 1, days: WEEK.days.map(day => ({ ...day, kcal: 9 })) })],
    [
      'nested macros',
      serializeWithMeals(({ kcal, fatG, ...meal }) => ({ ...meal, macros: { kcal, fatG } })),
    ],
  ])('%s give the same week', (_, reply) => {
    expect(readWeek(reply)).toEqual(WEEK);
  });
});

test('two spellings of a key that disagree are refused', () => {
  const reply = replaceFirst(COMPACT_JSON, '"fatG":24', '"fat_g":24,"FatG":42');
  expect(readErrors(reply)).toMatchObject([{ path: 'days[0].meals[0].fatG' }]);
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
    expect(readFirstMeal(serializeWithFirstValue('type', `"${label}"`)).type).toBe(type);
  });

  test.each(['lunch/dinner', 'meal 1', 'constructor'])('the type %j is refused', label => {
    expect(readErrors(serializeWithFirstValue('type', `"${label}"`))).toMatchObject([
      { path: 'days[0].meals[0].type' },
    ]);
  });

  test.each([
    ['1. Stir.\n2. Chill.', ['Stir.', 'Chill.']],
    ['- Stir.\n\n- Chill.', ['Stir.', 'Chill.']],
    ['1) Set the dial to 5. Stir. 2) Chill.', ['Set the dial to 5. Stir.', 'Chill.']],
    ['• Stir. • Chill.', ['Stir.', 'Chill.']],
    ['1. Stir.<br>2. Chill.', ['Stir.', 'Chill.']],
    ['Stir for 1. Then chill.', ['Stir for 1. Then chill.']],
    [
      ['1. Stir.', '2. Chill.'],
      ['Stir.', 'Chill.'],
    ],
    [[{ step: 1, instruction: 'Stir.' }], ['Stir.']],
  ])('the steps %j are %j', (steps, expectedSteps) => {
    expect(readFirstMeal(serializeWithFirstValue('steps', JSON.stringify(steps))).steps).toEqual(
      expectedSteps,
    );
  });

  test.each([[[]], [null], [undefined]])('ingredients and steps of %j are empty lists', value => {
    const reply = serializeWithMeals(meal => ({ ...meal, ingredients: value, steps: value }));
    expect(readFirstMeal(reply)).toMatchObject({ ingredients: [], steps: [] });
    expect(readNotices(reply)).toEqual([]);
  });

  test.each([
    '"amount":0.1,"unit":"kg"',
    '"grams":0.1,"unit":"kg"',
    '"grams":100,"amount":1,"unit":"cup"',
  ])('the ingredient amount %s is 100 grams', source => {
    const reply = replaceFirst(COMPACT_JSON, '"grams":100', source);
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
    expect(readWeek(serializeWeek({ shopping }))).toEqual(WEEK);
  });

  test('a total written as an item is not counted', () => {
    const total = { name: 'Estimated total', qty: 1, unit: '', aisle: '', price: 54.66 };
    expect(readWeek(serializeWeek({ shopping: [...WEEK.shopping, total] }))).toEqual(WEEK);
  });

  test('an aisle written as a sentence is refused, not dropped', () => {
    const shopping = { ...itemsByAisle, Frozen: 'peas and berries' };
    expect(readErrors(serializeWeek({ shopping }))).toMatchObject([{ path: 'shopping[15]' }]);
  });

  test('an item without an aisle goes under Other', () => {
    expect(readWeek(serializeWeek({ shopping: listAisleItems('Pantry') })).shopping[0].aisle).toBe(
      'Other',
    );
  });

  test('prep steps under a key are flattened', () => {
    expect(readWeek(serializeWeek({ prep: { totalMinutes: 90, steps: WEEK.prep } }))).toEqual(WEEK);
  });

  test('an empty shopping list is accepted with a notice', () => {
    expect(readNotices(serializeWeek({ shopping: [] }))).toEqual([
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
    expect(readWeek(serializeWeek({ weekStart })).weekStart).toBe('2027-01-18');
  });

  test.each([undefined, null, 'YYYY-MM-DD', 'next Monday', '01/11/2027', '2027-02-30'])(
    '%j gives the caller’s date, with a notice',
    weekStart => {
      expect(readWeek(serializeWeek({ weekStart })).weekStart).toBe(FALLBACK_WEEK_START);
      expect(readNotices(serializeWeek({ weekStart }))).toEqual([
        expect.stringContaining('start date'),
      ]);
    },
  );
});
