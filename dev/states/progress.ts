import {
  addDays,
  countDaysUntilWeekday,
  MONDAY,
  type LocalDate,
} from '../../src/domain/common/dates';
import { roundToDecimals } from '../../src/domain/common/numbers';
import { isCutDue } from '../../src/domain/route/phases';
import { MINIMUM_CUT_WEEK_COUNT } from '../../src/domain/route/planRoute';
import { calculatePlannedWeeklyKg } from '../../src/domain/targets/pace';
import { goalCardDismissed, targetChangesSeen } from '../../src/store/route/routeSlice';
import { startCut } from '../../src/store/route/thunks';
import { saveWeekPlan } from '../../src/store/weekPlans/thunks';
import { buildSampleWeekPlan } from '../../test/buildSampleWeekPlan';
import { tickMeals } from '../../test/buildWeekPlan';
import {
  createBodyScenario,
  listIntegers,
  type BodyScenarioOptions,
} from '../../test/createBodyScenario';
import { createNoise } from '../../test/random';
import type { SampleStates } from '../sampleStates';

type Scenario = ReturnType<typeof createBodyScenario>;

const SCALE_NOISE_KG = 0.2;

function startScenario(today: LocalDate, elapsedDays: number, options: BodyScenarioOptions = {}) {
  return createBodyScenario({ ...options, startDate: addDays(today, -elapsedDays) });
}

/** Follows the planned rate up to today and takes every cut. */
function followRoute(
  today: LocalDate,
  elapsedDays: number,
  options: BodyScenarioOptions = {},
  isWeighInDay: (dayIndex: number) => boolean = () => true,
) {
  const scenario = startScenario(today, elapsedDays, options);
  const drawNoise = createNoise(7, SCALE_NOISE_KG);
  let weightKg = scenario.getPhase().startWeightKg;
  for (const dayIndex of listIntegers(1, elapsedDays)) {
    weightKg += calculatePlannedWeeklyKg(scenario.getPhase(), weightKg) / 7;
    // Launching only on Mondays, with backdated weigh-ins, keeps ten years quick to build.
    const daysUntilMonday = countDaysUntilWeekday(scenario.getDate(dayIndex), MONDAY);
    scenario.openApp(Math.min(dayIndex + daysUntilMonday, elapsedDays));
    if (isWeighInDay(dayIndex)) {
      scenario.saveWeight(dayIndex, roundToDecimals(weightKg + drawNoise(), 1));
    }
    if (dayIndex < elapsedDays && isCutDue(scenario.getRoute().phases)) {
      scenario.dispatch(startCut(MINIMUM_CUT_WEEK_COUNT));
    }
  }
  scenario.dispatch(targetChangesSeen());
  scenario.dispatch(goalCardDismissed());
  return scenario;
}

/** Adds a plan for the 7 days that end today, with its first `tickedCount` meals ticked. */
function addPastWeek(scenario: Scenario, today: LocalDate, tickedCount: number) {
  const plan = buildSampleWeekPlan(addDays(today, -6));
  const slots = plan.meals
    .slice(0, tickedCount)
    .map(({ dayIndex, slot }): [number, number] => [dayIndex, slot]);
  scenario.dispatch(saveWeekPlan(tickMeals(plan, slots)));
  return scenario;
}

function buildFlatState(today: LocalDate, tickedCount: number) {
  const scenario = addPastWeek(startScenario(today, 13), today, tickedCount);
  scenario.logWeights(listIntegers(1, 13), 65);
  return scenario.getState();
}

function buildCutDueState(today: LocalDate) {
  const scenario = startScenario(today, 168);
  scenario.logWeights(listIntegers(7, 168, 7), dayIndex =>
    roundToDecimals(65 + dayIndex * 0.03, 1),
  );
  scenario.dispatch(targetChangesSeen());
  return scenario.getState();
}

function buildGoalReachedState(today: LocalDate) {
  const scenario = startScenario(today, 98, { goalWeightKg: 68 });
  const getWeightKg = (dayIndex: number) => roundToDecimals(65 + dayIndex * 0.033, 1);
  scenario.logWeights(listIntegers(7, 91, 7), getWeightKg);
  scenario.openApp(98);
  scenario.dispatch(targetChangesSeen());
  scenario.logWeights([98], getWeightKg);
  return scenario.getState();
}

export const sampleStates: SampleStates = {
  'weigh-ins-2': today => followRoute(today, 7, {}, dayIndex => dayIndex === 7).getState(),
  'weigh-ins-30': today => addPastWeek(followRoute(today, 29), today, 22).getState(),
  'weigh-ins-3650': today =>
    followRoute(today, 3649, { weightKg: 58, goalWeightKg: 92 }).getState(),
  'weigh-ins-gaps': today =>
    followRoute(
      today,
      90,
      {},
      dayIndex => dayIndex < 20 || (dayIndex > 45 && dayIndex < 58) || dayIndex > 78,
    ).getState(),
  'weigh-ins-lapsed': today => followRoute(today, 80, {}, dayIndex => dayIndex < 30).getState(),
  'targets-raised': today => buildFlatState(today, 23),
  'targets-raised-low-adherence': today => buildFlatState(today, 13),
  'cut-due': buildCutDueState,
  'cut-active': today => followRoute(today, 185).getState(),
  'opening-cut': today => followRoute(today, 20, { weightKg: 85, goalWeightKg: 88 }).getState(),
  'goal-reached': buildGoalReachedState,
  maintaining: today => followRoute(today, 20, { weightKg: 75 }).getState(),
  'longest-route': today =>
    startScenario(today, 0, { heightCm: 230, weightKg: 45, goalWeightKg: 210 }).getState(),
};
