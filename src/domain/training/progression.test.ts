import fc from 'fast-check';
import { buildExerciseLog, buildSession, buildSets } from '../../../test/buildSession';
import { applySession, calculateTargetKg, recalculateLifts } from './progression';

const buildSquatSession = (sets, overrides = {}, isDeload = false) =>
  buildSession({ isDeload, exercises: [buildExerciseLog({ sets, ...overrides })] });
const applySessions = (...sessions) => sessions.reduce(applySession, {});
const getTargetKg = (lifts, rule = {}) =>
  calculateTargetKg(lifts.squat.workingLoad, buildExerciseLog(rule));

const SUCCESS_AT_70 = buildSquatSession(buildSets(70));
const FAILURE = buildSquatSession(buildSets(72.5, [6, 6, 5]));
const DELOAD = buildSquatSession(buildSets(45, [6, 6]), { loadPct: 60 }, true);

describe('a successful session', () => {
  test('adds 2.5 kg to a lower-body lift', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70))).toBe(72.5);
  });

  test('adds 1.25 kg to an upper-body lift, so four take 40 kg to 45 kg', () => {
    const rule = { incrementKg: 1.25, loadPct: 92 };
    let targetKg = 40;
    let lifts = {};
    for (let count = 0; count < 4; count += 1) {
      lifts = applySession(lifts, buildSquatSession(buildSets(targetKg), rule));
      targetKg = getTargetKg(lifts, rule);
    }
    expect(targetKg).toBe(45);
  });

  test('under the target load adds the increment to the weight lifted', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70, buildSquatSession(buildSets(60))))).toBe(62.5);
  });

  test('with mixed weights adds the increment to the lightest set', () => {
    const sets = [...buildSets(80, [6, 6]), ...buildSets(75, [6])];
    expect(getTargetKg(applySessions(buildSquatSession(sets)))).toBe(77.5);
  });

  test('may exceed the prescribed reps', () => {
    expect(getTargetKg(applySessions(buildSquatSession(buildSets(70, [8, 7, 6]))))).toBe(72.5);
  });

  test('of a bodyweight lift progresses from an added weight of 0', () => {
    const rule = { isBodyweight: true, incrementKg: 1.25 };
    expect(getTargetKg(applySessions(buildSquatSession(buildSets(0), rule)), rule)).toBe(1.25);
  });
});

describe('a failed session', () => {
  test('with one missed rep keeps the load', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70, FAILURE))).toBe(72.5);
  });

  test('with a set that is not done keeps the load', () => {
    const sets = [...buildSets(72.5, [6, 6]), { weightKg: 72.5, reps: 6, done: false }];
    expect(getTargetKg(applySessions(SUCCESS_AT_70, buildSquatSession(sets)))).toBe(72.5);
  });

  test('that is the first of its lift sets the load to the weight lifted', () => {
    expect(getTargetKg(applySessions(buildSquatSession(buildSets(51, [6, 5, 4]))))).toBe(51);
  });

  test('three times in a row lowers the load by 10%, rounded to the increment', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70, FAILURE, FAILURE, FAILURE))).toBe(65);
  });

  test.each([
    [5, 2.5],
    [0, 0],
  ])(
    'three times in a row at %d kg, where 10%% rounds to 0, gives %d kg',
    (weightKg, expectedKg) => {
      const failure = buildSquatSession(buildSets(weightKg, [6, 6, 5]));
      expect(getTargetKg(applySessions(failure, failure, failure))).toBe(expectedKg);
    },
  );

  test('after a reset counts from one again', () => {
    const lifts = applySessions(SUCCESS_AT_70, FAILURE, FAILURE, FAILURE, FAILURE);
    expect(getTargetKg(lifts)).toBe(65);
    expect(lifts.squat.failureCount).toBe(1);
  });

  test('after a success counts from one again', () => {
    expect(getTargetKg(applySessions(FAILURE, FAILURE, SUCCESS_AT_70, FAILURE))).toBe(72.5);
  });
});

test('an exercise with no done set leaves its lift unchanged', () => {
  const session = buildSquatSession([{ weightKg: 72.5, reps: 6, done: false }]);
  expect(applySessions(SUCCESS_AT_70, session)).toEqual(applySessions(SUCCESS_AT_70));
});

describe('a deload', () => {
  test('has a target of 60% of the working load, rounded to the increment', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70), { loadPct: 60 })).toBe(45);
  });

  test('keeps the working load', () => {
    expect(getTargetKg(applySessions(SUCCESS_AT_70, DELOAD))).toBe(72.5);
  });

  test('keeps the failure count', () => {
    expect(applySessions(FAILURE, FAILURE, DELOAD).squat.failureCount).toBe(2);
  });

  test('sets no working load for a new lift', () => {
    expect(applySessions(DELOAD).squat.workingLoad).toBeNull();
  });
});

test('a new loadPct scales the target and rounds it to the increment', () => {
  // 72.5 ÷ 0.97 × 0.87 = 65.03
  expect(getTargetKg(applySessions(SUCCESS_AT_70), { loadPct: 87 })).toBe(65);
});

describe('properties', () => {
  const weightKgArbitrary = fc.integer({ min: 0, max: 30000 }).map(value => value / 100);
  const loadPctArbitrary = fc.integer({ min: 60, max: 100 });
  const setArbitrary = fc.record({
    weightKg: weightKgArbitrary,
    reps: fc.constantFrom(5, 6, 7),
    done: fc.constantFrom(true, true, false),
  });
  const sessionsArbitrary = fc.array(
    fc
      .tuple(
        fc.array(setArbitrary, { minLength: 1, maxLength: 3 }),
        loadPctArbitrary,
        fc.constantFrom(false, false, true),
      )
      .map(([sets, loadPct, isDeload]) => buildSquatSession(sets, { loadPct }, isDeload)),
    { maxLength: 20, size: 'max' },
  );

  test('a success adds exactly one increment after any history', () => {
    fc.assert(
      fc.property(
        sessionsArbitrary,
        weightKgArbitrary,
        loadPctArbitrary,
        (sessions, weightKg, loadPct) => {
          const success = buildSquatSession(buildSets(weightKg), { loadPct });
          const lifts = applySessions(...sessions, success);
          expect(getTargetKg(lifts, { loadPct })).toBeCloseTo(weightKg + 2.5, 9);
        },
      ),
    );
  });

  test('recalculateLifts equals applying every session in order', () => {
    fc.assert(
      fc.property(sessionsArbitrary, sessions => {
        const staleLifts = applySessions(SUCCESS_AT_70);
        const lifts = recalculateLifts(staleLifts, [buildExerciseLog()], [...sessions].reverse());
        expect(lifts).toEqual(applySessions(...sessions));
      }),
    );
  });
});
