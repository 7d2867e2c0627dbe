import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { clamp, roundToDecimals } from '../common/numbers';
import { getCurrentPhase, sumAdjustmentKcal } from '../route/phases';
import type { Adjustment, Phase, WeighIn, WeighInsByYear } from '../route/types';
import { getAverageWeight, getWeekWindow } from '../weight/averages';
import { fitTrend } from '../weight/trend';
import { getWeighInsBetween } from '../weight/weighIns';
import { classifyPace, differsFromPlan, type AdjustableType, type Pace } from './pace';

const PACE_KCAL: Record<AdjustableType, Record<Pace, number>> = {
  bulk: { slow: 150, onPace: 0, fast: -100 },
  cut: { slow: -150, onPace: 0, fast: 100 },
};

const TREND_WINDOWS = [
  { dayCount: 14, standardErrorCount: 3 },
  { dayCount: 42, standardErrorCount: 2 },
];
const MINIMUM_TREND_WEIGH_IN_COUNT = 4;
/** A span counted from the last change, so it is also the shortest time between two changes. */
const MINIMUM_TREND_SPAN_DAYS = 13;
const MAXIMUM_TOTAL_KCAL = 600;

function calculateWeekOverWeekPct(weighIns: WeighInsByYear, endDate: LocalDate): number {
  const averageKg = getAverageWeight(weighIns, endDate)!;
  const previousAverageKg = getAverageWeight(weighIns, addDays(endDate, -DAYS_PER_WEEK))!;
  return (averageKg / previousAverageKg - 1) * 100;
}

/** Returns the trend of `sample` if it differs significantly from the planned rate. */
function findSignificantTrend(
  sample: WeighIn[],
  phaseType: AdjustableType,
  standardErrorCount: number,
): Pick<Adjustment, 'trendPct' | 'weekCount'> | null {
  if (sample.length < MINIMUM_TREND_WEIGH_IN_COUNT) {
    return null;
  }
  const spanDays = countDaysBetween(sample[0]!.date, sample.at(-1)!.date);
  const trend = fitTrend(sample);
  const isSignificant =
    spanDays >= MINIMUM_TREND_SPAN_DAYS && differsFromPlan(phaseType, trend, standardErrorCount);
  return isSignificant
    ? {
        trendPct: roundToDecimals(trend.weeklyPct, 4),
        weekCount: Math.round(spanDays / DAYS_PER_WEEK),
      }
    : null;
}

/** Returns the date of the last adjustment or phase change, or null if there has been neither. */
function getLastChangeDate(phases: readonly Phase[]): LocalDate | null {
  const phase = getCurrentPhase(phases);
  return phase.adjustments.at(-1)?.date ?? (phase === phases[0] ? null : phase.startDate);
}

/** Returns the kcal adjustment that the weigh-ins up to `date` justify for the current phase. */
export function findAdjustment(
  phases: readonly Phase[],
  weighIns: WeighInsByYear,
  date: LocalDate,
): Adjustment | null {
  const phase = getCurrentPhase(phases);
  const endDate = getWeekWindow(weighIns, date).at(-1)?.date;
  if (phase.type === 'maintain' || endDate === undefined) {
    return null;
  }
  const pace = classifyPace(phase.type, calculateWeekOverWeekPct(weighIns, endDate));
  const paceKcal = PACE_KCAL[phase.type][pace];
  const totalKcal = sumAdjustmentKcal(phase);
  const kcal = clamp(totalKcal + paceKcal, -MAXIMUM_TOTAL_KCAL, MAXIMUM_TOTAL_KCAL) - totalKcal;
  if (kcal === 0) {
    return null;
  }
  const lastChangeDate = getLastChangeDate(phases);
  for (const { dayCount, standardErrorCount } of TREND_WINDOWS) {
    const sample = getWeighInsBetween(weighIns, addDays(endDate, 1 - dayCount), endDate).filter(
      weighIn => lastChangeDate === null || weighIn.date >= lastChangeDate,
    );
    const trend = findSignificantTrend(sample, phase.type, standardErrorCount);
    if (trend && classifyPace(phase.type, trend.trendPct) === pace) {
      return { date, kcal, ...trend };
    }
  }
  return null;
}
