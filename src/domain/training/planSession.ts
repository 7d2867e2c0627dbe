import type { LocalDate } from '../common/dates';
import type { TrainingDays } from '../profile/types';
import { findExercise, INCREMENT_KG_BY_REGION } from './exercises';
import { clampPosition } from './position';
import { getPrescription, isDeloadWeek, PROGRAMS, type Prescription } from './programs';
import { calculateTargetKg } from './progression';
import type { ExerciseLog, Lifts, Position, Session } from './types';

function planExercise(prescription: Prescription, lifts: Lifts): ExerciseLog {
  const { exercise, sets, reps, loadPct } = prescription;
  const incrementKg = INCREMENT_KG_BY_REGION[exercise.region];
  const workingLoad = lifts[exercise.id]?.workingLoad;
  const targetKg = workingLoad
    ? calculateTargetKg(workingLoad, { loadPct, incrementKg })
    : exercise.startingWeightKg;
  return {
    exerciseId: exercise.id,
    name: exercise.name,
    isBodyweight: exercise.equipment === 'bodyweight',
    incrementKg,
    reps,
    loadPct,
    targetKg,
    sets: Array.from({ length: sets }, () => ({ weightKg: targetKg, reps, done: false })),
  };
}

/** Returns the session at `programPosition`, with each set prefilled and not done. */
export function planSession(
  daysPerWeek: TrainingDays,
  programPosition: Position,
  lifts: Lifts,
  date: LocalDate,
): Session {
  const position = clampPosition(programPosition, daysPerWeek);
  const { name, slots } = PROGRAMS[daysPerWeek].sessions[position.sessionIndex]!;
  return {
    name,
    date,
    daysPerWeek,
    position,
    isDeload: isDeloadWeek(position.week),
    exercises: slots.map(slot => planExercise(getPrescription(slot, position.week), lifts)),
  };
}

function retargetExercise(exercise: ExerciseLog, lifts: Lifts): ExerciseLog {
  const workingLoad = lifts[exercise.exerciseId]?.workingLoad;
  const targetKg = workingLoad
    ? calculateTargetKg(workingLoad, exercise)
    : (findExercise(exercise.exerciseId)?.startingWeightKg ?? exercise.targetKg);
  const sets = exercise.sets.map(set =>
    set.done || set.weightKg !== exercise.targetKg ? set : { ...set, weightKg: targetKg },
  );
  return { ...exercise, targetKg, sets };
}

/** Updates the targets of `session` from `lifts`. Done sets and edited weights are kept. */
export function retargetSession(session: Session, lifts: Lifts): Session {
  return {
    ...session,
    exercises: session.exercises.map(exercise => retargetExercise(exercise, lifts)),
  };
}
