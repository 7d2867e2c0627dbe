import type { Profile } from '../profile/types';
import { recordTargets } from '../targets/recordTargets';
import { advancePhase } from './advancePhase';
import { continuePhase, getRouteInput, startPhase, updateFormulaBasis } from './changePhase';
import { calculateRemainingKg, getCurrentPhase, isCutDue, isUntimedCut } from './phases';
import {
  calculateBulkTarget,
  createDirectPhase,
  createNextPhase,
  createOpeningPhase,
  createTimedCut,
  planRoute,
  type RouteInput,
} from './planRoute';
import type { Phase, RouteContext, RouteState } from './types';

export const EMPTY_ROUTE: RouteState = {
  phases: [],
  targets: [],
  formulaBasis: { date: '1970-01-01', weightKg: 0 },
  seenTargetsCount: 0,
  isGoalCardVisible: false,
};

/** `context.weighIns` must hold the onboarding weight. */
export function createRoute(context: RouteContext): RouteState {
  const input = getRouteInput(EMPTY_ROUTE, context);
  const route = { ...updateFormulaBasis(EMPTY_ROUTE, input), phases: planRoute(input) };
  return { ...recordTargets(route, context, [{ kind: 'onboarding' }]), seenTargetsCount: 1 };
}

function choosePhase(route: RouteState, context: RouteContext, phase: Phase): RouteState {
  const startedRoute = startPhase(route, phase, getRouteInput(route, context));
  return recordTargets(startedRoute, context, [{ kind: 'phase', phaseType: phase.type }]);
}

/** Starts the due cut with a length of `weekCount` weeks. Returns `route` if no cut is due. */
export function startDueCut(
  route: RouteState,
  context: RouteContext,
  weekCount: number,
): RouteState {
  const cut = createTimedCut(getRouteInput(route, context), weekCount);
  return cut && isCutDue(route.phases) ? choosePhase(route, context, cut) : route;
}

/** True for a due cut and for an active cut that a bulk follows. */
export function canSkipCut(phases: readonly Phase[], goalWeightKg: number): boolean {
  const phase = getCurrentPhase(phases);
  return isCutDue(phases) || (phase.type === 'cut' && phase.targetWeightKg < goalWeightKg);
}

/** Starts the direct phase to the goal today. Returns `route` if there is no cut to skip. */
export function skipCurrentCut(route: RouteState, context: RouteContext): RouteState {
  const input = getRouteInput(route, context);
  if (!canSkipCut(route.phases, input.goalWeightKg)) {
    return route;
  }
  const phase = getCurrentPhase(route.phases);
  const isPastGoal = !isUntimedCut(phase) && input.weightKg >= input.goalWeightKg;
  return choosePhase(
    route,
    context,
    isPastGoal ? createNextPhase(phase, input) : createDirectPhase(input),
  );
}

/** Returns `phase` with the target of `firstPhase`, or null if `phase` cannot continue as it. */
function retargetPhase(phase: Phase, firstPhase: Phase, input: RouteInput): Phase | null {
  if (phase.status === 'done' || phase.type !== firstPhase.type) {
    return null;
  }
  const targetWeightKg =
    phase.type === 'bulk'
      ? calculateBulkTarget(phase.startWeightKg, input.goalWeightKg)
      : firstPhase.targetWeightKg;
  const retargeted = { ...phase, targetWeightKg, maximumWeekCount: firstPhase.maximumWeekCount };
  const isDirectionKept =
    phase.type === 'maintain' || calculateRemainingKg(retargeted, phase.startWeightKg) > 0;
  return isDirectionKept ? retargeted : null;
}

/** A phase that still leads to the goal continues, so that it keeps its adjustments and limit. */
export function replanRoute(
  route: RouteState,
  context: RouteContext,
  previous = context.profile,
): RouteState {
  const phase = getCurrentPhase(route.phases);
  const input = getRouteInput(route, context);
  const isStillGaining =
    phase.maximumWeekCount !== null &&
    input.goalWeightKg > input.weightKg &&
    input.heightCm === previous.heightCm;
  if (isStillGaining && isCutDue(route.phases)) {
    return advancePhase(route, context);
  }
  if (isStillGaining && phase.type === 'cut' && phase.targetWeightKg < input.goalWeightKg) {
    return continuePhase(route, phase, input);
  }
  const firstPhase = isStillGaining ? createDirectPhase(input) : createOpeningPhase(input);
  const continuedPhase = retargetPhase(phase, firstPhase, input);
  return continuedPhase
    ? continuePhase(route, continuedPhase, input)
    : startPhase(route, firstPhase, input);
}

const FORMULA_FIELDS = ['sex', 'birthYear', 'heightCm', 'activity', 'goalWeightKg'] as const;

/** Applies the change from `previous` to `context.profile`. */
export function applyProfileEdit(
  route: RouteState,
  context: RouteContext,
  previous: Profile,
): RouteState {
  const { profile } = context;
  if (FORMULA_FIELDS.every(field => profile[field] === previous[field])) {
    return route;
  }
  const isRouteAffected =
    profile.goalWeightKg !== previous.goalWeightKg || profile.heightCm !== previous.heightCm;
  const plannedRoute = isRouteAffected ? replanRoute(route, context, previous) : route;
  const updatedRoute = updateFormulaBasis(plannedRoute, getRouteInput(route, context));
  return recordTargets(updatedRoute, context, [{ kind: 'profile' }]);
}
