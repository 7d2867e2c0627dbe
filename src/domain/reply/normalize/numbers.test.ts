import {
  COMPACT_JSON,
  readErrors,
  readNotices,
  readWeek,
  replaceFirst,
  serializeWithFirstValue,
} from '../../../../test/replyFixtures';

function readFirstValue(key, source, currency?) {
  const { days, shopping, prep } = readWeek(serializeWithFirstValue(key, source), currency);
  const [meal] = days[0].meals;
  return { ...meal, ...meal.ingredients[0], ...shopping[0], ...prep[0] }[key];
}

const READABLE_NUMBERS = [
  ['kcal', '840 kcal', 840],
  ['kcal', '~840', 840],
  ['kcal', '1,050', 1050],
  ['kcal', '1.050', 1050],
  ['kcal', '1 050 calories', 1050],
  ['kcal', '812.375', 812.375],
  ['kcal', '4,184 kJ', 1000],
  ['kcal', '1_050', 1050],
  ['kcal', '８４０', 840],
  ['kcal', '840 kcal per serving', 840],
  ['proteinG', '34g', 34],
  ['proteinG', '34 g protein', 34],
  ['servings', '1-1/2', 1.5],
  ['fatG', '38,5 g', 38.5],
  ['fatG', '12.375', 12.375],
  ['fatG', '.5', 0.5],
  ['servings', '1/2', 0.5],
  ['servings', '1 1/2', 1.5],
  ['servings', '1½ servings', 1.5],
  ['servings', '¾', 0.75],
  ['grams', '1.200', 1200],
  ['grams', '2.125', 2.125],
  ['grams', '0.25 kg', 250],
  ['grams', '1.250 kg', 1250],
  ['grams', '4 oz', 113.4],
  ['minutes', '20 mins', 20],
  ['minutes', '1.5 hours', 90],
  ['minutes', '1 h 15 min', 75],
  ['minutes', '90 seconds', 1.5],
  ['qty', '3 kg', 3],
  ['qty', '500 g', 0.5],
  ['price', '$19.98', 19.98],
  ['price', '3,49 USD', 3.49],
  ['price', '99¢', 0.99],
] as const;

describe('numbers written as text', () => {
  test.each(READABLE_NUMBERS)('%s "%s" in quotes is %d', (key, text, expectedValue) => {
    expect(readFirstValue(key, `"${text}"`)).toBe(expectedValue);
  });

  test.each(READABLE_NUMBERS)('%s %s without quotes is %d', (key, text, expectedValue) => {
    expect(readFirstValue(key, text)).toBe(expectedValue);
  });

  test.each([
    ['EUR', '"3,49 €"', 3.49],
    ['GBP', '"85p"', 0.85],
    ['JPY', '"¥1,280"', 1280],
    ['INR', '"Rs.1,299.50"', 1299.5],
    ['INR', '"Rs.120/-"', 120],
    ['EUR', '"2,- €"', 2],
    ['VND', '45.000', 45000],
    ['IDR', '"Rp 1.250.000"', 1250000],
  ])('the %s price %s is %d', (currency, source, expectedPrice) => {
    expect(readFirstValue('price', source, currency)).toBe(expectedPrice);
  });

  test('a quantity supplies the unit that its item lacks', () => {
    const reply = replaceFirst(COMPACT_JSON, '"qty":2,"unit":"kg"', '"qty":"3 bunches"');
    expect(readWeek(reply).shopping[0]).toMatchObject({ qty: 3, unit: 'bunches' });
  });

  test.each(['"duration":1.25,"unit":"hours"', '"hours":1,"minutes":15', '"hours":1.25'])(
    'the step %s takes 75 minutes',
    source => {
      expect(readWeek(replaceFirst(COMPACT_JSON, '"minutes":30', source)).prep[0].minutes).toBe(75);
    },
  );

  test('many conversions give one notice, with an example', () => {
    expect(readNotices(COMPACT_JSON.replace(/"grams":100/g, '"grams":"0.1 kg"'))).toEqual([
      'Some amounts were converted to other units, such as “0.1 kg” to 100 grams.',
    ]);
  });
});

describe('numbers without one reading', () => {
  test.each([
    ['kcal', '"500-600"', 'kcal must be one number, not a range'],
    ['kcal', '500–600', 'kcal must be one number, not a range'],
    ['minutes', '"10 to 15 min"', 'minutes must be one number, not a range'],
    ['kcal', 'null', 'kcal must be a number'],
    ['kcal', 'None', 'kcal must be a number'],
    ['kcal', 'NaN', 'kcal must be a number'],
    ['kcal', 'true', 'kcal must be a number'],
    ['kcal', '1e999', 'kcal must be a number'],
    ['kcal', '""', 'kcal must be a number'],
    ['price', '2 * 3.49', 'price must be a number'],
    ['qty', '"2 x 400 g"', 'qty must be a number'],
    ['kcal', '"500/600"', 'kcal must be a plain number with a decimal point'],
    ['fatG', '"6,5,5"', 'fatG must be a plain number with a decimal point'],
    ['servings', '"1,250"', 'servings must be a plain number with a decimal point'],
    ['kcal', '"500+"', 'kcal must be a plain number in kcal'],
    ['proteinG', '"30%"', 'proteinG must be a plain number in grams'],
    ['grams', '"1 cup"', 'grams must be a plain number in grams'],
    ['grams', '"250 ml"', 'grams must be a plain number in grams'],
    ['qty', '"2 bags"', 'qty must be a plain number in kg'],
    ['price', '"€3.49"', 'price must be a plain number in USD'],
    ['price', '"$3.49/lb"', 'price must be a plain number in USD'],
    ['price', '"$1 per serving"', 'price must be a plain number in USD'],
    ['price', '"-$3"', 'price must be at least 0'],
    ['fatG', '"−5 g"', 'fatG must be at least 0'],
  ])('%s %s is refused', (key, source, message) => {
    expect(readErrors(serializeWithFirstValue(key, source))).toMatchObject([
      { code: 'schema', message },
    ]);
  });
});
