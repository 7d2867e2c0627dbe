import fc from 'fast-check';
import { buildPortion } from '../../../test/buildPortion';
import { sumPortions } from '../weekPlan/plannedMeals';
import { fitPortions } from './fitPortions';

const TARGETS = { kcal: 2870, proteinG: 130, carbsG: 444, fatG: 64 };
const buildDay = kcalValues => kcalValues.map(kcal => buildPortion(kcal));
const fitDay = day => fitPortions([day], TARGETS)[0];
const listServings = day => day.map(portion => portion.servings);
const getDeviation = day => Math.abs(sumPortions(day).kcal - TARGETS.kcal) / TARGETS.kcal;

const offDayArbitrary = fc
  .array(fc.integer({ min: 300, max: 1100 }), { minLength: 2, maxLength: 8 })
  .map(buildDay)
  .filter(day => getDeviation(day) > 0.1);

test('brings any day of 300 to 1,100 kcal meals to within 5%', () => {
  fc.assert(fc.property(offDayArbitrary, day => getDeviation(fitDay(day)) <= 0.05));
});

test('leaves every serving a positive multiple of a quarter', () => {
  fc.assert(
    fc.property(offDayArbitrary, day =>
      listServings(fitDay(day)).every(servings => servings > 0 && servings % 0.25 === 0),
    ),
  );
});

test('takes one step when one is enough', () => {
  expect(listServings(fitDay(buildDay([500, 1000, 600, 450])))).toEqual([1, 1.25, 1, 1]);
});

test('spreads the steps over meals when that needs no more of them', () => {
  expect(listServings(fitDay(buildDay([800, 790, 400, 400])))).toEqual([1.25, 1.25, 1, 1]);
});

test('leaves a day within 10% unchanged', () => {
  const day = buildDay([1300, 1300]);
  expect(fitDay(day)).toBe(day);
});

test('raises one meal and lowers another when every single step overshoots', () => {
  expect(getDeviation(fitDay(buildDay([1900, 1620])))).toBeLessThanOrEqual(0.05);
});

test('stops at 10 servings', () => {
  expect(listServings(fitDay(buildDay([50, 50])))).toEqual([10, 10]);
});

test('leaves a day without kcal unchanged', () => {
  const day = buildDay([0, 0]);
  expect(fitDay(day)).toBe(day);
});
