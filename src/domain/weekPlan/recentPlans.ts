import { addDays, getEarliestWeekStart, type LocalDate } from '../common/dates';
import { ADHERENCE_WINDOW_DAYS } from './adherence';
import type { WeekPlan } from './types';

/** Returns the plan with the latest `weekStart` on or before `today` that is not replaced. */
export function findLastStartedPlan(
  plans: readonly WeekPlan[],
  today: LocalDate,
): WeekPlan | undefined {
  return plans
    .filter(plan => !plan.isReplaced && plan.weekStart <= today)
    .reduce<WeekPlan | undefined>(
      (last, plan) => (last && last.weekStart > plan.weekStart ? last : plan),
      undefined,
    );
}

/** Returns the plans with a day in or after the adherence window, and the last one that started. */
export function listRecentPlans(plans: readonly WeekPlan[], today: LocalDate): WeekPlan[] {
  const firstAdherenceDate = addDays(today, 1 - ADHERENCE_WINDOW_DAYS);
  const earliestWeekStart = getEarliestWeekStart(firstAdherenceDate);
  const lastStartedPlan = findLastStartedPlan(plans, today);
  return plans.filter(
    plan => plan === lastStartedPlan || (!plan.isReplaced && plan.weekStart >= earliestWeekStart),
  );
}
