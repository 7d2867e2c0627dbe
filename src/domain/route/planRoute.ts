import type { LocalDate } from '../common/dates';
import { clamp, roundToDecimals } from '../common/numbers';
import { calculateWeightAtBmi, MAXIMUM_BMI, MINIMUM_BMI, type GoalInput } from './limits';
import { estimateEndDate, isUntimedCut, PHASE_DIRECTION, WEEKLY_RATE_PCT } from './phases';
import type { Phase, PhaseType } from './types';

export interface RouteInput extends GoalInput {
  startDate: LocalDate;
}

export const MINIMUM_CUT_WEEK_COUNT = 4;
export const MAXIMUM_CUT_WEEK_COUNT = 8;

const MAXIMUM_BULK_WEEK_COUNT = 24;
const BULK_FIRST_BELOW_BMI = 25;
const OPENING_CUT_TARGET_BMI = 24;
const TIMED_CUT_MINIMUM_BMI = 20;

function createPhase(
  type: PhaseType,
  { startDate, weightKg }: RouteInput,
  targetWeightKg: number,
  maximumWeekCount: number | null = null,
): Phase {
  const phase: Phase = {
    id: `${type}-${startDate}`,
    type,
    startDate,
    startWeightKg: weightKg,
    targetWeightKg,
    weeklyRatePct: WEEKLY_RATE_PCT[type],
    estEndDate: null,
    status: 'planned',
    maximumWeekCount,
    endWeightKg: null,
    adjustments: [],
  };
  return { ...phase, estEndDate: estimateEndDate(phase, startDate, weightKg) };
}

function projectWeight(type: PhaseType, weightKg: number, weekCount: number): number {
  const changeRatio = (PHASE_DIRECTION[type] * WEEKLY_RATE_PCT[type] * weekCount) / 100;
  return roundToDecimals(weightKg * (1 + changeRatio), 6);
}

export function calculateBulkTarget(startWeightKg: number, goalWeightKg: number): number {
  return Math.min(goalWeightKg, projectWeight('bulk', startWeightKg, MAXIMUM_BULK_WEEK_COUNT));
}

/** Returns a cut of `weekCount` weeks between two bulks, or null under `TIMED_CUT_MINIMUM_BMI`. */
export function createTimedCut(input: RouteInput, weekCount: number): Phase | null {
  return input.weightKg < calculateWeightAtBmi(TIMED_CUT_MINIMUM_BMI, input.heightCm)
    ? null
    : createPhase('cut', input, projectWeight('cut', input.weightKg, weekCount), weekCount);
}

/** Returns the phase toward the goal, without an opening cut. A cut stops at `MINIMUM_BMI`. */
export function createDirectPhase(input: RouteInput): Phase {
  const { heightCm, weightKg, goalWeightKg } = input;
  if (goalWeightKg > weightKg) {
    const targetWeightKg = calculateBulkTarget(weightKg, goalWeightKg);
    return createPhase('bulk', input, targetWeightKg, MAXIMUM_BULK_WEEK_COUNT);
  }
  const targetWeightKg = clamp(goalWeightKg, calculateWeightAtBmi(MINIMUM_BMI, heightCm), weightKg);
  return createPhase(targetWeightKg < weightKg ? 'cut' : 'maintain', input, targetWeightKg);
}

export function createOpeningPhase(input: RouteInput): Phase {
  const { heightCm, weightKg, goalWeightKg } = input;
  const cutTargetKg = calculateWeightAtBmi(OPENING_CUT_TARGET_BMI, heightCm);
  const startsWithBulk =
    goalWeightKg > weightKg && weightKg < calculateWeightAtBmi(BULK_FIRST_BELOW_BMI, heightCm);
  // The opening cut is followed by a bulk to the goal, which must not lead to over `MAXIMUM_BMI`.
  const canBulkAfterCut =
    goalWeightKg > cutTargetKg && goalWeightKg <= calculateWeightAtBmi(MAXIMUM_BMI, heightCm);
  return !startsWithBulk && weightKg > cutTargetKg && canBulkAfterCut
    ? createPhase('cut', input, cutTargetKg)
    : createDirectPhase(input);
}

/** Returns the phase after `endedPhase`. `input` has the date and weight at which that one ends. */
export function createNextPhase(endedPhase: Phase, input: RouteInput): Phase {
  if (isUntimedCut(endedPhase) && endedPhase.targetWeightKg >= input.goalWeightKg) {
    return createPhase('maintain', input, endedPhase.targetWeightKg);
  }
  if (input.weightKg >= input.goalWeightKg) {
    return createPhase('maintain', input, input.goalWeightKg);
  }
  const cut = endedPhase.type === 'bulk' ? createTimedCut(input, MINIMUM_CUT_WEEK_COUNT) : null;
  return cut ?? createDirectPhase(input);
}

/** Returns `phase` and the planned phases after it, up to the closing maintain phase. */
export function extendToGoal(phase: Phase, goal: Omit<GoalInput, 'weightKg'>): Phase[] {
  if (phase.estEndDate === null) {
    return [phase];
  }
  const input = { ...goal, startDate: phase.estEndDate, weightKg: phase.targetWeightKg };
  return [phase, ...extendToGoal(createNextPhase(phase, input), goal)];
}

export function planRoute(input: RouteInput): Phase[] {
  return extendToGoal({ ...createOpeningPhase(input), status: 'active' }, input);
}
