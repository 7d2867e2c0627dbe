import { getYear, type LocalDate } from './dates';
import { formatDate } from './formatDate';

/** Omits the year if it is the year of `referenceDate`. */
export function formatNearDate(date: LocalDate, referenceDate: LocalDate): string {
  const isSameYear = getYear(date) === getYear(referenceDate);
  return formatDate(date, isSameYear ? 'shortDayMonth' : 'dayMonthYear');
}
