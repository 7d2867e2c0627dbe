import {
  addDays,
  countDaysUntilWeekday,
  DAYS_PER_WEEK,
  toLocalDate,
  type Weekday,
} from '../common/dates';

/** Returns the first instant later than `after` at local `time` (`HH:mm`), on `weekday` if given. */
export function getNextOccurrence(after: Date, time: string, weekday?: Weekday): Date {
  const today = toLocalDate(after);
  const getOccurrence = (dayOffset: number) => new Date(`${addDays(today, dayOffset)}T${time}:00`);

  const periodDays = weekday === undefined ? 1 : DAYS_PER_WEEK;
  const dayOffset = weekday === undefined ? 0 : countDaysUntilWeekday(today, weekday);
  const occurrence = getOccurrence(dayOffset);
  return occurrence > after ? occurrence : getOccurrence(dayOffset + periodDays);
}
