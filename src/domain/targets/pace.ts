import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { getCurrentPhase, PHASE_DIRECTION, WEEKLY_RATE_PCT } from '../route/phases';
import type { Phase, PhaseType, WeighInsByYear } from '../route/types';
import { fitTrend, type Trend } from '../weight/trend';
import { getWeighInsBetween } from '../weight/weighIns';

export type Pace = 'slow' | 'onPace' | 'fast';
export type AdjustableType = Exclude<PhaseType, 'maintain'>;

/** The limits are in percent of body weight a week, measured in the phase's direction. */
export const SLOW_PACE_PCT = 0.1;
const FAST_PACE_PCT: Record<AdjustableType, number> = { bulk: 0.6, cut: 1 };

const RATE_WINDOW_DAYS = 28;
const RATE_STANDARD_ERROR_COUNT = 2;

interface WeeklyRate {
  weeklyKg: number;
  /** Null in a maintain phase, and while scale noise could explain a rate that is off pace. */
  pace: Pace | null;
}

/** `weeklyPct` is the signed weight change in percent of body weight a week. */
export function classifyPace(phaseType: AdjustableType, weeklyPct: number): Pace {
  const progressPct = weeklyPct * PHASE_DIRECTION[phaseType];
  if (progressPct < SLOW_PACE_PCT) {
    return 'slow';
  }
  return progressPct > FAST_PACE_PCT[phaseType] ? 'fast' : 'onPace';
}

/** True if `trend` is at least `standardErrorCount` standard errors from the planned rate. */
export function differsFromPlan(
  phaseType: PhaseType,
  trend: Trend,
  standardErrorCount: number,
): boolean {
  const deviationPct = trend.weeklyPct - WEEKLY_RATE_PCT[phaseType] * PHASE_DIRECTION[phaseType];
  return Math.abs(deviationPct) >= standardErrorCount * trend.standardErrorPct;
}

/** Returns the current phase's trend over the last 28 days, or null with under a week of data. */
export function calculateWeeklyRate(
  phases: readonly Phase[],
  weighIns: WeighInsByYear,
  today: LocalDate,
): WeeklyRate | null {
  const phase = getCurrentPhase(phases);
  const sample = getWeighInsBetween(weighIns, addDays(today, -RATE_WINDOW_DAYS), today).filter(
    weighIn => phase === phases[0] || weighIn.date >= phase.startDate,
  );
  const [firstWeighIn] = sample;
  if (!firstWeighIn || countDaysBetween(firstWeighIn.date, sample.at(-1)!.date) < DAYS_PER_WEEK) {
    return null;
  }
  const trend = fitTrend(sample);
  const pace = phase.type === 'maintain' ? null : classifyPace(phase.type, trend.weeklyPct);
  const isPaceCertain =
    pace === 'onPace' || differsFromPlan(phase.type, trend, RATE_STANDARD_ERROR_COUNT);
  return { weeklyKg: trend.weeklyKg, pace: isPaceCertain ? pace : null };
}

export function calculatePlannedWeeklyKg(phase: Phase, weightKg: number): number {
  return (PHASE_DIRECTION[phase.type] * phase.weeklyRatePct * weightKg) / 100;
}
