import { countDaysBetween, type LocalDate } from '../common/dates';
import { findAdjustment } from '../targets/findAdjustment';
import { getAverageWeight } from '../weight/averages';
import { hasReachedTarget } from './advancePhase';
import { continuePhase, getRouteInput } from './changePhase';
import { replanRoute } from './editRoute';
import { getCurrentPhase, isCutDue, isUntimedCut, replaceCurrentPhase } from './phases';
import { createDirectPhase, createOpeningPhase, createTimedCut, extendToGoal } from './planRoute';
import { reviewAfterWeighIn } from './reviewRoute';
import type { Phase, RouteContext, RouteState, WeighInsByYear } from './types';

const MAXIMUM_REOPEN_DAY_COUNT = 14;

interface CorrectionContext extends RouteContext {
  /** The weigh-ins before the edit or deletion. */
  previousWeighIns: WeighInsByYear;
}

/** True if `isJustified` held before the correction and no longer does. */
function isInvalidated(
  context: CorrectionContext,
  isJustified: (weighIns: WeighInsByYear) => boolean,
): boolean {
  return isJustified(context.previousWeighIns) && !isJustified(context.weighIns);
}

/** Returns the 7-day average at `date` if the correction changed it. */
function findCorrectedAverage(context: CorrectionContext, date: LocalDate): number | undefined {
  const averageKg = getAverageWeight(context.weighIns, date);
  return averageKg === getAverageWeight(context.previousWeighIns, date) ? undefined : averageKg;
}

/** Reactivates the last done phase if it ended recently and only the wrong weight ended it. */
function reopenPhase(route: RouteState, context: CorrectionContext): RouteState {
  const donePhases = route.phases.filter(phase => phase.status === 'done');
  const phase = donePhases.at(-1);
  const endDate = phase?.estEndDate;
  const isRecent = endDate && countDaysBetween(endDate, context.today) <= MAXIMUM_REOPEN_DAY_COUNT;
  if (
    !isRecent ||
    !isInvalidated(context, weighIns => hasReachedTarget(phase, weighIns, endDate))
  ) {
    return route;
  }
  const truncatedRoute = { ...route, phases: donePhases, isGoalCardVisible: false };
  const reopenedRoute = continuePhase(truncatedRoute, phase, getRouteInput(route, context));
  // The goal may have been edited since the phase ended.
  const isTargetValid =
    phase.type === 'cut' && phase.targetWeightKg <= context.profile.goalWeightKg;
  return isTargetValid ? reopenedRoute : replanRoute(reopenedRoute, context);
}

/** Removes the current phase's adjustments that only the wrong weight justified. */
function revertAdjustments(route: RouteState, context: CorrectionContext): RouteState {
  const phase = getCurrentPhase(route.phases);
  const replaceAdjustments = (adjustments: Phase['adjustments']) =>
    replaceCurrentPhase(route.phases, { ...phase, adjustments });
  const keptAdjustments = phase.adjustments.filter(({ date, kcal }, index) => {
    const earlierPhases = replaceAdjustments(phase.adjustments.slice(0, index));
    return !isInvalidated(
      context,
      weighIns => findAdjustment(earlierPhases, weighIns, date)?.kcal === kcal,
    );
  });
  return keptAdjustments.length === phase.adjustments.length
    ? route
    : { ...route, phases: replaceAdjustments(keptAdjustments) };
}

/** True if the current phase is what a new route from its start weight would open with. */
function isOpeningPhase(route: RouteState, { profile }: RouteContext): boolean {
  const phase = getCurrentPhase(route.phases);
  const input = { ...profile, startDate: phase.startDate, weightKg: phase.startWeightKg };
  const isSameTarget = createOpeningPhase(input).targetWeightKg === phase.targetWeightKg;
  return (phase === route.phases[0] || isUntimedCut(phase)) && isSameTarget;
}

/** Plans the current phase again as it would have been planned had it started at `weightKg`. */
function recreatePhase(route: RouteState, context: RouteContext, weightKg: number): Phase {
  const phase = getCurrentPhase(route.phases);
  const input = { ...context.profile, startDate: phase.startDate, weightKg };
  if (isOpeningPhase(route, context)) {
    return createOpeningPhase(input);
  }
  if (phase.type === 'maintain') {
    return { ...phase, startWeightKg: weightKg };
  }
  const timedCut =
    phase.type === 'cut' && phase.maximumWeekCount !== null
      ? createTimedCut(input, phase.maximumWeekCount)
      : null;
  return timedCut ?? createDirectPhase(input);
}

function correctStartWeight(route: RouteState, context: CorrectionContext): RouteState {
  const phase = getCurrentPhase(route.phases);
  const weightKg = findCorrectedAverage(context, phase.startDate);
  if (weightKg === undefined || isCutDue(route.phases)) {
    return route;
  }
  const recreatedPhase = recreatePhase(route, context, weightKg);
  const adjustments = recreatedPhase.type === phase.type ? phase.adjustments : [];
  const phases = [
    ...route.phases.filter(({ status }) => status === 'done'),
    ...extendToGoal({ ...recreatedPhase, status: 'active', adjustments }, context.profile),
  ];
  return { ...route, phases };
}

function correctFormulaBasis(route: RouteState, context: CorrectionContext): RouteState {
  const { date } = route.formulaBasis;
  const weightKg = findCorrectedAverage(context, date);
  return weightKg === undefined ? route : { ...route, formulaBasis: { date, weightKg } };
}

const CORRECTION_STEPS = [reopenPhase, revertAdjustments, correctStartWeight, correctFormulaBasis];

/** Reverts what depended on an edited or deleted weigh-in, then reviews the corrected data. */
export function applyCorrection(route: RouteState, context: CorrectionContext): RouteState {
  const correctedRoute = CORRECTION_STEPS.reduce((result, step) => step(result, context), route);
  const isChanged = correctedRoute !== route;
  return reviewAfterWeighIn(correctedRoute, context, isChanged ? [{ kind: 'correction' }] : []);
}
