import { createBodyScenario, listIntegers } from '../../../test/createBodyScenario';
import { isCutDue } from '../../domain/route/phases';
import { skipCut, startCut } from './thunks';

const listStatuses = scenario =>
  scenario.getRoute().phases.map(({ type, status }) => `${type} ${status}`);

function createCutDueScenario() {
  const scenario = createBodyScenario();
  scenario.logWeights([160], 70);
  scenario.openApp(168);
  return scenario;
}

describe('ending a phase by weight', () => {
  test('ignores two weigh-ins past the target', () => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights([30, 31], 66.2);
    expect(listStatuses(scenario)).toEqual(['bulk active', 'maintain planned']);
  });

  test.each([
    ['three weigh-ins in 7 days', [30, 31, 32]],
    ['two consecutive weekly averages', [30, 37]],
  ])('accepts %s', (_, dayIndexes) => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights(dayIndexes, 66.2);
    expect(listStatuses(scenario)).toEqual(['bulk done', 'maintain active']);
  });

  test('ignores two weekly averages with an empty week between them', () => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights([30, 44], 66.2);
    expect(scenario.getPhase().type).toBe('bulk');
  });

  test('shows the goal card and sets maintain targets at the goal', () => {
    const scenario = createBodyScenario({ goalWeightKg: 66 });
    scenario.logWeights([30, 31, 32], 66.2);
    expect(scenario.getRoute().isGoalCardVisible).toBe(true);
    expect(scenario.getTargets()).toMatchObject({
      kcal: 2580,
      reasons: [{ kind: 'phase', phaseType: 'maintain' }],
    });
  });

  test('maintains after a cut that passes the goal', () => {
    const scenario = createBodyScenario({ weightKg: 76, goalWeightKg: 74 });
    scenario.logWeights([30, 31, 32], 73.5);
    expect(scenario.getPhase()).toMatchObject({ type: 'maintain', targetWeightKg: 74 });
  });

  test('re-plans from the actual weight', () => {
    const scenario = createBodyScenario({ weightKg: 82, goalWeightKg: 83 });
    scenario.logWeights([50, 51, 52], 77);
    expect(scenario.getPhase()).toMatchObject({
      type: 'bulk',
      startDate: scenario.getDate(52),
      startWeightKg: 77,
    });
  });
});

describe('ending a bulk by date', () => {
  test('keeps the bulk until 24 weeks have passed', () => {
    const scenario = createBodyScenario();
    scenario.openApp(167);
    expect(scenario.getPhase().status).toBe('active');
  });

  test('dates the end at 24 weeks when the app opens later', () => {
    const scenario = createBodyScenario();
    scenario.openApp(400);
    expect(scenario.getPhase()).toMatchObject({ status: 'done', estEndDate: '2027-06-28' });
  });

  test('starts the next bulk at once under BMI 20', () => {
    const scenario = createBodyScenario({ weightKg: 55, goalWeightKg: 58 });
    scenario.openApp(168);
    expect(listStatuses(scenario)).toEqual(['bulk done', 'bulk active', 'maintain planned']);
  });
});

describe('a due cut', () => {
  test('stays planned, with the bulk’s targets, until the user answers', () => {
    const scenario = createCutDueScenario();
    scenario.openApp(200);
    expect(listStatuses(scenario).slice(0, 2)).toEqual(['bulk done', 'cut planned']);
    expect(scenario.getTargets().kcal).toBe(2940);
  });

  test('moves its planned start to today', () => {
    const scenario = createCutDueScenario();
    scenario.openApp(200);
    expect(scenario.getRoute().phases[1].startDate).toBe(scenario.getDate(200));
  });

  test('starts with the chosen length', () => {
    const scenario = createCutDueScenario();
    scenario.dispatch(startCut(6));
    expect(scenario.getPhase()).toMatchObject({
      type: 'cut',
      targetWeightKg: 66.85,
      estEndDate: scenario.getDate(168 + 42),
    });
    expect(scenario.getTargets().kcal).toBe(2140);
  });

  test('ends at its date', () => {
    const scenario = createCutDueScenario();
    scenario.dispatch(startCut(4));
    scenario.openApp(168 + 28);
    expect(listStatuses(scenario).slice(0, 3)).toEqual(['bulk done', 'cut done', 'bulk active']);
  });

  test('ends at its weight before its date', () => {
    const scenario = createCutDueScenario();
    scenario.dispatch(startCut(4));
    scenario.logWeights(listIntegers(188, 190), 67.8);
    expect(scenario.getPhase()).toMatchObject({ type: 'bulk', startDate: scenario.getDate(190) });
  });

  test('is replaced by the next bulk when skipped', () => {
    const scenario = createCutDueScenario();
    scenario.dispatch(skipCut());
    expect(listStatuses(scenario)).toEqual(['bulk done', 'bulk active', 'maintain planned']);
  });

  test('stays due after one weigh-in past the goal', () => {
    const scenario = createCutDueScenario();
    scenario.logWeights([250], 75.2);
    expect(isCutDue(scenario.getRoute().phases)).toBe(true);
  });

  test('is replaced by maintain when skipped at a weight past the goal', () => {
    const scenario = createCutDueScenario();
    scenario.logWeights([250], 75.2);
    scenario.dispatch(skipCut());
    expect(scenario.getPhase().type).toBe('maintain');
  });

  test('is cancelled when the goal is confirmed', () => {
    const scenario = createCutDueScenario();
    scenario.logWeights([250, 251, 252], 75.2);
    expect(listStatuses(scenario)).toEqual(['bulk done', 'maintain active']);
  });

  test('cannot be started during a bulk', () => {
    const scenario = createBodyScenario();
    scenario.dispatch(startCut(4));
    expect(scenario.getPhase().type).toBe('bulk');
  });
});

describe('the opening cut', () => {
  test('is replaced by a bulk when skipped', () => {
    const scenario = createBodyScenario({ weightKg: 85, goalWeightKg: 88 });
    scenario.dispatch(skipCut());
    expect(listStatuses(scenario)).toEqual(['bulk active', 'maintain planned']);
  });

  test('is replaced by a cut that stops at a lower goal when skipped', () => {
    const scenario = createBodyScenario({ weightKg: 90, goalWeightKg: 85 });
    scenario.dispatch(skipCut());
    expect(scenario.getPhase()).toMatchObject({ type: 'cut', targetWeightKg: 85 });
  });

  test('is not planned again after a bulk passes BMI 25', () => {
    const scenario = createBodyScenario({ weightKg: 80, goalWeightKg: 95 });
    scenario.logWeights([160], 86);
    scenario.openApp(168);
    scenario.dispatch(startCut(4));
    scenario.openApp(196);
    expect(scenario.getPhase().type).toBe('bulk');
  });

  test('gets a new estimate once the old one has passed', () => {
    const scenario = createBodyScenario({ weightKg: 90, goalWeightKg: 85 });
    scenario.openApp(200);
    expect(scenario.getPhase().estEndDate).toBe(scenario.getDate(200 + 127));
  });
});
