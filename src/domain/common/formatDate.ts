import { format } from 'date-fns/format';
import { addDays, DAYS_PER_WEEK, toLocalNoon, type LocalDate } from './dates';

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

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle = 'shortWeekdayDayMonth'): string {
  return format(toLocalNoon(date), DATE_PATTERNS[style]);
}

/** Returns `18 – 24 January`, or `29 Jan – 4 Feb` for a week that spans two months. */
export function formatWeekRange(weekStart: LocalDate): string {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return isOneMonth
    ? `${formatDate(weekStart, 'day')} – ${formatDate(weekEnd, 'dayMonth')}`
    : `${formatDate(weekStart, 'shortDayMonth')} – ${formatDate(weekEnd, 'shortDayMonth')}`;
}
