import { buildWeekPlan } from '../../../test/buildWeekPlan';
import { createBodyScenario, listIntegers } from '../../../test/createBodyScenario';
import { createNoise } from '../../../test/random';
import { addDays } from '../../domain/common/dates';
import { sumAdjustmentKcal } from '../../domain/route/phases';
import { saveWeekPlan } from '../weekPlans/thunks';
import { skipCut } from './thunks';

const CUTTING = { weightKg: 100, goalWeightKg: 75 };

const listAdjustments = scenario => scenario.getPhase().adjustments.map(({ kcal }) => kcal);
const createWeightCurve = (startKg, weeklyPct) => dayIndex =>
  startKg * (1 + (weeklyPct / 100) * (dayIndex / 7));

describe('a flat bulk', () => {
  test.each(listIntegers(0, 6).map(offset => addDays('2027-01-11', offset)))(
    'rises by 150 kcal exactly once for 14 flat days from %s',
    startDate => {
      const scenario = createBodyScenario({ startDate });
      scenario.logWeights(listIntegers(1, 13), 65);
      listIntegers(14, 28).forEach(scenario.openApp);
      expect(scenario.getRoute().targets.map(({ kcal }) => kcal)).toEqual([2870, 3020]);
    },
  );

  test('does not rise after 13 flat days', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 12), 65);
    scenario.openApp(14);
    expect(scenario.getTargets().kcal).toBe(2870);
  });

  test('does not rise again on the next weigh-in', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 14), 65);
    expect(scenario.getTargets().kcal).toBe(3020);
  });

  test('leaves the route unchanged on a relaunch', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 14), 65);
    const route = scenario.getRoute();
    scenario.openApp(14);
    expect(scenario.getRoute()).toBe(route);
  });

  test('rises again 13 days after the last rise', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 28), 65);
    const dates = scenario.getPhase().adjustments.map(({ date }) => date);
    expect(dates).toEqual([scenario.getDate(13), scenario.getDate(26)]);
  });

  test('counts weigh-ins dated before onboarding', () => {
    const scenario = createBodyScenario();
    listIntegers(-13, -1).forEach(dayIndex => scenario.saveWeight(dayIndex, 65));
    expect(listAdjustments(scenario)).toEqual([150]);
  });

  test('needs four weekly weigh-ins', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([7, 14, 21], 65);
    expect(scenario.getPhase().adjustments).toMatchObject([
      { date: scenario.getDate(21), kcal: 150, weekCount: 3 },
    ]);
  });

  test('needs a weigh-in in the last 7 days', () => {
    const scenario = createBodyScenario();
    scenario.openApp(21);
    listIntegers(1, 13).forEach(dayIndex => scenario.saveWeight(dayIndex, 65));
    expect(listAdjustments(scenario)).toEqual([]);
  });

  test('accumulates at most 600 kcal', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 100), 65);
    expect(scenario.getTargets().kcal).toBe(2870 + 600);
  });

  test('resets the adjustment with the phase', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 13), 65);
    scenario.openApp(168);
    scenario.dispatch(skipCut());
    expect(scenario.getTargets().kcal).toBe(2870);
  });

  test('waits 13 days after a phase change', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(150, 168), 65);
    scenario.dispatch(skipCut());
    scenario.logWeights(listIntegers(169, 181), 65);
    expect(scenario.getPhase().adjustments).toMatchObject([{ date: scenario.getDate(181) }]);
  });

  test('records the adherence with the change', () => {
    const scenario = createBodyScenario();
    scenario.dispatch(saveWeekPlan(buildWeekPlan({ weekStart: scenario.getDate(7) })));
    scenario.logWeights(listIntegers(1, 13), 65);
    expect(scenario.getTargets().adherence).toBe(0);
  });

  test('leaves a stored week with its own targets', () => {
    const scenario = createBodyScenario();
    const plan = buildWeekPlan({ weekStart: scenario.getDate(7) });
    scenario.dispatch(saveWeekPlan(plan));
    scenario.logWeights(listIntegers(1, 13), 65);
    expect(scenario.getState().weekPlans.recent[plan.id].targets.kcal).toBe(2870);
  });
});

describe('the pace limits', () => {
  test.each([
    ['bulk', -0.3, [150], { weightKg: 65 }],
    ['bulk', 0.15, [], { weightKg: 65 }],
    ['bulk', 0.55, [], { weightKg: 65 }],
    ['bulk', 0.7, [-100], { weightKg: 65 }],
    ['cut', 0.3, [-150], CUTTING],
    ['cut', 0, [-150], CUTTING],
    ['cut', -0.75, [], CUTTING],
    ['cut', -0.95, [], CUTTING],
    ['cut', -1.1, [100], CUTTING],
    ['maintain', 1, [], { weightKg: 75 }],
  ])('adjust a %s at %d%% a week by %j', (_, weeklyPct, expectedKcal, options) => {
    const scenario = createBodyScenario(options);
    scenario.logWeights(listIntegers(1, 20), createWeightCurve(options.weightKg, weeklyPct));
    expect(listAdjustments(scenario)).toEqual(expectedKcal);
  });

  test('ignore a flat average whose trend is within the scale noise', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 14), dayIndex => (dayIndex % 2 === 0 ? 65.6 : 64.4));
    expect(listAdjustments(scenario)).toEqual([]);
  });

  test('detect a noisy flat trend within 8 weeks', () => {
    const scenario = createBodyScenario();
    const drawNoise = createNoise(1, 0.6);
    scenario.logWeights(listIntegers(1, 56), () => 65 + drawNoise());
    expect(listAdjustments(scenario)[0]).toBe(150);
  });

  test('accumulate nothing while the kcal minimum would cancel the change', () => {
    const smallWoman = { sex: 'female', birthYear: 1967, heightCm: 150, activity: 1.2 };
    const scenario = createBodyScenario({ ...smallWoman, weightKg: 60, goalWeightKg: 50 });
    scenario.logWeights(listIntegers(1, 30), 60);
    expect(sumAdjustmentKcal(scenario.getPhase())).toBe(0);
  });
});

describe('the weekly review', () => {
  test('changes nothing without new weigh-ins', () => {
    const scenario = createBodyScenario();
    listIntegers(1, 60).forEach(scenario.openApp);
    expect(scenario.getRoute().targets).toHaveLength(1);
  });

  test('keeps the formula weight until Monday', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([6], 67);
    expect(scenario.getTargets().proteinG).toBe(130);
  });

  test.each([
    ['on Monday', 7],
    ['at the first launch after Monday', 10],
    ['from the last average when the 7-day window is empty', 30],
  ])('recomputes the formula %s', (_, dayIndex) => {
    const scenario = createBodyScenario();
    scenario.logWeights([6], 67);
    scenario.openApp(dayIndex);
    expect(scenario.getTargets()).toMatchObject({
      kcal: 2880,
      proteinG: 132,
      effectiveFrom: scenario.getDate(dayIndex),
      reasons: [{ kind: 'weight', weightKg: 66 }],
    });
  });

  test('counts the age from the current year', () => {
    const scenario = createBodyScenario({ startDate: '2027-12-27' });
    scenario.openApp(7);
    expect(scenario.getTargets()).toMatchObject({ kcal: 2860, reasons: [{ kind: 'age' }] });
  });
});
