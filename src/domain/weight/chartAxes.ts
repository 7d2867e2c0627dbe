import { addDays, countDaysBetween, type LocalDate } from '../common/dates';
import { formatDate } from '../common/formatDate';

const WEIGHT_STEPS_KG = [0.5, 1, 2, 5, 10, 20, 50, 100];
const MAXIMUM_INTERVAL_COUNT = 5;
const MINIMUM_SPAN_KG = 1;
const MONTH_LABELS_FROM_DAY_COUNT = 180;

/** Returns 3 to 6 round, ascending weights that enclose the non-empty `weightsKg`. */
export function calculateWeightTicks(weightsKg: readonly number[]): number[] {
  const spanKg = Math.max(...weightsKg) - Math.min(...weightsKg);
  const paddingKg = Math.max(0, MINIMUM_SPAN_KG - spanKg) / 2;
  const fitAxis = (stepKg: number) => {
    const firstIndex = Math.floor((Math.min(...weightsKg) - paddingKg) / stepKg);
    const lastIndex = Math.ceil((Math.max(...weightsKg) + paddingKg) / stepKg);
    return { stepKg, firstIndex, intervalCount: lastIndex - firstIndex };
  };
  const candidates = WEIGHT_STEPS_KG.map(fitAxis);
  const { stepKg, firstIndex, intervalCount } =
    candidates.find(candidate => candidate.intervalCount <= MAXIMUM_INTERVAL_COUNT) ??
    candidates.at(-1)!;
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * stepKg);
}

/** Returns the labels of the start, the middle and the end of an axis of at least 3 days. */
export function formatDateTicks(startDate: LocalDate, endDate: LocalDate): string[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const style = dayCount >= MONTH_LABELS_FROM_DAY_COUNT ? 'shortMonthYear' : 'shortDayMonth';
  const middleDate = addDays(startDate, Math.round(dayCount / 2));
  return [startDate, middleDate, endDate].map(date => formatDate(date, style));
}
