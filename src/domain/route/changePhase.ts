import type { LocalDate } from '../common/dates';
import { getAverageWeight } from '../weight/averages';
import { estimateEndDate, getCurrentPhase, getPhasesBeforeCurrent } from './phases';
import { extendToGoal, type RouteInput } from './planRoute';
import type { Phase, RouteContext, RouteState, WeighInsByYear } from './types';

/** Uses the formula's weight if there is no weigh-in, as after an unreadable storage partition. */
export function getCurrentWeight(
  route: RouteState,
  weighIns: WeighInsByYear,
  today: LocalDate,
): number {
  return getAverageWeight(weighIns, today) ?? route.formulaBasis.weightKg;
}

/** Returns the input for planning from today's 7-day average. */
export function getRouteInput(route: RouteState, context: RouteContext): RouteInput {
  return {
    heightCm: context.profile.heightCm,
    goalWeightKg: context.profile.goalWeightKg,
    weightKg: getCurrentWeight(route, context.weighIns, context.today),
    startDate: context.today,
  };
}

export function updateFormulaBasis(route: RouteState, input: RouteInput): RouteState {
  return { ...route, formulaBasis: { date: input.startDate, weightKg: input.weightKg } };
}

export function endPhase(phase: Phase, endDate: LocalDate, endWeightKg: number): Phase {
  return phase.status === 'done'
    ? phase
    : { ...phase, status: 'done', estEndDate: endDate, endWeightKg };
}

/** Ends the current phase, activates `nextPhase` and re-plans the rest of the route. */
export function startPhase(route: RouteState, nextPhase: Phase, input: RouteInput): RouteState {
  const endedPhase = endPhase(getCurrentPhase(route.phases), input.startDate, input.weightKg);
  // A phase that ends on the day it started never took effect, so the route omits it.
  const pastPhases = [...getPhasesBeforeCurrent(route.phases), endedPhase].filter(
    phase => phase.startDate < input.startDate,
  );
  return {
    ...updateFormulaBasis(route, input),
    phases: [...pastPhases, ...extendToGoal({ ...nextPhase, status: 'active' }, input)],
    isGoalCardVisible: false,
  };
}

/** Replaces the current phase with `phase`, re-estimates its end and re-plans the rest. */
export function continuePhase(route: RouteState, phase: Phase, input: RouteInput): RouteState {
  const activePhase: Phase = {
    ...phase,
    status: 'active',
    endWeightKg: null,
    estEndDate: estimateEndDate(phase, input.startDate, input.weightKg),
  };
  const phases = [...getPhasesBeforeCurrent(route.phases), ...extendToGoal(activePhase, input)];
  return { ...route, phases };
}

/** Replaces the current phase with the done `bulk`, and plans the rest from the proposed `cut`. */
export function proposeCut(
  route: RouteState,
  bulk: Phase,
  cut: Phase,
  input: RouteInput,
): RouteState {
  const phases = [...getPhasesBeforeCurrent(route.phases), bulk, ...extendToGoal(cut, input)];
  return { ...route, phases };
}
