import { calculateAge } from '../common/dates';
import { haveSameMacros, type Macros } from '../common/macros';
import type { Profile } from '../profile/types';
import { getCurrentPhase, sumAdjustmentKcal } from '../route/phases';
import type { RouteContext, RouteState, TargetsReason } from '../route/types';
import { calculateTargets } from './calculateTargets';

/** Returns the formula at `route.formulaBasis` plus the current phase's adjustments. */
export function calculateRouteTargets(route: RouteState, profile: Profile): Macros {
  const phase = getCurrentPhase(route.phases);
  return calculateTargets({
    sex: profile.sex,
    age: calculateAge(profile.birthYear, route.formulaBasis.date),
    heightCm: profile.heightCm,
    weightKg: route.formulaBasis.weightKg,
    activity: profile.activity,
    phaseType: phase.type,
    adjustmentKcal: sumAdjustmentKcal(phase),
  });
}

/** Appends a row to `route.targets` if a figure differs from the last row; else returns `route`. */
export function recordTargets(
  route: RouteState,
  context: RouteContext,
  reasons: TargetsReason[],
): RouteState {
  const macros = calculateRouteTargets(route, context.profile);
  const previousTargets = route.targets.at(-1);
  if (previousTargets && haveSameMacros(macros, previousTargets)) {
    return route;
  }
  const targets = {
    ...macros,
    id: `targets-${route.targets.length + 1}`,
    effectiveFrom: context.today,
    phaseId: getCurrentPhase(route.phases).id,
    reasons,
    adherence: context.adherence,
  };
  return { ...route, targets: [...route.targets, targets] };
}
