import { z } from 'zod';
import { EXERCISES, MAIN_LIFTS } from './exercises';
import { getBlock, getPrescription, isDeloadWeek, PROGRAM_WEEK_COUNT, PROGRAMS } from './programs';

const MAJOR_MUSCLES = 'chest back shoulders biceps triceps quads hamstrings glutes'.split(' ');
const WEEKS = Array.from({ length: 52 }, (_, index) => index + 1);
const BLOCK_START_WEEKS = WEEKS.filter(week => week % 4 === 1);

const listSessions = (program, week) =>
  program.sessions.map(session => session.slots.map(slot => getPrescription(slot, week)));
const listExerciseIds = prescriptions => prescriptions.map(({ exercise }) => exercise.id);

describe('exercises', () => {
  test('each has a role, a region, a short cue, a rest time and a light starting weight', () => {
    const exerciseSchema = z.strictObject({
      id: z.string().regex(/^[a-z-]+$/),
      name: z.string().min(1).max(24),
      role: z.enum(['main', 'deadlift', 'compound', 'isolation']),
      region: z.enum(['lower', 'upper']),
      equipment: z.enum(['barbell', 'dumbbell', 'machine', 'bodyweight']),
      muscles: z.array(z.enum([...MAJOR_MUSCLES, 'calves', 'abs'])).min(1),
      restSeconds: z.int().min(60).max(180),
      startingWeightKg: z.number().min(0).max(40),
      cue: z.string().min(20).max(90),
    });
    expect(z.array(exerciseSchema).safeParse(EXERCISES).error).toBeUndefined();
  });

  test('ids are unique and each is used by a program', () => {
    const slots = Object.values(PROGRAMS).flatMap(({ sessions }) =>
      sessions.flatMap(session => session.slots),
    );
    const usedIds = new Set(slots.flatMap(slot => slot.rotation));
    expect(EXERCISES.map(({ id }) => id).sort()).toEqual([...usedIds].sort());
  });
});

describe('blocks', () => {
  test('the year has 52 weeks with a deload every fourth week', () => {
    expect(PROGRAM_WEEK_COUNT).toBe(52);
    expect(WEEKS.filter(isDeloadWeek)).toEqual(BLOCK_START_WEEKS.map(week => week + 3));
  });

  test('main lifts change their reps in each block', () => {
    for (const week of BLOCK_START_WEEKS.slice(1)) {
      expect(getBlock(week).schemes.main.reps).not.toBe(getBlock(week - 1).schemes.main.reps);
    }
  });

  test.each(['main', 'deadlift', 'compound', 'isolation'])(
    '%s loadPct falls as reps rise',
    role => {
      const schemes = BLOCK_START_WEEKS.map(week => getBlock(week).schemes[role]);
      for (const first of schemes) {
        for (const second of schemes) {
          expect(Math.sign(first.reps - second.reps)).toBe(
            Math.sign(second.loadPct - first.loadPct),
          );
        }
      }
    },
  );

  test('getBlock rejects a week outside the year', () => {
    expect(() => getBlock(53)).toThrow('week must be 1 to 52, received 53');
  });
});

describe.each([3, 4, 5])('the %i-day program', daysPerWeek => {
  const program = PROGRAMS[daysPerWeek];

  test('has one session for each training day', () => {
    expect(program.daysPerWeek).toBe(daysPerWeek);
    expect(program.sessions).toHaveLength(daysPerWeek);
  });

  test('each session has 5 to 7 distinct exercises', () => {
    for (const session of WEEKS.flatMap(week => listSessions(program, week))) {
      expect(new Set(listExerciseIds(session)).size).toBe(session.length);
      expect([5, 6, 7]).toContain(session.length);
    }
  });

  test('each week contains every main lift', () => {
    for (const week of WEEKS) {
      expect(listExerciseIds(listSessions(program, week).flat())).toEqual(
        expect.arrayContaining(MAIN_LIFTS.map(({ id }) => id)),
      );
    }
  });

  test.each(MAJOR_MUSCLES)('trains %s in at least two sessions of each week', muscle => {
    for (const week of WEEKS) {
      const sessions = listSessions(program, week).filter(session =>
        session.some(({ exercise }) => exercise.muscles.includes(muscle)),
      );
      expect(sessions.length).toBeGreaterThanOrEqual(2);
    }
  });

  test('each session changes an accessory in each block', () => {
    for (const week of BLOCK_START_WEEKS.slice(1)) {
      const previousSessions = listSessions(program, week - 1).map(listExerciseIds);
      listSessions(program, week).forEach((session, index) => {
        expect(listExerciseIds(session)).not.toEqual(previousSessions[index]);
      });
    }
  });

  test('chin-ups and dips, whose load cannot be lowered, have at most 10 reps', () => {
    const repCounts = WEEKS.flatMap(week => listSessions(program, week).flat())
      .filter(({ exercise }) => ['chin-up', 'dip'].includes(exercise.id))
      .map(({ reps }) => reps);
    expect(Math.max(...repCounts)).toBeLessThanOrEqual(10);
  });

  test('the three loading weeks of a block are equal', () => {
    for (const week of BLOCK_START_WEEKS) {
      expect(listSessions(program, week + 1)).toEqual(listSessions(program, week));
      expect(listSessions(program, week + 2)).toEqual(listSessions(program, week));
    }
  });

  test('a deload prescribes 2 sets at 60%', () => {
    for (const prescription of listSessions(program, 8).flat()) {
      expect(prescription).toMatchObject({ sets: 2, loadPct: 60 });
    }
  });
});
