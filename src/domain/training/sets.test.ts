import { buildExerciseLog, buildSession, buildSets } from '../../../test/buildSession';
import { applySetEdit, calculateVolumeKg, findUnfinishedExerciseIndex } from './sets';

const buildOpenSet = weightKg => ({ weightKg, reps: 6, done: false });

function editSets(sets, setIndex, changes) {
  const session = buildSession({ exercises: [buildExerciseLog({ sets })] });
  return applySetEdit(session, { exerciseIndex: 0, setIndex, changes }).exercises[0].sets;
}

describe('applySetEdit', () => {
  const listWeights = sets => sets.map(set => set.weightKg);

  test('copies a new weight to the later sets', () => {
    const sets = editSets([70, 70, 70].map(buildOpenSet), 1, { weightKg: 65 });
    expect(listWeights(sets)).toEqual([70, 65, 65]);
  });

  test('keeps a later set that has its own weight', () => {
    const sets = editSets([70, 60].map(buildOpenSet), 0, { weightKg: 75 });
    expect(listWeights(sets)).toEqual([75, 60]);
  });

  test('keeps a later set that is done', () => {
    expect(listWeights(editSets(buildSets(70), 0, { weightKg: 75 }))).toEqual([75, 70, 70]);
  });

  test('applies new reps to one set only', () => {
    const sets = editSets([70, 70].map(buildOpenSet), 0, { reps: 4 });
    expect(sets.map(set => set.reps)).toEqual([4, 6]);
  });
});

test('calculateVolumeKg counts done sets only', () => {
  const sets = [...buildSets(70, [6, 5]), buildOpenSet(70)];
  expect(calculateVolumeKg([buildExerciseLog({ sets })])).toBe(770);
});

describe('findUnfinishedExerciseIndex', () => {
  const finished = buildExerciseLog();
  const unfinished = buildExerciseLog({ sets: [buildOpenSet(70)] });

  test('prefers an exercise at or after startIndex', () => {
    expect(findUnfinishedExerciseIndex([unfinished, finished, unfinished], 1)).toBe(2);
  });

  test('wraps around to an earlier exercise', () => {
    expect(findUnfinishedExerciseIndex([unfinished, finished, finished], 1)).toBe(0);
  });

  test('returns null when every set is done', () => {
    expect(findUnfinishedExerciseIndex([finished, finished])).toBeNull();
  });
});
