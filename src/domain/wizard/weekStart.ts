import {
  addDays,
  countDaysUntilWeekday,
  getEarliestWeekStart,
  getWeekday,
  type LocalDate,
} from '../common/dates';
import { formatDate } from '../common/formatDate';

const MAXIMUM_DAYS_AHEAD = 28;

/** Uses `replyDate` if its week includes `today` or starts within 28 days, else `wizardDate`. */
export function chooseWeekStart(
  replyDate: LocalDate,
  wizardDate: LocalDate,
  today: LocalDate,
): { weekStart: LocalDate; notice?: string } {
  if (replyDate === wizardDate) {
    return { weekStart: wizardDate };
  }
  if (replyDate >= getEarliestWeekStart(today) && replyDate <= addDays(today, MAXIMUM_DAYS_AHEAD)) {
    return {
      weekStart: replyDate,
      notice: `The reply starts on ${formatDate(replyDate)}, not ${formatDate(wizardDate)} as you asked, so its date is used.`,
    };
  }
  return {
    weekStart: wizardDate,
    notice: `The reply starts on ${formatDate(replyDate, 'dayMonthYear')}, which is too far from today, so your date is used.`,
  };
}

/** Reorders `days`, which begin on `writtenStart`, so that each keeps its weekday from `weekStart`. */
export function alignDaysToWeekdays<Day>(
  days: readonly Day[],
  writtenStart: LocalDate,
  weekStart: LocalDate,
): Day[] {
  const offset = countDaysUntilWeekday(writtenStart, getWeekday(weekStart));
  return [...days.slice(offset), ...days.slice(0, offset)];
}
