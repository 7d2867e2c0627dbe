import { buildWeekPlan } from '../../../test/buildWeekPlan';
import {
  buildSchedule,
  findFirstUnplannedDate,
  findImminentPlanEnd,
  getDayAccess,
  getNearestDayIndex,
  getWeekPlanStatus,
  proposeWeekStart,
} from './schedule';

const plan = buildWeekPlan({ weekStart: '2027-01-13' });

describe('getWeekPlanStatus', () => {
  test.each([
    ['2027-01-12', 'draft'],
    ['2027-01-13', 'active'],
    ['2027-01-19', 'active'],
    ['2027-01-20', 'archived'],
  ])('on %s a plan from 13 January is %s', (today, expected) => {
    expect(getWeekPlanStatus(plan, today)).toBe(expected);
  });

  test('a replaced plan is archived during its own week', () => {
    expect(getWeekPlanStatus({ ...plan, isReplaced: true }, '2027-01-14')).toBe('archived');
  });
});

test.each([
  ['2027-01-12', 'upcoming'],
  ['2027-01-13', 'open'],
  ['2027-01-15', 'open'],
  ['2027-01-16', 'locked'],
])('on %s, 13 January is %s', (today, expected) => {
  expect(getDayAccess('2027-01-13', today)).toBe(expected);
});

describe('proposeWeekStart', () => {
  const laterPlan = buildWeekPlan({ weekStart: '2027-01-25' });

  test('returns today with no plans', () => {
    expect(proposeWeekStart([], '2027-01-11')).toBe('2027-01-11');
  });

  test('returns today if only a later plan exists', () => {
    expect(proposeWeekStart(buildSchedule([plan]), '2027-01-11')).toBe('2027-01-11');
  });

  test('returns the day after the last plan if a plan covers today', () => {
    expect(proposeWeekStart(buildSchedule([laterPlan, plan]), '2027-01-14')).toBe('2027-02-01');
  });
});

test.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-14', '2027-01-20'],
])('on %s findFirstUnplannedDate returns %s, before a later plan', (today, expected) => {
  const schedule = buildSchedule([plan, buildWeekPlan({ weekStart: '2027-01-27' })]);
  expect(findFirstUnplannedDate(schedule, today)).toBe(expected);
});

describe('findImminentPlanEnd', () => {
  test.each([
    ['2027-01-17', undefined],
    ['2027-01-18', '2027-01-19'],
    ['2027-01-19', '2027-01-19'],
    ['2027-01-20', undefined],
  ])('on %s returns %s for a plan that ends on 19 January', (today, expected) => {
    expect(findImminentPlanEnd(buildSchedule([plan]), today)).toBe(expected);
  });

  test('returns undefined when the next week is planned', () => {
    const schedule = buildSchedule([plan, buildWeekPlan({ weekStart: '2027-01-20' })]);
    expect(findImminentPlanEnd(schedule, '2027-01-19')).toBeUndefined();
  });
});

test.each([
  ['2027-01-01', 0],
  ['2027-01-15', 2],
  ['2027-01-18', 4],
])('on %s getNearestDayIndex returns %i, skipping superseded days', (today, expected) => {
  expect(getNearestDayIndex({ ...plan, supersededDayIndexes: [5, 6] }, today)).toBe(expected);
});
