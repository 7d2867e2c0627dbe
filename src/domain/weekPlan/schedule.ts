import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekEnd,
  type LocalDate,
} from '../common/dates';
import type { WeekPlan } from './types';

type WeekPlanStatus = 'draft' | 'active' | 'archived';

/** `upcoming` days can be edited but not ticked, `open` days both, and `locked` days neither. */
export type DayAccess = 'upcoming' | 'open' | 'locked';

export interface PlanDay {
  plan: WeekPlan;
  dayIndex: number;
  date: LocalDate;
}

export const DAY_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => dayIndex);

/** The number of days after a date on which its meals can still be changed. */
export const EDIT_WINDOW_DAYS = 2;

export function getWeekPlanStatus(plan: WeekPlan, today: LocalDate): WeekPlanStatus {
  if (plan.isReplaced || today > getWeekEnd(plan.weekStart)) {
    return 'archived';
  }
  return today < plan.weekStart ? 'draft' : 'active';
}

export function getDayAccess(date: LocalDate, today: LocalDate): DayAccess {
  if (date > today) {
    return 'upcoming';
  }
  return countDaysBetween(date, today) > EDIT_WINDOW_DAYS ? 'locked' : 'open';
}

/** Returns the days of `plan` that no newer plan covers. A date is effective in at most one plan. */
export function listEffectiveDays(plan: WeekPlan): PlanDay[] {
  return DAY_INDEXES.filter(
    dayIndex => !plan.isReplaced && !plan.supersededDayIndexes.includes(dayIndex),
  ).map(dayIndex => ({ plan, dayIndex, date: addDays(plan.weekStart, dayIndex) }));
}

/** Returns the index of the first effective day from `today` on, or else of the last one. */
export function getNearestDayIndex(plan: WeekPlan, today: LocalDate): number {
  const days = listEffectiveDays(plan);
  return (days.find(day => day.date >= today) ?? days.at(-1))?.dayIndex ?? 0;
}

/** Returns the effective days of all `plans`, in date order. */
export function buildSchedule(plans: readonly WeekPlan[]): PlanDay[] {
  return plans
    .flatMap(listEffectiveDays)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns `today` if no plan covers it, else the day after the last plan ends. */
export function proposeWeekStart(schedule: readonly PlanDay[], today: LocalDate): LocalDate {
  const lastDay = schedule.at(-1);
  return lastDay && schedule.some(day => day.date === today) ? addDays(lastDay.date, 1) : today;
}

/** Returns the first date from `today` on that no plan covers. */
export function findFirstUnplannedDate(schedule: readonly PlanDay[], today: LocalDate): LocalDate {
  const plannedDates = new Set(schedule.map(day => day.date));
  let date = today;
  while (plannedDates.has(date)) {
    date = addDays(date, 1);
  }
  return date;
}

/** Returns the last planned date if it is today or tomorrow and the day after it has no plan. */
export function findImminentPlanEnd(
  schedule: readonly PlanDay[],
  today: LocalDate,
): LocalDate | undefined {
  const endDate = addDays(findFirstUnplannedDate(schedule, today), -1);
  return [today, addDays(today, 1)].includes(endDate) ? endDate : undefined;
}
