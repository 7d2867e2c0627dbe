import blocks from '../../data/programs/blocks.json';
import fullBody from '../../data/programs/fullBody.json';
import hybridSplit from '../../data/programs/hybridSplit.json';
import upperLower from '../../data/programs/upperLower.json';
import type { TrainingDays } from '../profile/types';
import { findExercise, type Exercise, type ExerciseRole } from './exercises';

interface RepScheme {
  reps: number;
  /** A percentage of the exercise's working load. */
  loadPct: number;
}

/** All programs share the blocks, so a week has the same rep schemes after a program switch. */
interface Block {
  name: string;
  focus: string;
  schemes: Record<ExerciseRole, RepScheme>;
}

interface Slot {
  sets: number;
  /** Exercise ids. Each block takes the next one, cyclically. */
  rotation: string[];
}

export interface Program {
  name: string;
  daysPerWeek: TrainingDays;
  description: string;
  sessions: { name: string; slots: Slot[] }[];
}

export interface Prescription extends RepScheme {
  exercise: Exercise;
  sets: number;
}

const BLOCKS: readonly Block[] = blocks;
const WEEKS_PER_BLOCK = 4;
const DELOAD_SET_COUNT = 2;
export const DELOAD_LOAD_PCT = 60;
export const PROGRAM_WEEK_COUNT = BLOCKS.length * WEEKS_PER_BLOCK;

export const PROGRAMS = {
  3: fullBody,
  4: upperLower,
  5: hybridSplit,
} as Record<TrainingDays, Program>;

/** Returns 0 in a deload week. */
export function countWeeksToDeload(week: number): number {
  return WEEKS_PER_BLOCK - 1 - ((week - 1) % WEEKS_PER_BLOCK);
}

export function isDeloadWeek(week: number): boolean {
  return countWeeksToDeload(week) === 0;
}

export function getBlockIndex(week: number): number {
  return Math.floor((week - 1) / WEEKS_PER_BLOCK);
}

export function getBlock(week: number): Block {
  const block = BLOCKS[getBlockIndex(week)];
  if (!block) {
    throw new RangeError(`week must be 1 to ${PROGRAM_WEEK_COUNT}, received ${week}`);
  }
  return block;
}

export function getPrescription({ sets, rotation }: Slot, week: number): Prescription {
  const exerciseId = rotation[getBlockIndex(week) % rotation.length]!;
  const exercise = findExercise(exerciseId);
  if (!exercise) {
    throw new Error(`rotation contains "${exerciseId}", which is not an id in exercises.json`);
  }
  const { reps, loadPct } = getBlock(week).schemes[exercise.role];
  return isDeloadWeek(week)
    ? { exercise, sets: DELOAD_SET_COUNT, reps, loadPct: DELOAD_LOAD_PCT }
    : { exercise, sets, reps, loadPct };
}
