import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEarliestWeekStart,
  getWeekEnd,
  type LocalDate,
} from '../common/dates';
import {
  createPlannedMealId,
  isEaten,
  listDayMeals,
  normalizeMeals,
  resolveMeal,
} from './plannedMeals';
import { DAY_INDEXES, listEffectiveDays, type PlanDay } from './schedule';
import { addManualItem } from './shopping';
import type { WeekPlan } from './types';

/** Returns the effective days of `plan` that fall in the 7 days from `weekStart`. */
function listOverlappedDays(plan: WeekPlan, weekStart: LocalDate): PlanDay[] {
  const weekEnd = getWeekEnd(weekStart);
  return listEffectiveDays(plan).filter(({ date }) => date >= weekStart && date <= weekEnd);
}

/** Returns the plans that would lose days to a plan starting on `weekStart`, earliest first. */
export function findConflictingPlans(plans: readonly WeekPlan[], weekStart: LocalDate): WeekPlan[] {
  // The string comparison rules out almost all of a long history before any date arithmetic.
  const earliestWeekStart = getEarliestWeekStart(weekStart);
  return plans
    .filter(plan => plan.weekStart >= earliestWeekStart)
    .filter(plan => listOverlappedDays(plan, weekStart).length > 0)
    .sort((first, second) => countDaysBetween(second.weekStart, first.weekStart));
}

/** The ticks of the overlapped days are cleared, because `carryTickedMeals` moves them. */
function supersedeDays(plan: WeekPlan, weekStart: LocalDate): WeekPlan {
  const dayIndexes = listOverlappedDays(plan, weekStart).map(day => day.dayIndex);
  const supersededDayIndexes = [...plan.supersededDayIndexes, ...dayIndexes];
  return {
    ...plan,
    supersededDayIndexes,
    isReplaced: supersededDayIndexes.length === DAYS_PER_WEEK,
    meals: plan.meals.map(meal =>
      dayIndexes.includes(meal.dayIndex) ? { ...meal, eatenAt: null } : meal,
    ),
  };
}

/** A ticked meal of `overlappedDays` takes its slot in `plan`, or is appended to a shorter day. */
function carryTickedMeals(plan: WeekPlan, overlappedDays: readonly PlanDay[]): WeekPlan {
  const meals = DAY_INDEXES.flatMap(dayIndex => {
    const date = addDays(plan.weekStart, dayIndex);
    const dayMeals = listDayMeals(plan, dayIndex).map(meal => resolveMeal(plan, meal));
    const previousDay = overlappedDays.find(day => day.date === date);
    if (previousDay) {
      for (const meal of listDayMeals(previousDay.plan, previousDay.dayIndex).filter(isEaten)) {
        const slot = Math.min(meal.slot, dayMeals.length);
        const id = createPlannedMealId(dayIndex, slot);
        dayMeals[slot] = { ...resolveMeal(previousDay.plan, meal), id, dayIndex, slot };
      }
    }
    return dayMeals;
  });
  return { ...plan, ...normalizeMeals(meals) };
}

function carryManualItems(plan: WeekPlan, replacedPlans: readonly WeekPlan[]): WeekPlan {
  const items = replacedPlans.flatMap(({ shopping, currency }) =>
    shopping
      .filter(item => item.manual && !item.checked)
      .map(item => ({ ...item, price: currency === plan.currency ? item.price : null })),
  );
  return { ...plan, shopping: items.reduce(addManualItem, plan.shopping) };
}

/** Returns the records to store: `newPlan` with what carries over, then the plans that lost days. */
export function resolveOverlaps(newPlan: WeekPlan, storedPlans: readonly WeekPlan[]): WeekPlan[] {
  const conflictingPlans = findConflictingPlans(storedPlans, newPlan.weekStart);
  const overlappedDays = conflictingPlans.flatMap(plan =>
    listOverlappedDays(plan, newPlan.weekStart),
  );
  const supersededPlans = conflictingPlans.map(plan => supersedeDays(plan, newPlan.weekStart));
  const replacedPlans = supersededPlans.filter(plan => plan.isReplaced);
  return [
    carryManualItems(carryTickedMeals(newPlan, overlappedDays), replacedPlans),
    ...supersededPlans,
  ];
}
