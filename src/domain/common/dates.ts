import { z } from 'zod';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** An instant as an ISO 8601 string in UTC. */
export const timestampSchema = z.iso.datetime();

/** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
export type Weekday = number;
export const weekdaySchema = z.int().min(0).max(6);
export const MONDAY: Weekday = 1;

export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the days since 1970-01-01. UTC arithmetic makes it independent of clock changes. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

/** Returns 0 to 6: the days from `date` to the first `weekday` on or after it. */
export function countDaysUntilWeekday(date: LocalDate, weekday: Weekday): number {
  return (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getMondayOnOrBefore(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) - MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

/** Returns the first day of the earliest 7-day period that includes `date`. */
export function getEarliestWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - DAYS_PER_WEEK);
}

export function listWeekDates(startDate: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(startDate, offset));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function calculateAge(birthYear: number, date: LocalDate): number {
  return getYear(date) - birthYear;
}

export function toLocalDate(instant: Date): LocalDate {
  const utcMidnight = Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate());
  return fromDayNumber(utcMidnight / MILLISECONDS_PER_DAY);
}

/** Returns noon of `date` in the device's time zone, which exists on every clock-change day. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}
