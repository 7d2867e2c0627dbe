import {
  countDaysUntilWeekday,
  DAYS_PER_WEEK,
  toDayNumber,
  type LocalDate,
} from '../../common/dates';
import { parseDate } from './parseDate';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY_NAME =
  /(?:^|[^a-z])(sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|[a-z]{0,3}day)?(?![a-z])/gi;
const DAY_NUMBER = /^(?:day[ _-]?)?(\d)(?!\d)/i;

export interface LabelledDay {
  label: unknown;
  day: unknown;
}

function getWeekdayRank(label: string, weekStart: LocalDate): number {
  const names = [...label.matchAll(WEEKDAY_NAME)];
  const weekday = WEEKDAY_PREFIXES.indexOf(names[0]?.[1]?.toLowerCase() ?? '');
  return names.length === 1 ? countDaysUntilWeekday(weekStart, weekday) : NaN;
}

/** Each returns a label's sort key, or NaN. A day number overrides the weekday in `Day 1 (Mon)`. */
const RANK_READERS: ((label: string, weekStart: LocalDate) => number)[] = [
  label => toDayNumber(parseDate(label) ?? ''),
  label => (/^day/i.test(label) ? Number(DAY_NUMBER.exec(label)?.[1]) : NaN),
  getWeekdayRank,
  label => Number(DAY_NUMBER.exec(label)?.[1]),
];

interface DayOrder {
  days: LabelledDay[];
  isByWeekday: boolean;
}

/** Sorts by date, number or weekday. Returns null unless the labels are distinct days of one week. */
export function orderDays(days: LabelledDay[], weekStart: LocalDate): DayOrder | null {
  if (days.some(({ label }) => typeof label !== 'string' && typeof label !== 'number')) {
    return null;
  }
  for (const readRank of RANK_READERS) {
    const rankedDays = days
      .map(entry => ({ entry, rank: readRank(String(entry.label), weekStart) }))
      .sort((first, second) => first.rank - second.rank);
    const ranks = rankedDays.map(({ rank }) => rank);
    const isOneWeek = Math.max(...ranks) - Math.min(...ranks) < DAYS_PER_WEEK;
    if (isOneWeek && new Set(ranks).size === days.length) {
      return {
        days: rankedDays.map(({ entry }) => entry),
        isByWeekday: readRank === getWeekdayRank,
      };
    }
  }
  return null;
}

/** Tests for labels such as 3, 4, 5, 6, 0, 1, 2, which number the weekdays and are in order. */
export function hasConsecutiveNumbers(days: LabelledDay[]): boolean {
  const firstNumber = Number(days[0]?.label);
  return days.every(
    ({ label }, index) => Number(label) % DAYS_PER_WEEK === (firstNumber + index) % DAYS_PER_WEEK,
  );
}
