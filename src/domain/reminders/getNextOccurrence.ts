import { addDays, DAYS_PER_WEEK, getWeekday, toLocalDate, type Weekday } from '../common/dates';

/** Returns the first instant later than `after` at local `time` (`HH:mm`), on `weekday` if given. */
export function getNextOccurrence(after: Date, time: string, weekday?: Weekday): Date {
  const today = toLocalDate(after);
  const getOccurrence = (dayOffset: number) => new Date(`${addDays(today, dayOffset)}T${time}:00`);

  const periodDays = weekday === undefined ? 1 : DAYS_PER_WEEK;
  const dayOffset =
    weekday === undefined ? 0 : (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const occurrence = getOccurrence(dayOffset);
  return occurrence > after ? occurrence : getOccurrence(dayOffset + periodDays);
}
