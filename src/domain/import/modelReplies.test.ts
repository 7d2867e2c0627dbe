import { readFileSync } from 'node:fs';
import { CATALOGUE_MEALS } from '../meals/catalogue';
import { parseReply } from '../reply/parseReply';
import { checkDays, findInconsistentRecipes } from './checkWeek';
import { resolveReplyMeals } from './resolveReplyMeals';
import { findUncoveredIngredients } from './weekIngredients';

describe.each([
  ['USD', { kcal: 2870, proteinG: 130 }],
  ['JPY', { kcal: 1860, proteinG: 92 }],
  ['EUR', { kcal: 3570, proteinG: 156 }],
])('the model-written reply in %s', (currency, targets) => {
  const text = readFileSync(`test/fixtures/modelReplies/${currency.toLowerCase()}.txt`, 'utf8');
  const { week, notices } = parseReply(text, { currency, weekStart: '2027-01-11' });
  const resolved = resolveReplyMeals(
    week.days,
    { selectedMeals: [], allMeals: CATALOGUE_MEALS },
    'new',
  );

  test('imports without a notice', () => {
    expect([...notices, ...resolved.notices]).toEqual([]);
  });

  test('has every day within 10% of the kcal target', () => {
    expect(checkDays(resolved.days, targets).map(day => day.isKcalOff)).toEqual(
      Array(7).fill(false),
    );
  });

  test('has no day short of protein', () => {
    expect(checkDays(resolved.days, targets).filter(day => day.isProteinShort)).toEqual([]);
  });

  test('has no meal whose kcal and macros disagree', () => {
    expect(findInconsistentRecipes(resolved.days)).toEqual([]);
  });

  test('has a shopping line for every ingredient', () => {
    expect(findUncoveredIngredients(resolved.days, week.shopping)).toEqual([]);
  });
});
