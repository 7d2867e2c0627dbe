import { buildExerciseLog } from '../../../test/buildSession';
import {
  formatBlockProgress,
  formatPrescription,
  formatSeconds,
  formatUpcomingDay,
} from './formatTraining';

test.each([
  [{ targetKg: 41.25 }, '3 × 6 at 41.25 kg'],
  [{ targetKg: 0, isBodyweight: true }, '3 × 6 at bodyweight'],
  [{ targetKg: 2.5, isBodyweight: true }, '3 × 6 at +2.5 kg'],
])('formatPrescription of %j is %s', (overrides, expectedText) => {
  expect(formatPrescription(buildExerciseLog(overrides))).toBe(expectedText);
});

test.each([
  [6, 'Block 2 · deload in 2 weeks'],
  [7, 'Block 2 · deload next week'],
  [52, 'Block 13 · deload week'],
])('formatBlockProgress of week %i is %s', (week, expectedText) => {
  expect(formatBlockProgress(week)).toBe(expectedText);
});

test.each([
  ['2027-01-12', 'tomorrow'],
  ['2027-01-14', 'on Thursday'],
])('formatUpcomingDay of %s is %s', (date, expectedText) => {
  expect(formatUpcomingDay(date, '2027-01-11')).toBe(expectedText);
});

test('formatSeconds pads the seconds', () => {
  expect(formatSeconds(125)).toBe('2:05');
});
