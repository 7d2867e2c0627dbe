import { buildPortion } from '../../../test/buildPortion';
import { checkDays, findInconsistentRecipes } from './checkWeek';

const TARGETS = { kcal: 2000, proteinG: 100, carbsG: 310, fatG: 40 };

test('a day’s total is the sum of value × servings', () => {
  const [check] = checkDays([[buildPortion(800, {}, 1.5), buildPortion(400)]], TARGETS);
  expect(check.totals.kcal).toBe(1600);
});

test.each([
  [1799, true],
  [1800, false],
  [2200, false],
  [2201, true],
])('a day of %d kcal has isKcalOff %s', (kcal, expected) => {
  expect(checkDays([[buildPortion(kcal)]], TARGETS)[0].isKcalOff).toBe(expected);
});

test.each([
  [84, true],
  [85, false],
])('a day of %d g protein has isProteinShort %s', (proteinG, expected) => {
  expect(checkDays([[buildPortion(2000, { proteinG })]], TARGETS)[0].isProteinShort).toBe(expected);
});

test.each([
  [849, 1],
  [850, 0],
  [1151, 1],
])(
  'a repeated 1,000 kcal meal whose macros give %d kcal is reported %d times',
  (macroKcal, expectedCount) => {
    const portion = buildPortion(1000, { proteinG: 0, fatG: 0, carbsG: macroKcal / 4 });
    expect(findInconsistentRecipes([[portion], [portion]])).toHaveLength(expectedCount);
  },
);
