import { addDays, DAYS_PER_WEEK, type LocalDate } from '../common/dates';
import { calculateMeanWeight, getWeekWindow } from '../weight/averages';
import { findLatestWeighIn } from '../weight/weighIns';
import { continuePhase, endPhase, getRouteInput, proposeCut, startPhase } from './changePhase';
import {
  calculateRemainingKg,
  getCurrentPhase,
  getPhaseDeadline,
  replaceCurrentPhase,
} from './phases';
import { createNextPhase } from './planRoute';
import type { Phase, RouteContext, RouteState, WeighIn, WeighInsByYear } from './types';

const CONFIRMING_WEIGH_IN_COUNT = 3;

/** Requires 3 weigh-ins in the 7-day window, or 2 consecutive weekly averages, past the target. */
export function hasReachedTarget(phase: Phase, weighIns: WeighInsByYear, date: LocalDate): boolean {
  const latestDate = findLatestWeighIn(weighIns, date)?.date;
  if (phase.type === 'maintain' || latestDate === undefined || latestDate <= phase.startDate) {
    return false;
  }
  const isPastTarget = (weekWindow: WeighIn[]) =>
    weekWindow.length > 0 && calculateRemainingKg(phase, calculateMeanWeight(weekWindow)) <= 0;
  const currentWindow = getWeekWindow(weighIns, latestDate);
  return (
    isPastTarget(currentWindow) &&
    (currentWindow.length >= CONFIRMING_WEIGH_IN_COUNT ||
      isPastTarget(getWeekWindow(weighIns, addDays(latestDate, -DAYS_PER_WEEK))))
  );
}

function findEndDate(phase: Phase, { weighIns, today }: RouteContext): LocalDate | null {
  if (phase.status === 'done') {
    return phase.estEndDate;
  }
  const deadline = getPhaseDeadline(phase);
  if (deadline !== null && deadline <= today) {
    return deadline;
  }
  return hasReachedTarget(phase, weighIns, today) ? today : null;
}

/**
 * Ends the current phase if its weight or its time limit is reached. The next phase starts at once,
 * except a cut, which is only proposed. An estimate that has passed moves forward.
 */
export function advancePhase(route: RouteState, context: RouteContext): RouteState {
  const phase = getCurrentPhase(route.phases);
  const input = getRouteInput(route, context);
  const endDate = findEndDate(phase, context);
  if (endDate === null) {
    const isOverdue = phase.estEndDate !== null && phase.estEndDate < context.today;
    return isOverdue ? continuePhase(route, phase, input) : route;
  }

  const endedPhase = endPhase(phase, endDate, input.weightKg);
  const nextPhase = createNextPhase(endedPhase, input);
  // One high weigh-in while a cut is due is not enough to declare the goal reached.
  const isGoalUnconfirmed =
    phase.status === 'done' &&
    nextPhase.type === 'maintain' &&
    !hasReachedTarget(
      { ...phase, targetWeightKg: input.goalWeightKg },
      context.weighIns,
      context.today,
    );
  if (isGoalUnconfirmed) {
    return route;
  }
  if (nextPhase.type === 'cut') {
    return proposeCut(route, endedPhase, nextPhase, input);
  }
  const endedRoute = { ...route, phases: replaceCurrentPhase(route.phases, endedPhase) };
  return {
    ...startPhase(endedRoute, nextPhase, input),
    isGoalCardVisible: nextPhase.type === 'maintain',
  };
}
