import { DAYS_PER_WEEK, toDayNumber } from '../common/dates';
import { sumBy } from '../common/numbers';
import type { WeighIn } from '../route/types';

export interface Trend {
  /** The slope, negative for a loss. */
  weeklyKg: number;
  /** The slope in percent of the mean weight. */
  weeklyPct: number;
  /** The standard error of `weeklyPct`. Not finite for two weigh-ins. */
  standardErrorPct: number;
}

/** Fits a least-squares line to two or more weigh-ins. */
export function fitTrend(weighIns: readonly WeighIn[]): Trend {
  const points = weighIns.map(({ date, weightKg }) => ({ day: toDayNumber(date), weightKg }));
  const meanDay = sumBy(points, point => point.day) / points.length;
  const meanKg = sumBy(points, point => point.weightKg) / points.length;
  const offsets = points.map(point => ({ day: point.day - meanDay, kg: point.weightKg - meanKg }));

  const daySquareSum = sumBy(offsets, ({ day }) => day ** 2);
  const dailyKg = sumBy(offsets, ({ day, kg }) => day * kg) / daySquareSum;
  const residualSquareSum = sumBy(offsets, ({ day, kg }) => (kg - dailyKg * day) ** 2);
  const dailyErrorKg = Math.sqrt(residualSquareSum / (points.length - 2) / daySquareSum);

  const weeklyPctPerDailyKg = (DAYS_PER_WEEK * 100) / meanKg;
  return {
    weeklyKg: dailyKg * DAYS_PER_WEEK,
    weeklyPct: dailyKg * weeklyPctPerDailyKg,
    standardErrorPct: dailyErrorKg * weeklyPctPerDailyKg,
  };
}
