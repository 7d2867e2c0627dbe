import { addDays, type LocalDate } from '../common/dates';
import { formatDate } from '../common/formatDate';
import { formatCount, formatKg, formatNumber } from '../common/formatNumber';
import type { TrainingDays } from '../profile/types';
import type { LoadChange } from './loadChanges';
import { countWeeksToDeload, getBlockIndex, PROGRAMS } from './programs';
import { FAILURE_LIMIT } from './progression';
import { countDoneSets, countSets } from './sets';
import type { ExerciseLog, Session, SetLog } from './types';

/** Returns `70 × 6`. */
export function formatSet({ weightKg, reps }: Pick<SetLog, 'weightKg' | 'reps'>): string {
  return `${formatNumber(weightKg, 2)} × ${reps}`;
}

/** Returns `72.5 kg`, or `bodyweight` and `+2.5 kg` for a bodyweight exercise. */
export function formatLoad(weightKg: number, { isBodyweight }: ExerciseLog): string {
  if (!isBodyweight) {
    return formatKg(weightKg);
  }
  return weightKg === 0 ? 'bodyweight' : `+${formatKg(weightKg)}`;
}

/** Returns `4 × 6 at 72.5 kg`. */
export function formatPrescription(exercise: ExerciseLog): string {
  return `${exercise.sets.length} × ${exercise.reps} at ${formatLoad(exercise.targetKg, exercise)}`;
}

export function formatOutcome({ exercise, outcome, failureCount }: LoadChange): string {
  switch (outcome) {
    case 'increase':
      return `Every rep done, up ${formatKg(exercise.incrementKg)}`;
    case 'repeat':
      return failureCount < FAILURE_LIMIT - 1
        ? 'Short of the plan, so it repeats'
        : 'Short again, one more try';
    case 'reset':
      return `Lighter after ${FAILURE_LIMIT} tries, to build up again`;
  }
}

/** Returns `Upper / Lower · 4 days`. */
export function formatProgramName(daysPerWeek: TrainingDays): string {
  return `${PROGRAMS[daysPerWeek].name} · ${daysPerWeek}\u00a0days`;
}

/** Returns `Squat and 5 more lifts`. */
export function formatExerciseSummary({ exercises }: Session): string {
  return `${exercises[0]?.name} and ${formatCount(exercises.length - 1, 'more lift')}`;
}

/** Returns `5 of 18 sets`. */
export function formatSetProgress({ exercises }: Session): string {
  return `${countDoneSets(exercises)} of ${countSets(exercises)} sets`;
}

/** Returns `Block 2 · deload in 2 weeks`. */
export function formatBlockProgress(week: number): string {
  const weekCount = countWeeksToDeload(week);
  const deload = ['deload week', 'deload next week'][weekCount] ?? `deload in ${weekCount} weeks`;
  return `Block ${getBlockIndex(week) + 1} · ${deload}`;
}

/** Returns `tomorrow` or `on Thursday` for a `date` within the next 7 days. */
export function formatUpcomingDay(date: LocalDate, today: LocalDate): string {
  return date === addDays(today, 1) ? 'tomorrow' : `on ${formatDate(date, 'weekday')}`;
}

/** Returns `2:05`. */
export function formatSeconds(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
