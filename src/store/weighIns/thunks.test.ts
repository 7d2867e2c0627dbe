import { createBodyScenario, listIntegers } from '../../../test/createBodyScenario';
import { startCut, updateProfile } from '../route/thunks';
import { deleteWeighIn, saveWeighIn } from './thunks';

const listWeighIns = scenario =>
  Object.values(scenario.getState().weighIns)
    .flat()
    .map(({ date, weightKg }) => `${date} ${weightKg}`);

describe('saveWeighIn', () => {
  test('keeps one weigh-in per date', () => {
    const scenario = createBodyScenario();
    scenario.saveWeight(0, 65.4);
    expect(listWeighIns(scenario)).toEqual(['2027-01-11 65.4']);
  });

  test('inserts backdated weigh-ins in date order, under their year', () => {
    const scenario = createBodyScenario();
    scenario.saveWeight(-2, 64.8);
    scenario.saveWeight(-20, 64);
    expect(scenario.getState().weighIns).toMatchObject({
      2026: [{ date: '2026-12-22' }],
      2027: [{ date: '2027-01-09' }, { date: '2027-01-11' }],
    });
  });

  test('moves a weigh-in to another date', () => {
    const scenario = createBodyScenario();
    scenario.dispatch(saveWeighIn({ date: '2027-01-10', weightKg: 65 }, '2027-01-11'));
    expect(listWeighIns(scenario)).toEqual(['2027-01-10 65']);
  });

  test('leaves the other years and an unchanged route identical, so they are not written', () => {
    const scenario = createBodyScenario();
    scenario.saveWeight(-20, 64);
    const previousState = scenario.getState();
    scenario.logWeights([1], 65.2);
    expect(scenario.getState().weighIns[2026]).toBe(previousState.weighIns[2026]);
    expect(scenario.getRoute()).toBe(previousState.route);
  });
});

describe('deleteWeighIn', () => {
  test('removes a year with its last weigh-in', () => {
    const scenario = createBodyScenario();
    scenario.saveWeight(-20, 64);
    scenario.dispatch(deleteWeighIn('2026-12-22'));
    expect(Object.keys(scenario.getState().weighIns)).toEqual(['2027']);
  });

  test('keeps the only weigh-in', () => {
    const scenario = createBodyScenario();
    scenario.dispatch(deleteWeighIn('2027-01-11'));
    expect(listWeighIns(scenario)).toEqual(['2027-01-11 65']);
  });
});

describe('correcting a mistyped weigh-in', () => {
  test.each([
    ['a bulk from the wrong weight', 56],
    ['an opening cut', 95],
    ['maintain', 75],
  ])('re-plans an onboarding weight that gave %s', (_, wrongWeightKg) => {
    const scenario = createBodyScenario({ weightKg: wrongWeightKg });
    scenario.openApp(3);
    scenario.saveWeight(0, 65);
    expect(scenario.getRoute().phases).toEqual(createBodyScenario().getRoute().phases);
    expect(scenario.getTargets()).toMatchObject({ kcal: 2870, reasons: [{ kind: 'correction' }] });
  });

  test('re-plans from the next weigh-in when the onboarding weight is deleted', () => {
    const scenario = createBodyScenario({ weightKg: 95 });
    scenario.logWeights([1], 65);
    scenario.dispatch(deleteWeighIn('2027-01-11'));
    expect(scenario.getRoute().phases).toEqual(createBodyScenario().getRoute().phases);
  });

  test('recomputes Monday’s formula', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([6], 85);
    scenario.openApp(7);
    scenario.dispatch(deleteWeighIn(scenario.getDate(6)));
    expect(scenario.getTargets()).toMatchObject({ kcal: 2870, proteinG: 130 });
  });

  test('reopens a bulk whose goal only the wrong weight reached', () => {
    const scenario = createBodyScenario({ goalWeightKg: 68 });
    scenario.logWeights([1, 2], dayIndex => (dayIndex === 2 ? 85 : 65));
    expect(scenario.getPhase().type).toBe('maintain');
    scenario.saveWeight(2, 65);
    expect(scenario.getPhase()).toMatchObject({ type: 'bulk', startDate: '2027-01-11' });
    expect(scenario.getRoute().isGoalCardVisible).toBe(false);
    expect(scenario.getTargets().kcal).toBe(2870);
  });

  test('gives a reopened bulk the goal that was set in the meantime', () => {
    const scenario = createBodyScenario({ goalWeightKg: 68 });
    scenario.logWeights([1, 2], dayIndex => (dayIndex === 2 ? 85 : 65));
    scenario.dispatch(updateProfile({ ...scenario.profile, goalWeightKg: 75 }));
    scenario.saveWeight(2, 65);
    expect(scenario.getPhase()).toMatchObject({ startDate: '2027-01-11', targetWeightKg: 70.46 });
  });

  test('reverts a started cut that only the wrong weight made due', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([1, 2], dayIndex => (dayIndex === 2 ? 85 : 65));
    scenario.dispatch(startCut(4));
    scenario.openApp(4);
    scenario.dispatch(deleteWeighIn(scenario.getDate(2)));
    expect(scenario.getRoute().phases[0]).toMatchObject({ type: 'bulk', status: 'active' });
    expect(scenario.getTargets().kcal).toBe(2870);
  });

  test('does not reopen a cut that ended over 14 days ago', () => {
    const scenario = createBodyScenario({ weightKg: 82, goalWeightKg: 83 });
    scenario.logWeights([50, 51, 52], 77);
    scenario.logWeights([120], 79.5);
    scenario.dispatch(deleteWeighIn(scenario.getDate(51)));
    expect(scenario.getPhase()).toMatchObject({ type: 'bulk', startDate: scenario.getDate(52) });
  });

  test('keeps a phase change that the corrected weight still justifies', () => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights([30, 31, 32], 66.2);
    scenario.saveWeight(32, 66.4);
    expect(scenario.getPhase().type).toBe('maintain');
  });

  test('reverts an adjustment that only the wrong weight justified', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([7, 14, 21], 65);
    expect(scenario.getTargets().kcal).toBe(3020);
    scenario.saveWeight(21, 65.7);
    expect(scenario.getPhase().adjustments).toEqual([]);
  });

  test('keeps an adjustment that the corrected weight still justifies', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 13), 65);
    scenario.saveWeight(10, 65.1);
    expect(scenario.getRoute().targets.map(({ kcal }) => kcal)).toEqual([2870, 3020]);
  });

  test('leaves the route unchanged when nothing depended on the weigh-in', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([2], 85);
    const route = scenario.getRoute();
    scenario.saveWeight(2, 65.2);
    expect(scenario.getRoute()).toBe(route);
  });
});
