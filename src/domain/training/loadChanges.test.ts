import { buildExerciseLog, buildSession, buildSets } from '../../../test/buildSession';
import { calculateChangeSinceLastKg, listLoadChanges } from './loadChanges';
import { applySession } from './progression';

const SUCCESS = buildSession();
const FAILURE = buildSession({ exercises: [buildExerciseLog({ sets: buildSets(70, [6, 6, 5]) })] });

describe('listLoadChanges', () => {
  const listLatestChanges = (...sessions) =>
    listLoadChanges(sessions.at(-1), sessions.reduce(applySession, {}));

  test('reports an increase after a success', () => {
    expect(listLatestChanges(SUCCESS)).toMatchObject([{ outcome: 'increase', nextKg: 72.5 }]);
  });

  test('reports a repeat with the failure count', () => {
    expect(listLatestChanges(FAILURE, FAILURE)).toMatchObject([
      { outcome: 'repeat', nextKg: 70, failureCount: 2 },
    ]);
  });

  test('reports a reset after the third failure', () => {
    expect(listLatestChanges(FAILURE, FAILURE, FAILURE)).toMatchObject([
      { outcome: 'reset', nextKg: 62.5 },
    ]);
  });

  test('reports a repeat after the third failure with no added weight', () => {
    const exercise = buildExerciseLog({ targetKg: 0, sets: buildSets(0, [6, 6, 5]) });
    const failure = buildSession({ exercises: [exercise] });
    expect(listLatestChanges(failure, failure, failure)).toMatchObject([{ outcome: 'repeat' }]);
  });

  test('is empty for a deload', () => {
    expect(listLatestChanges(SUCCESS, buildSession({ isDeload: true }))).toEqual([]);
  });
});

describe('calculateChangeSinceLastKg', () => {
  const { squat } = applySession({}, SUCCESS);

  test('returns the difference from the weight lifted', () => {
    expect(calculateChangeSinceLastKg(buildExerciseLog({ targetKg: 72.5 }), squat)).toBe(2.5);
  });

  test('returns 0 at a different loadPct', () => {
    const exercise = buildExerciseLog({ targetKg: 65, loadPct: 87 });
    expect(calculateChangeSinceLastKg(exercise, squat)).toBe(0);
  });
});
