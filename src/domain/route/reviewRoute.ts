import { getMondayOnOrBefore, getYear } from '../common/dates';
import { findAdjustment } from '../targets/findAdjustment';
import { calculateRouteTargets, recordTargets } from '../targets/recordTargets';
import { advancePhase } from './advancePhase';
import { getRouteInput, updateFormulaBasis } from './changePhase';
import { getCurrentPhase, isCutDue, replaceCurrentPhase } from './phases';
import type { RouteContext, RouteState, TargetsReason } from './types';

/** Applies the adjustment that the weigh-ins justify, unless the kcal minimum would cancel it. */
function applyAdjustment(
  route: RouteState,
  context: RouteContext,
  otherReasons: TargetsReason[],
): RouteState {
  const adjustment = isCutDue(route.phases)
    ? null
    : findAdjustment(route.phases, context.weighIns, context.today);
  if (adjustment) {
    const phase = getCurrentPhase(route.phases);
    const adjustedPhase = { ...phase, adjustments: [...phase.adjustments, adjustment] };
    const adjustedRoute = { ...route, phases: replaceCurrentPhase(route.phases, adjustedPhase) };
    const kcal =
      calculateRouteTargets(adjustedRoute, context.profile).kcal -
      calculateRouteTargets(route, context.profile).kcal;
    if (kcal !== 0) {
      const reason: TargetsReason = {
        kind: 'adjustment',
        ...adjustment,
        kcal,
        phaseType: phase.type,
      };
      return recordTargets(adjustedRoute, context, [reason, ...otherReasons]);
    }
  }
  return recordTargets(route, context, otherReasons);
}

/** Runs `review` after `advancePhase`, unless a new phase starts and so sets the targets itself. */
function advanceAndReview(
  route: RouteState,
  context: RouteContext,
  review: (advancedRoute: RouteState) => RouteState,
): RouteState {
  const advancedRoute = advancePhase(route, context);
  const phase = getCurrentPhase(advancedRoute.phases);
  return phase.id === getCurrentPhase(route.phases).id
    ? review(advancedRoute)
    : recordTargets(advancedRoute, context, [{ kind: 'phase', phaseType: phase.type }]);
}

/** `reasons` explains any change of figures that `route` holds and has not yet recorded. */
export function reviewAfterWeighIn(
  route: RouteState,
  context: RouteContext,
  reasons: TargetsReason[] = [],
): RouteState {
  return advanceAndReview(route, context, advancedRoute =>
    applyAdjustment(advancedRoute, context, reasons),
  );
}

function runWeeklyReview(route: RouteState, context: RouteContext): RouteState {
  const input = getRouteInput(route, context);
  const updatedRoute = updateFormulaBasis(route, input);
  const reasons: TargetsReason[] = [];
  if (input.weightKg !== route.formulaBasis.weightKg) {
    reasons.push({ kind: 'weight', weightKg: input.weightKg });
  }
  if (getYear(context.today) !== getYear(route.formulaBasis.date)) {
    reasons.push({ kind: 'age' });
  }
  return applyAdjustment(updatedRoute, context, reasons);
}

/** Applies time limits, and the weekly review if a Monday has begun since the last one. */
export function reviewForDate(route: RouteState, context: RouteContext): RouteState {
  const isWeeklyReviewDue = route.formulaBasis.date < getMondayOnOrBefore(context.today);
  return advanceAndReview(route, context, advancedRoute =>
    isWeeklyReviewDue ? runWeeklyReview(advancedRoute, context) : advancedRoute,
  );
}
