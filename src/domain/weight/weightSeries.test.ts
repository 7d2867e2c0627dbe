import fc from 'fast-check';
import { buildWeighIns } from '../../../test/buildWeighIns';
import { listIntegers } from '../../../test/createBodyScenario';
import { addDays } from '../common/dates';
import { calculateWeightTicks, formatDateTicks } from './chartAxes';
import { formatWeightValue } from './formatWeight';
import { buildWeightSeries, describeWeightSeries, MAXIMUM_POINT_COUNT } from './weightSeries';

const TODAY = '2027-06-15';
const buildSeries = (dayIndexes, range, getWeightKg) =>
  buildWeightSeries(buildWeighIns(TODAY, dayIndexes, getWeightKg), TODAY, range);

describe('buildWeightSeries', () => {
  test('spans 7 days for a single weigh-in', () => {
    expect(buildSeries([0], 'all')).toMatchObject({ startDate: '2027-06-09', endDate: TODAY });
  });

  test('averages over weigh-ins from before the range', () => {
    const { points } = buildSeries([-31, -30], 'month', index => (index === -31 ? 60 : 62));
    expect(points).toMatchObject([{ weightKg: 62, averageKg: 61 }]);
  });

  test('downsamples ten years and keeps both ends', () => {
    const { points, weighInCount } = buildSeries(listIntegers(-3649, 0), 'all');
    expect(weighInCount).toBe(3650);
    expect(points).toHaveLength(MAXIMUM_POINT_COUNT);
    expect([points[0].date, points.at(-1).date]).toEqual([addDays(TODAY, -3649), TODAY]);
  });

  test('marks the point after a gap of over two weeks', () => {
    const { points } = buildSeries([-29, -15, 0], 'month');
    expect(points.map(point => point.isAfterGap)).toEqual([false, false, true]);
  });

  test('marks no gap between downsampled weekly weigh-ins', () => {
    const { points } = buildSeries(listIntegers(-3640, 0, 7), 'all');
    expect(points.filter(point => point.isAfterGap)).toEqual([]);
  });

  test('reads no year between the first weigh-in and the range', () => {
    const weighIns = buildWeighIns(TODAY, listIntegers(-1500, 0));
    const readYear = jest.fn();
    Object.defineProperty(weighIns, '2025', { get: readYear });
    buildWeightSeries(weighIns, TODAY, 'year');
    expect(readYear).not.toHaveBeenCalled();
  });
});

describe('describeWeightSeries', () => {
  test.each([
    [[-40], 'Weight chart. No weigh-ins in this period.'],
    [[0], 'Weight chart, 1 weigh-in. Your 7-day average was 66.0 kg on 15 Jun 2027.'],
    [
      [-10, 0],
      'Weight chart, 2 weigh-ins. Your 7-day average went from 65.0 kg on 5 Jun 2027 to 66.0 kg on 15 Jun 2027.',
    ],
  ])('summarises weigh-ins on days %j', (dayIndexes, expectedText) => {
    const series = buildSeries(dayIndexes, 'month', index => 66 + index / 10);
    expect(describeWeightSeries(series)).toBe(expectedText);
  });
});

describe('the chart axes', () => {
  const weights = fc.array(
    fc.integer({ min: 3000, max: 30000 }).map(hundredths => hundredths / 100),
    { minLength: 1, maxLength: 3 },
  );

  test('enclose every weight', () => {
    fc.assert(
      fc.property(weights, weightsKg => {
        const ticks = calculateWeightTicks(weightsKg);
        return weightsKg.every(weightKg => weightKg >= ticks[0] && weightKg <= ticks.at(-1));
      }),
    );
  });

  test('have 3 to 6 distinct weight labels', () => {
    fc.assert(
      fc.property(weights, weightsKg => {
        const labels = calculateWeightTicks(weightsKg).map(formatWeightValue);
        return new Set(labels).size === labels.length && labels.length >= 3 && labels.length <= 6;
      }),
    );
  });

  test('have three distinct date labels', () => {
    fc.assert(
      fc.property(fc.integer({ min: 6, max: 800 }), dayCount => {
        return new Set(formatDateTicks(addDays(TODAY, -dayCount), TODAY)).size === 3;
      }),
    );
  });
});
