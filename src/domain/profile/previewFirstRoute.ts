import { calculateAge, type LocalDate } from '../common/dates';
import type { Macros } from '../common/macros';
import { getCurrentPhase } from '../route/phases';
import { planRoute } from '../route/planRoute';
import type { Phase } from '../route/types';
import { calculateTargets } from '../targets/calculateTargets';
import type { ProfileAnswers } from './profileForm';

export interface RoutePreview {
  targets: Macros;
  phases: Phase[];
}

/** Returns the targets and phases that completing onboarding on `today` produces. */
export function previewFirstRoute(
  { profile, weightKg }: ProfileAnswers,
  today: LocalDate,
): RoutePreview {
  const { sex, heightCm, goalWeightKg, activity } = profile;
  const phases = planRoute({ heightCm, weightKg, goalWeightKg, startDate: today });
  const age = calculateAge(profile.birthYear, today);
  const phaseType = getCurrentPhase(phases).type;
  return {
    phases,
    targets: calculateTargets({ sex, age, heightCm, weightKg, activity, phaseType }),
  };
}
