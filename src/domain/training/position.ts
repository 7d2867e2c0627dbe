import type { TrainingDays } from '../profile/types';
import { PROGRAM_WEEK_COUNT } from './programs';
import type { Position } from './types';

export function getYearStart(year: number): Position {
  return { year, week: 1, sessionIndex: 0 };
}

export function isYearFinished(position: Position): boolean {
  return position.week > PROGRAM_WEEK_COUNT;
}

/** After a switch to a shorter program, `sessionIndex` can exceed the program's last index. */
export function clampPosition(position: Position, daysPerWeek: TrainingDays): Position {
  return { ...position, sessionIndex: Math.min(position.sessionIndex, daysPerWeek - 1) };
}

export function advancePosition(position: Position, daysPerWeek: TrainingDays): Position {
  const sessionIndex = position.sessionIndex + 1;
  return sessionIndex < daysPerWeek
    ? { ...position, sessionIndex }
    : { ...position, week: position.week + 1, sessionIndex: 0 };
}
