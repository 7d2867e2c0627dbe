import { formatCount, formatList, formatSignedNumber } from '../common/formatNumber';
import { haveSameMacros, type Macros } from '../common/macros';
import { toWholePercent } from '../common/numbers';
import { capitalizeText } from '../common/text';
import { PHASE_DIRECTION } from '../route/phases';
import type { PhaseType, Targets, TargetsReason } from '../route/types';
import { formatWeight } from '../weight/formatWeight';
import { SLOW_PACE_PCT } from './pace';

type AdjustmentReason = Extract<TargetsReason, { kind: 'adjustment' }>;

const LOW_ADHERENCE = 0.8;
const MAXIMUM_SUMMARY_ROW_COUNT = 3;
const PHASE_CLAUSES: Record<PhaseType, string> = {
  bulk: 'your bulk started',
  cut: 'your cut started',
  maintain: 'you moved on to maintaining',
};
const FIXED_CLAUSES = {
  onboarding: 'your starting targets',
  profile: 'you changed your profile',
  correction: 'you corrected a weigh-in',
  age: 'your age moved up with the new year',
};
const MACRO_LABELS = { proteinG: 'Protein', carbsG: 'Carbs', fatG: 'Fat' } as const;

function describeTrend({ trendPct, phaseType }: AdjustmentReason): string {
  if (Math.abs(trendPct) < SLOW_PACE_PCT) {
    return 'your weight was flat';
  }
  if (Math.sign(trendPct) === PHASE_DIRECTION[phaseType]) {
    return `you ${trendPct > 0 ? 'gained' : 'lost'} weight faster than planned`;
  }
  return `your weight went ${trendPct > 0 ? 'up' : 'down'}`;
}

function describeReason(reason: TargetsReason): string {
  switch (reason.kind) {
    case 'adjustment':
      return `${describeTrend(reason)} for ${formatCount(reason.weekCount, 'week')}`;
    case 'weight':
      return `your 7-day average moved to ${formatWeight(reason.weightKg)}`;
    case 'phase':
      return PHASE_CLAUSES[reason.phaseType];
    default:
      return FIXED_CLAUSES[reason.kind];
  }
}

function formatLine(reasons: TargetsReason[], kcal: number): string {
  const cause = capitalizeText(formatList(reasons.map(describeReason)));
  return kcal === 0 ? cause : `${cause}: ${formatSignedNumber(kcal)}\u00A0kcal`;
}

/** Returns one line for an adjustment and one for the other reasons, each with its share of kcal. */
export function describeTargetsChange(targets: Targets, previous: Macros = targets): string[] {
  const adjustment = targets.reasons.find(reason => reason.kind === 'adjustment');
  const otherReasons = targets.reasons.filter(reason => reason !== adjustment);
  const otherKcal = targets.kcal - previous.kcal - (adjustment?.kcal ?? 0);
  return [
    ...(adjustment ? [formatLine([adjustment], adjustment.kcal)] : []),
    ...(otherReasons.length > 0 ? [formatLine(otherReasons, otherKcal)] : []),
  ];
}

/** Returns `Protein +2 g · Carbs +36 g`, or an empty string if no macro changed. */
export function describeMacroChanges(targets: Macros, previous: Macros): string {
  return (['proteinG', 'carbsG', 'fatG'] as const)
    .filter(key => targets[key] !== previous[key])
    .map(key => `${MACRO_LABELS[key]} ${formatSignedNumber(targets[key] - previous[key])} g`)
    .join(' · ');
}

/** What happened to the targets over one or more consecutive rows. */
export interface TargetsChange {
  previousKcal: number;
  kcal: number;
  reasonLines: string[];
  macroChanges: string;
  /** Null unless adherence was under 80%. */
  advice: string | null;
}

function getAdherenceAdvice({ adherence }: Targets): string | null {
  return adherence !== null && adherence < LOW_ADHERENCE
    ? `You ticked ${toWholePercent(adherence)}% of that week’s meals. A new target only works once you reach it.`
    : null;
}

/** Summarises `rows` from `startIndex` on. Returns null if the figures end up unchanged. */
export function summarizeTargetsChange(
  rows: readonly Targets[],
  startIndex: number,
): TargetsChange | null {
  const previous = rows[startIndex - 1];
  const current = rows.at(-1);
  if (!previous || !current || haveSameMacros(previous, current)) {
    return null;
  }
  const firstIndex = Math.max(startIndex, rows.length - MAXIMUM_SUMMARY_ROW_COUNT);
  const recentRows = rows.slice(firstIndex);
  const adjustedRow = recentRows.filter(row => row.reasons[0]?.kind === 'adjustment').at(-1);
  return {
    previousKcal: previous.kcal,
    kcal: current.kcal,
    reasonLines: recentRows.flatMap((row, offset) =>
      describeTargetsChange(row, rows[firstIndex + offset - 1]),
    ),
    macroChanges: describeMacroChanges(current, previous),
    advice: getAdherenceAdvice(adjustedRow ?? current),
  };
}
