import { addDays, type LocalDate } from '../common/dates';
import { isEaten, listDayMeals } from './plannedMeals';
import type { PlanDay } from './schedule';

export const ADHERENCE_WINDOW_DAYS = 7;

/**
 * Returns ticked ÷ planned meals over the 7 days that end on `today`, or null if none count.
 * The unticked meals of `today` do not count.
 */
export function calculateAdherence(schedule: readonly PlanDay[], today: LocalDate): number | null {
  const firstDate = addDays(today, 1 - ADHERENCE_WINDOW_DAYS);
  const countedMeals = schedule
    .filter(({ date }) => date >= firstDate && date <= today)
    .flatMap(({ plan, dayIndex, date }) =>
      listDayMeals(plan, dayIndex).filter(meal => date < today || isEaten(meal)),
    );
  return countedMeals.length > 0 ? countedMeals.filter(isEaten).length / countedMeals.length : null;
}
