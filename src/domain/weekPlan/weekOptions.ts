import { countDaysBetween, DAYS_PER_WEEK, getWeekEnd, type LocalDate } from '../common/dates';
import { formatWeekRange } from '../common/formatDate';
import { getDayAccess, getWeekPlanStatus, listEffectiveDays } from './schedule';
import type { WeekPlan } from './types';

interface WeekOption {
  /** Absent for this week when neither today nor a later day is planned. */
  plan?: WeekPlan;
  label: string;
  /** True for the plan that covers today or, if none does, the next one to start. */
  isDefault: boolean;
}

const CURRENT_WEEK_LABEL = 'This week';

/** Returns the plans whose last day can still be changed, earliest first, with distinct labels. */
export function listWeekOptions(plans: readonly WeekPlan[], today: LocalDate): WeekOption[] {
  const openPlans = plans
    .filter(
      plan => !plan.isReplaced && getDayAccess(getWeekEnd(plan.weekStart), today) !== 'locked',
    )
    .sort((first, second) => countDaysBetween(second.weekStart, first.weekStart));
  const currentPlan = openPlans.find(plan =>
    listEffectiveDays(plan).some(day => day.date === today),
  );
  const nextPlan = openPlans.find(plan => getWeekPlanStatus(plan, today) === 'draft');
  const lastPlan = openPlans.filter(plan => getWeekPlanStatus(plan, today) === 'archived').at(-1);

  function getLabel(plan: WeekPlan): string {
    if (plan === currentPlan) {
      return CURRENT_WEEK_LABEL;
    }
    if (plan === nextPlan && countDaysBetween(today, plan.weekStart) <= DAYS_PER_WEEK) {
      return 'Next week';
    }
    return plan === lastPlan ? 'Last week' : formatWeekRange(plan.weekStart);
  }

  const options = openPlans.map(plan => ({
    plan,
    label: getLabel(plan),
    isDefault: plan === (currentPlan ?? nextPlan),
  }));
  const unplannedWeek = { label: CURRENT_WEEK_LABEL, isDefault: true };
  return currentPlan || nextPlan ? options : [...options, unplannedWeek];
}
