import { buildWeekPlan, tickMeals } from '../../../test/buildWeekPlan';
import { calculateAdherence } from './adherence';
import { buildSchedule } from './schedule';

function getAdherence(plans, today) {
  return calculateAdherence(buildSchedule(plans), today);
}

test('is null before any meal counts', () => {
  expect(getAdherence([buildWeekPlan()], '2027-01-11')).toBeNull();
});

test('counts the ticked meals of today but not the unticked ones', () => {
  const plan = tickMeals(buildWeekPlan(), [[1, 0]]);
  expect(getAdherence([plan], '2027-01-12')).toBe(1 / 5);
});

test.each([
  ['2027-01-17', 1 / 24],
  ['2027-01-18', 0],
])('on %s a tick of 11 January gives %d', (today, expected) => {
  expect(getAdherence([tickMeals(buildWeekPlan(), [[0, 0]])], today)).toBe(expected);
});

test('spans consecutive plans', () => {
  const lastWeek = tickMeals(buildWeekPlan({ weekStart: '2027-01-04' }), [[6, 0]]);
  const thisWeek = tickMeals(buildWeekPlan(), [[0, 0]]);
  expect(getAdherence([lastWeek, thisWeek], '2027-01-12')).toBe(2 / 24);
});
