import { buildWeekPlan } from '../../../test/buildWeekPlan';
import { dayChanged } from '../today/todaySlice';
import { weekPlansSaved, weekPlansSlice } from './weekPlansSlice';

const { reducer } = weekPlansSlice;

function loadPlans(weekStarts, today) {
  const plans = weekStarts.map(weekStart => buildWeekPlan({ weekStart }));
  const history = Object.fromEntries(plans.map(plan => [plan.id, plan]));
  return reducer({ recent: {}, history }, dayChanged(today));
}

function listWeekStarts(plansById) {
  return Object.values(plansById)
    .map(plan => plan.weekStart)
    .sort();
}

describe('dayChanged', () => {
  const weekStarts = ['2026-12-28', '2027-01-04', '2027-01-11', '2027-03-01'];

  test('keeps the adherence window and all later plans recent', () => {
    const state = loadPlans(weekStarts, '2027-01-16');
    expect(listWeekStarts(state.recent)).toEqual(['2027-01-04', '2027-01-11', '2027-03-01']);
    expect(listWeekStarts(state.history)).toEqual(['2026-12-28']);
  });

  test('moves a plan to the history once it leaves the adherence window', () => {
    const state = reducer(loadPlans(weekStarts, '2027-01-16'), dayChanged('2027-01-17'));
    expect(listWeekStarts(state.history)).toEqual(['2026-12-28', '2027-01-04']);
  });

  test('moves a plan back when the date goes back', () => {
    const state = reducer(loadPlans(weekStarts, '2027-01-17'), dayChanged('2027-01-16'));
    expect(listWeekStarts(state.history)).toEqual(['2026-12-28']);
  });

  test('keeps the last plan recent however old it is', () => {
    expect(listWeekStarts(loadPlans(weekStarts, '2030-01-01').recent)).toEqual(['2027-03-01']);
  });

  test('returns the same state when no plan moves', () => {
    const state = loadPlans(weekStarts, '2027-01-12');
    expect(reducer(state, dayChanged('2027-01-13'))).toBe(state);
  });

  test('leaves the contents of the history untraversed', () => {
    const { history } = loadPlans(weekStarts, '2027-01-16');
    expect(Object.isFrozen(history['plan-2026-12-28'].meals)).toBe(false);
  });
});

test('weekPlansSaved moves a replaced plan to the history', () => {
  const plans = [buildWeekPlan({ id: 'new' }), buildWeekPlan({ isReplaced: true })];
  const today = '2027-01-11';
  const state = reducer(loadPlans([today], today), weekPlansSaved({ plans, today }));
  expect(state).toEqual({ recent: { new: plans[0] }, history: { [plans[1].id]: plans[1] } });
});
