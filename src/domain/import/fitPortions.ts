import type { Macros } from '../common/macros';
import { roundToDecimals } from '../common/numbers';
import { MAXIMUM_SERVINGS } from '../reply/limits';
import type { Portion } from '../weekPlan/plannedMeals';
import { checkDays, sumPortions } from './checkWeek';

const SERVING_STEP = 0.25;
const FIT_TOLERANCE = 0.05;

/** Returns every version of `portions` in which one meal is one step larger or smaller. */
function listSingleSteps(portions: Portion[]): Portion[][] {
  return portions.flatMap((portion, index) =>
    [SERVING_STEP, -SERVING_STEP]
      .map(step => roundToDecimals(portion.servings + step, 6))
      .filter(servings => servings >= SERVING_STEP && servings <= MAXIMUM_SERVINGS)
      .map(servings =>
        portions.map((other, otherIndex) =>
          otherIndex === index ? { ...portion, servings } : other,
        ),
      ),
  );
}

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/**
 * Takes the step that gets closest to `targetKcal` until the day is within tolerance, which needs
 * the fewest steps. A day that cannot get there is left as close as it came.
 */
function fitDay(portions: Portion[], targetKcal: number): Portion[] {
  const getMiss = (candidate: Portion[]) => Math.abs(sumPortions(candidate).kcal - targetKcal);
  const currentMiss = getMiss(portions);
  if (currentMiss <= targetKcal * FIT_TOLERANCE) {
    return portions;
  }
  const findBest = (candidates: Portion[][]) =>
    findMinimum(
      candidates.filter(candidate => getMiss(candidate) < currentMiss),
      getMiss,
    );
  const singleSteps = listSingleSteps(portions);
  // When every single step overshoots, one meal up and another down can still get closer.
  const closerPortions = findBest(singleSteps) ?? findBest(singleSteps.flatMap(listSingleSteps));
  return closerPortions ? fitDay(closerPortions, targetKcal) : portions;
}

/** Adjusts the servings of the days that are more than 10% off, to within 5% of the kcal target. */
export function fitPortions(days: readonly Portion[][], targets: Macros): Portion[][] {
  const checks = checkDays(days, targets);
  return days.map((portions, dayIndex) =>
    checks[dayIndex]!.isKcalOff ? fitDay(portions, targets.kcal) : portions,
  );
}
