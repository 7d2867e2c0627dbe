import { buildWeekPlan } from '../../../test/buildWeekPlan';
import { resolveOverlaps } from './overlaps';
import { listWeekOptions } from './weekOptions';

const plans = ['2027-01-25', '2027-01-04', '2027-01-18', '2027-01-11'].map(weekStart =>
  buildWeekPlan({ weekStart }),
);

function listLabels(storedPlans, today) {
  return listWeekOptions(storedPlans, today).map(option => option.label);
}

function findDefaultWeekStart(storedPlans, today) {
  return listWeekOptions(storedPlans, today).find(option => option.isDefault).plan?.weekStart;
}

test('lists last week, this week and every upcoming week in order', () => {
  expect(listLabels(plans, '2027-01-12')).toEqual([
    'Last week',
    'This week',
    'Next week',
    '25 – 31 January',
  ]);
});

test('omits last week once its last day is locked', () => {
  expect(listLabels(plans, '2027-01-13')).not.toContain('Last week');
});

test('lists an unplanned week after a plan that has just ended', () => {
  expect(listLabels(plans, '2027-02-01')).toEqual(['Last week', 'This week']);
});

test('lists a partly overlapped plan until its week ends', () => {
  const overlappingPlans = resolveOverlaps(buildWeekPlan({ weekStart: '2027-01-12' }), [
    buildWeekPlan(),
  ]);
  expect(listLabels(overlappingPlans, '2027-01-16')).toEqual(['11 – 17 January', 'This week']);
});

test.each([
  ['2027-01-12', '2027-01-11'],
  ['2027-01-01', '2027-01-04'],
  ['2027-02-01', undefined],
])('on %s the default plan starts on %s', (today, expected) => {
  expect(findDefaultWeekStart(plans, today)).toBe(expected);
});
