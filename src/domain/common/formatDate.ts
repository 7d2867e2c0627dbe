import { format } from 'date-fns/format';
import { getWeekEnd, getYear, toLocalNoon, type LocalDate } from './dates';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  day: 'd',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE, d MMMM',
  shortWeekdayDayMonth: 'EEE d MMM',
  dayMonthYear: 'd MMM yyyy',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle = 'shortWeekdayDayMonth'): string {
  return format(toLocalNoon(date), DATE_PATTERNS[style]);
}

/** Returns `18 – 24 January`, or `29 Jan – 4 Feb` for a week that spans two months. */
export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = getWeekEnd(weekStart);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return isOneMonth
    ? `${formatDate(weekStart, 'day')} – ${formatDate(weekEnd, 'dayMonth')}`
    : `${formatDate(weekStart, 'shortDayMonth')} – ${formatDate(weekEnd, 'shortDayMonth')}`;
}

/** Omits the year if it is the year of `referenceDate`. */
export function formatNearDate(date: LocalDate, referenceDate: LocalDate): string {
  const isSameYear = getYear(date) === getYear(referenceDate);
  return formatDate(date, isSameYear ? 'shortDayMonth' : 'dayMonthYear');
}
