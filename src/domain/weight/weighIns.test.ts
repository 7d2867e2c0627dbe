import fc from 'fast-check';
import { buildWeighIns } from '../../../test/buildWeighIns';
import { addDays } from '../common/dates';
import { getAverageWeight } from './averages';
import { findJumpReference } from './findJump';
import { fitTrend } from './trend';
import { findLatestWeighIn, getWeighInsBetween } from './weighIns';

const BASE_DATE = '2027-01-03';
const dayIndex = fc.integer({ min: -800, max: 800 });
const history = fc.uniqueArray(dayIndex).map(dayIndexes =>
  buildWeighIns(
    BASE_DATE,
    dayIndexes.sort((first, second) => first - second),
  ),
);
const anyDate = dayIndex.map(index => addDays(BASE_DATE, index));

describe('weigh-in lookups', () => {
  test('getWeighInsBetween equals a linear scan', () => {
    fc.assert(
      fc.property(history, anyDate, anyDate, (weighIns, startDate, endDate) => {
        const expected = Object.values(weighIns)
          .flat()
          .filter(({ date }) => date >= startDate && date <= endDate);
        expect(getWeighInsBetween(weighIns, startDate, endDate)).toEqual(expected);
      }),
    );
  });

  test('findLatestWeighIn equals a linear scan', () => {
    fc.assert(
      fc.property(history, anyDate, (weighIns, endDate) => {
        const expected = Object.values(weighIns)
          .flat()
          .findLast(({ date }) => date <= endDate);
        expect(findLatestWeighIn(weighIns, endDate)).toBe(expected);
      }),
    );
  });
});

describe('getAverageWeight', () => {
  const weighIns = buildWeighIns(BASE_DATE, [-7, -6, 0], index => 70 + index);

  test('averages 7 days across a year boundary', () => {
    expect(getAverageWeight(weighIns, BASE_DATE)).toBe(67);
  });

  test('keeps the last average while there is no new weigh-in', () => {
    expect(getAverageWeight(weighIns, '2027-03-01')).toBe(67);
  });

  test('returns the first weight for an earlier date', () => {
    expect(getAverageWeight(weighIns, '2026-01-01')).toBe(63);
  });
});

describe('fitTrend', () => {
  test('returns the least-squares slope and its standard error', () => {
    const weightsKg = [99, 101, 99, 101];
    const trend = fitTrend(
      buildWeighIns(BASE_DATE, [0, 7, 14, 21], day => weightsKg[day / 7])[2027],
    );
    expect(trend.weeklyKg).toBeCloseTo(0.4);
    expect(trend.standardErrorPct).toBeCloseTo(Math.sqrt(0.32));
  });
});

describe('findJumpReference', () => {
  const weighIns = buildWeighIns(BASE_DATE, [0, 10], index => 100 + index);
  const findReferenceKg = (date, weightKg) =>
    findJumpReference(weighIns, { date, weightKg })?.weightKg;

  test.each([
    [103, undefined],
    [103.1, 100],
    [96.9, 100],
  ])('compares %d kg with the previous weigh-in', (weightKg, expectedKg) => {
    expect(findReferenceKg('2027-01-05', weightKg)).toBe(expectedKg);
  });

  test('compares an entry before the first weigh-in with that weigh-in', () => {
    expect(findReferenceKg('2026-12-01', 110)).toBe(100);
  });

  test('ignores the weigh-in that is being corrected', () => {
    expect(findReferenceKg('2027-01-13', 100.5)).toBeUndefined();
  });
});
