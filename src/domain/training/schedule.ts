import {
  addDays,
  getMondayOnOrBefore,
  getWeekday,
  listWeekDates,
  type LocalDate,
  type Weekday,
} from '../common/dates';
import { hasDoneSets } from './sets';
import type { Session } from './types';

export type DayStatus = 'due' | 'inProgress' | 'finished' | 'skipped' | 'rest' | 'yearFinished';

interface DayStatusInput {
  today: LocalDate;
  trainingWeekdays: readonly Weekday[];
  isYearFinished: boolean;
  activeSession: Session | null;
  latestLog: Session | undefined;
}

export function getDayStatus(input: DayStatusInput): DayStatus {
  const { today, activeSession, latestLog } = input;
  if (input.isYearFinished) {
    return 'yearFinished';
  }
  if (activeSession && hasDoneSets(activeSession)) {
    return 'inProgress';
  }
  if (activeSession?.date === today) {
    return 'due';
  }
  if (latestLog?.date === today) {
    return hasDoneSets(latestLog) ? 'finished' : 'skipped';
  }
  return input.trainingWeekdays.includes(getWeekday(today)) ? 'due' : 'rest';
}

/** Returns the first training day after `today`, or the next day if `trainingWeekdays` is empty. */
export function getNextTrainingDate(
  today: LocalDate,
  trainingWeekdays: readonly Weekday[],
): LocalDate {
  const tomorrow = addDays(today, 1);
  const dates = listWeekDates(tomorrow);
  return dates.find(date => trainingWeekdays.includes(getWeekday(date))) ?? tomorrow;
}

export interface CalendarDay {
  date: LocalDate;
  kind: 'trained' | 'training' | 'rest';
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function listCalendarDays(
  today: LocalDate,
  trainingWeekdays: readonly Weekday[],
  recentLogs: readonly Session[],
): CalendarDay[] {
  return listWeekDates(getMondayOnOrBefore(today)).map(date => {
    if (recentLogs.some(log => log.date === date && hasDoneSets(log))) {
      return { date, kind: 'trained' };
    }
    return { date, kind: trainingWeekdays.includes(getWeekday(date)) ? 'training' : 'rest' };
  });
}
