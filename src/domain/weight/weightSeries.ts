import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { formatDate } from '../common/formatDate';
import { formatCount } from '../common/formatNumber';
import type { WeighInsByYear } from '../route/types';
import { calculateMeanWeight, getWeekWindow } from './averages';
import { formatWeight } from './formatWeight';
import { findFirstWeighIn, getWeighInsBetween } from './weighIns';

export type ChartRange = 'month' | 'quarter' | 'year' | 'all';

export interface WeightPoint {
  date: LocalDate;
  weightKg: number;
  /** The 7-day average that ends on `date`. */
  averageKg: number;
  /** True if the user stopped weighing in for over two weeks before this point. */
  isAfterGap: boolean;
}

export interface WeightSeries {
  /** The x-axis, which spans at least 7 days and ends today. */
  startDate: LocalDate;
  endDate: LocalDate;
  /** The number of weigh-ins in the range, before downsampling. */
  weighInCount: number;
  points: WeightPoint[];
}

export const MAXIMUM_POINT_COUNT = 120;
const RANGE_DAY_COUNTS = { month: 30, quarter: 91, year: 365 };

function getStartDate(weighIns: WeighInsByYear, today: LocalDate, range: ChartRange): LocalDate {
  const historyDayCount = countDaysBetween(findFirstWeighIn(weighIns)?.date ?? today, today);
  const dayCount =
    range === 'all' ? historyDayCount : Math.min(historyDayCount, RANGE_DAY_COUNTS[range]);
  return addDays(today, -Math.max(dayCount, DAYS_PER_WEEK - 1));
}

/** Downsamples to `MAXIMUM_POINT_COUNT` evenly indexed weigh-ins, with the first and the last. */
export function buildWeightSeries(
  weighIns: WeighInsByYear,
  today: LocalDate,
  range: ChartRange,
): WeightSeries {
  const startDate = getStartDate(weighIns, today, range);
  const rangeWeighIns = getWeighInsBetween(weighIns, startDate, today);
  const pointCount = Math.min(rangeWeighIns.length, MAXIMUM_POINT_COUNT);
  const stride = pointCount > 1 ? (rangeWeighIns.length - 1) / (pointCount - 1) : 1;
  const samples = Array.from(
    { length: pointCount },
    (_, index) => rangeWeighIns[Math.round(index * stride)]!,
  );
  // Each skipped weigh-in can account for up to a week between two points.
  const gapDayCount = DAYS_PER_WEEK * (Math.ceil(stride) + 1);
  const points = samples.map(({ date, weightKg }, index) => ({
    date,
    weightKg,
    averageKg: calculateMeanWeight(getWeekWindow(weighIns, date)),
    isAfterGap: countDaysBetween(samples[index - 1]?.date ?? date, date) > gapDayCount,
  }));
  return { startDate, endDate: today, weighInCount: rangeWeighIns.length, points };
}

/** Returns the chart's text alternative. */
export function describeWeightSeries({ points, weighInCount }: WeightSeries): string {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return 'Weight chart. No weigh-ins in this period.';
  }
  const describePoint = ({ averageKg, date }: WeightPoint) =>
    `${formatWeight(averageKg)} on ${formatDate(date, 'dayMonthYear')}`;
  const changeText =
    firstPoint === lastPoint
      ? `was ${describePoint(firstPoint)}`
      : `went from ${describePoint(firstPoint)} to ${describePoint(lastPoint)}`;
  return `Weight chart, ${formatCount(weighInCount, 'weigh-in')}. Your 7-day average ${changeText}.`;
}
