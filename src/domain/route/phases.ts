import { addDays, DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { sumBy } from '../common/numbers';
import type { Phase, PhaseType } from './types';

/** In percent of body weight a week. */
export const WEEKLY_RATE_PCT: Record<PhaseType, number> = { bulk: 0.35, cut: 0.75, maintain: 0 };
/** The sign of the planned weight change. */
export const PHASE_DIRECTION: Record<PhaseType, number> = { bulk: 1, cut: -1, maintain: 0 };

/** Returns the phase that the targets follow: the active one, or the ended bulk if a cut is due. */
export function getCurrentPhase(phases: readonly Phase[]): Phase {
  const phase = phases.filter(candidate => candidate.status !== 'planned').at(-1);
  if (!phase) {
    throw new Error('getCurrentPhase requires a started phase, and none exists before onboarding');
  }
  return phase;
}

export function getPhasesBeforeCurrent(phases: readonly Phase[]): Phase[] {
  return phases.slice(0, phases.indexOf(getCurrentPhase(phases)));
}

export function replaceCurrentPhase(phases: readonly Phase[], replacement: Phase): Phase[] {
  const currentPhase = getCurrentPhase(phases);
  return phases.map(phase => (phase === currentPhase ? replacement : phase));
}

export function isCutDue(phases: readonly Phase[]): boolean {
  return getCurrentPhase(phases).status === 'done';
}

/** True for an opening cut and for a cut to the goal, which only weight ends. */
export function isUntimedCut(phase: Phase): boolean {
  return phase.type === 'cut' && phase.maximumWeekCount === null;
}

/** Returns the date on which `phase` ends whatever the weight, or null if it has no time limit. */
export function getPhaseDeadline(phase: Phase): LocalDate | null {
  return phase.maximumWeekCount === null
    ? null
    : addDays(phase.startDate, phase.maximumWeekCount * DAYS_PER_WEEK);
}

export function sumAdjustmentKcal(phase: Phase): number {
  return sumBy(phase.adjustments, adjustment => adjustment.kcal);
}

/** Returns the start date of the closing maintain phase. */
export function getGoalDate(phases: readonly Phase[]): LocalDate {
  const finalPhase = phases.at(-1);
  if (!finalPhase) {
    throw new Error('getGoalDate requires a non-empty phases array');
  }
  return finalPhase.startDate;
}

/** Returns how far `weightKg` is from the target in the phase's direction; 0 or less once reached. */
export function calculateRemainingKg(phase: Phase, weightKg: number): number {
  return (phase.targetWeightKg - weightKg) * PHASE_DIRECTION[phase.type];
}

/** Returns when `phase` ends at its planned rate from `weightKg` on `date`; at least a day later. */
export function estimateEndDate(phase: Phase, date: LocalDate, weightKg: number): LocalDate | null {
  if (phase.type === 'maintain') {
    return null;
  }
  const weekCount =
    calculateRemainingKg(phase, weightKg) / ((phase.weeklyRatePct / 100) * weightKg);
  const endDate = addDays(date, Math.max(1, Math.round(weekCount * DAYS_PER_WEEK)));
  const deadline = getPhaseDeadline(phase);
  return deadline !== null && deadline < endDate ? deadline : endDate;
}
