import { buildExerciseLog, buildSession } from '../../../test/buildSession';
import { getDayStatus, getNextTrainingDate, listCalendarDays } from './schedule';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const TRAINING_WEEKDAYS = [1, 3, 5];

const buildDoneSession = date => buildSession({ date });
const buildEmptySession = date =>
  buildSession({
    date,
    exercises: [buildExerciseLog({ sets: [{ weightKg: 70, reps: 6, done: false }] })],
  });

test.each([
  ['due', 'on a training day', { today: MONDAY }],
  ['rest', 'on another day', { today: TUESDAY }],
  ['due', 'once started on a rest day', { activeSession: buildEmptySession(TUESDAY) }],
  ['rest', 'if an earlier start has no done set', { activeSession: buildEmptySession(MONDAY) }],
  ['inProgress', 'with a done set of any date', { activeSession: buildDoneSession(MONDAY) }],
  ['finished', 'after a session today', { latestLog: buildDoneSession(TUESDAY) }],
  ['skipped', 'after a skip today', { latestLog: buildEmptySession(TUESDAY) }],
  ['due', 'after an earlier session', { today: WEDNESDAY, latestLog: buildDoneSession(TUESDAY) }],
  ['yearFinished', 'after the last week', { isYearFinished: true }],
])('the day status is %s %s', (expectedStatus, _, overrides) => {
  const input = {
    today: TUESDAY,
    trainingWeekdays: TRAINING_WEEKDAYS,
    isYearFinished: false,
    activeSession: null,
    latestLog: undefined,
  };
  expect(getDayStatus({ ...input, ...overrides })).toBe(expectedStatus);
});

test.each([
  [MONDAY, WEDNESDAY],
  ['2027-01-15', '2027-01-18'],
])('the next training date after %s is %s', (today, expectedDate) => {
  expect(getNextTrainingDate(today, TRAINING_WEEKDAYS)).toBe(expectedDate);
});

test('the calendar marks the dates of finished sessions, not of skipped ones', () => {
  const logs = [buildEmptySession(WEDNESDAY), buildDoneSession(TUESDAY)];
  const days = listCalendarDays('2027-01-17', TRAINING_WEEKDAYS, logs);
  expect(days.map(day => day.kind).join(' ')).toBe(
    'training trained training rest training rest rest',
  );
});
