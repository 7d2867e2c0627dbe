import fc from 'fast-check';
import { createBodyScenario, listIntegers } from '../../../test/createBodyScenario';
import { countDaysBetween } from '../../domain/common/dates';
import { getGoalError } from '../../domain/route/limits';
import { calculateRemainingKg, isCutDue } from '../../domain/route/phases';
import { routeStateSchema } from '../../domain/route/types';
import { calculateRouteTargets } from '../../domain/targets/recordTargets';
import { deleteWeighIn } from '../weighIns/thunks';
import { selectCurrentWeightKg } from './selectors';
import { previewProfileUpdate, skipCut, startCut, updateProfile } from './thunks';

const editProfile = (scenario, changes) =>
  scenario.dispatch(updateProfile({ ...scenario.getState().profile, ...changes }));

describe('completeOnboarding', () => {
  test('stores the weight as the first weigh-in', () => {
    expect(createBodyScenario().getState().weighIns).toMatchObject({
      2027: [{ date: '2027-01-11', weightKg: 65 }],
    });
  });

  test('does not announce the first targets as a change', () => {
    const { targets, seenTargetsCount } = createBodyScenario().getRoute();
    expect(targets.slice(seenTargetsCount)).toEqual([]);
  });
});

describe('updateProfile', () => {
  test('recomputes the formula at the current average', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([2], 67);
    editProfile(scenario, { activity: 1.725 });
    expect(scenario.getTargets()).toMatchObject({ kcal: 3170, reasons: [{ kind: 'profile' }] });
  });

  test('leaves the route unchanged when only the store changes', () => {
    const scenario = createBodyScenario();
    const route = scenario.getRoute();
    editProfile(scenario, { storeName: 'Lidl' });
    expect(scenario.getRoute()).toBe(route);
  });

  test('keeps a bulk’s start and adjustments when the goal is still higher', () => {
    const scenario = createBodyScenario();
    scenario.logWeights(listIntegers(1, 13), 65);
    editProfile(scenario, { goalWeightKg: 68 });
    expect(scenario.getPhase()).toMatchObject({ startDate: '2027-01-11', targetWeightKg: 68 });
    expect(scenario.getTargets().kcal).toBe(3020);
  });

  test('keeps a bulk that has passed BMI 25 when the goal rises', () => {
    const scenario = createBodyScenario({ weightKg: 80, goalWeightKg: 85 });
    scenario.logWeights([60], 82);
    editProfile(scenario, { goalWeightKg: 86 });
    expect(scenario.getPhase()).toMatchObject({ type: 'bulk', targetWeightKg: 86 });
  });

  test('starts a cut from the actual weight when the goal drops under it', () => {
    const scenario = createBodyScenario();
    scenario.logWeights([60], 68);
    editProfile(scenario, { goalWeightKg: 66 });
    expect(scenario.getPhase()).toMatchObject({
      type: 'cut',
      startWeightKg: 68,
      targetWeightKg: 66,
    });
  });

  test('keeps a due cut when the goal rises', () => {
    const scenario = createBodyScenario();
    scenario.openApp(168);
    editProfile(scenario, { goalWeightKg: 80 });
    expect(isCutDue(scenario.getRoute().phases)).toBe(true);
  });

  test('re-plans the opening phase when the height changes', () => {
    const scenario = createBodyScenario();
    editProfile(scenario, { heightCm: 160 });
    expect(scenario.getRoute().phases[0]).toMatchObject({ type: 'cut', targetWeightKg: 61.44 });
  });

  test('replaces the goal card with a bulk when a new goal is set', () => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights([30, 31, 32], 66.2);
    editProfile(scenario, { goalWeightKg: 70 });
    expect(scenario.getRoute().isGoalCardVisible).toBe(false);
    expect(scenario.getPhase().type).toBe('bulk');
  });

  test('produces what previewProfileUpdate returns', () => {
    const scenario = createBodyScenario();
    const profile = { ...scenario.profile, goalWeightKg: 62 };
    const preview = previewProfileUpdate(scenario.getState(), profile);
    scenario.dispatch(updateProfile(profile));
    expect(scenario.getTargets()).toMatchObject(preview.targets);
    expect(scenario.getRoute().phases).toEqual(preview.phases);
  });
});

describe('any sequence of user actions', () => {
  const weight = fc.integer({ min: 600, max: 900 }).map(tenths => tenths / 10);
  const step = fc.record({
    waitDays: fc.constantFrom(0, 1, 1, 1, 7, 30, 170),
    action: fc.constantFrom('weigh', 'weigh', 'weigh', 'backdate', 'delete', 'cut', 'skip', 'goal'),
    weightKg: weight,
    daysBack: fc.integer({ min: 1, max: 8 }),
  });

  function performStep(scenario, dayIndex, { action, weightKg, daysBack }) {
    const currentKg = selectCurrentWeightKg(scenario.getState());
    const goal = { heightCm: 180, weightKg: currentKg, goalWeightKg: weightKg };
    const actions = {
      weigh: () => scenario.saveWeight(dayIndex, weightKg),
      backdate: () => scenario.saveWeight(dayIndex - daysBack, weightKg),
      delete: () => scenario.dispatch(deleteWeighIn(scenario.getDate(dayIndex + 1 - daysBack))),
      cut: () => scenario.dispatch(startCut(8)),
      skip: () => scenario.dispatch(skipCut()),
      goal: () => getGoalError(goal) ?? editProfile(scenario, { goalWeightKg: weightKg }),
    };
    actions[action]();
  }

  function assertAfterEveryStep(assertion) {
    const steps = fc.array(step, { minLength: 10, maxLength: 30 });
    const property = fc.property(weight, weight, steps, (weightKg, goalWeightKg, stepList) => {
      const scenario = createBodyScenario({ weightKg, goalWeightKg });
      let dayIndex = 0;
      for (const nextStep of stepList) {
        dayIndex += nextStep.waitDays;
        scenario.openApp(dayIndex);
        performStep(scenario, dayIndex, nextStep);
        assertion(scenario.getRoute(), scenario.getState().profile);
      }
    });
    fc.assert(property, { numRuns: 60 });
  }

  test('keeps the route valid for storage', () => {
    assertAfterEveryStep(route => routeStateSchema.parse(route));
  });

  test('keeps the phases in status order, ending in maintain at the goal', () => {
    assertAfterEveryStep(({ phases }, { goalWeightKg }) => {
      expect(phases.map(phase => phase.status).join(' ')).toMatch(
        /^((done )*active|done( done)*(?= planned))( planned)*$/,
      );
      expect(phases.at(-1)).toMatchObject({ type: 'maintain', targetWeightKg: goalWeightKg });
    });
  });

  test('keeps every bulk upward and within 24 weeks, and every cut downward', () => {
    assertAfterEveryStep(({ phases }) => {
      for (const phase of phases.filter(({ type }) => type !== 'maintain')) {
        const dayCount = countDaysBetween(phase.startDate, phase.estEndDate);
        expect(calculateRemainingKg(phase, phase.startWeightKg)).toBeGreaterThan(0);
        expect(dayCount).toBeGreaterThan(0);
        expect(dayCount).toBeLessThanOrEqual(phase.type === 'bulk' ? 24 * 7 : Infinity);
      }
    });
  });

  test('keeps the last targets row equal to the rules, with a reason', () => {
    assertAfterEveryStep((route, profile) => {
      expect(route.targets.at(-1)).toMatchObject(calculateRouteTargets(route, profile));
      expect(route.targets.at(-1).reasons).not.toEqual([]);
    });
  });
});
