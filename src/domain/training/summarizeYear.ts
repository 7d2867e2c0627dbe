import { MAIN_LIFTS } from './exercises';
import { getLiftedKg, isAttempted } from './progression';
import { calculateVolumeKg, hasDoneSets } from './sets';
import type { Session } from './types';

interface YearSummary {
  sessionCount: number;
  volumeKg: number;
  mainLifts: { name: string; firstKg: number; bestKg: number }[];
}

/** `logs` is newest first. Skipped sessions are not counted. */
export function summarizeYear(logs: readonly Session[], year: number): YearSummary {
  const sessions = logs.filter(log => log.position.year === year && hasDoneSets(log));
  const attempts = sessions.flatMap(session => session.exercises).filter(isAttempted);
  const mainLifts = MAIN_LIFTS.flatMap(({ id, name }) => {
    const weightsKg = attempts.filter(attempt => attempt.exerciseId === id).map(getLiftedKg);
    const firstKg = weightsKg.at(-1);
    return firstKg === undefined ? [] : { name, firstKg, bestKg: Math.max(...weightsKg) };
  });
  return { sessionCount: sessions.length, volumeKg: calculateVolumeKg(attempts), mainLifts };
}
