import { getYear, type LocalDate } from '../common/dates';
import { formatDate, formatNearDate } from '../common/formatDate';
import { formatNumber } from '../common/formatNumber';
import { formatWeight, formatWeightValue } from '../weight/formatWeight';
import type { Phase } from './types';

/** Returns `65.0 → 70.5 kg`, with the actual end weight if the phase is done, or `at 75.0 kg`. */
export function describePhaseWeights(phase: Phase): string {
  return phase.type === 'maintain'
    ? `at ${formatWeight(phase.targetWeightKg)}`
    : `${formatWeightValue(phase.startWeightKg)} → ${formatWeight(phase.endWeightKg ?? phase.targetWeightKg)}`;
}

/** Returns `11 Jan – 28 Jun`, `26 Jul 2027 – 10 Jan 2028` or `From 4 May 2028`. */
export function describePhaseDates({ startDate, estEndDate }: Phase, today: LocalDate): string {
  if (estEndDate === null) {
    return `From ${formatNearDate(startDate, today)}`;
  }
  const isOneYear = getYear(startDate) === getYear(estEndDate);
  const end = isOneYear
    ? formatNearDate(estEndDate, today)
    : formatDate(estEndDate, 'dayMonthYear');
  return `${formatNearDate(startDate, estEndDate)} – ${end}`;
}

/** Returns `Goal 75 kg · around May 2028`, or `Maintaining 75 kg` once the goal is reached. */
export function describeGoalEstimate(phases: readonly Phase[]): string {
  const { status, startDate, targetWeightKg } = phases.at(-1)!;
  const goal = `${formatNumber(targetWeightKg, 1)} kg`;
  return status === 'active'
    ? `Maintaining ${goal}`
    : `Goal ${goal} · around ${formatDate(startDate, 'shortMonthYear')}`;
}
