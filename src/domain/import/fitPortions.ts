import type { Macros } from '../common/macros';
import { roundToDecimals } from '../common/numbers';
import { MAXIMUM_SERVINGS } from '../reply/limits';
import { SERVINGS_STEP, sumPortions, type Portion } from '../weekPlan/plannedMeals';
import { checkDays } from './checkWeek';

const FIT_TOLERANCE = 0.05;

/** Returns every version of `portions` in which one meal is one step larger or smaller. */
function listSingleSteps(portions: Portion[]): Portion[][] {
  return portions.flatMap((portion, index) =>
    [SERVINGS_STEP, -SERVINGS_STEP]
      .map(step => roundToDecimals(portion.servings + step, 6))
      .filter(servings => servings >= SERVINGS_STEP && servings <= MAXIMUM_SERVINGS)
      .map(servings =>
        portions.map((other, otherIndex) =>
          otherIndex === index ? { ...portion, servings } : other,
        ),
      ),
  );
}

/**
 * Takes the step that gets closest to `targetKcal` until one step can end within tolerance, which
 * needs the fewest steps. That last step goes to the meal that has changed least. A day that
 * cannot get within tolerance keeps its closest candidate.
 */
function fitDay(portions: Portion[], targetKcal: number, originalPortions = portions): Portion[] {
  const getKcalError = (candidate: Portion[]) => Math.abs(sumPortions(candidate).kcal - targetKcal);
  const getLargestChange = (candidate: Portion[]) =>
    Math.max(
      ...candidate.map(({ servings }, index) =>
        Math.abs(servings - originalPortions[index]!.servings),
      ),
    );
  const isCloser = (candidate: Portion[]) => getKcalError(candidate) < getKcalError(portions);

  const singleSteps = listSingleSteps(portions);
  // When every single step overshoots, one meal up and another down can still get closer.
  const steps = singleSteps.some(isCloser) ? singleSteps : singleSteps.flatMap(listSingleSteps);
  const candidates = steps
    .filter(isCloser)
    .sort((first, second) => getKcalError(first) - getKcalError(second));
  const [fittingPortions] = candidates
    .filter(candidate => getKcalError(candidate) <= targetKcal * FIT_TOLERANCE)
    .sort((first, second) => getLargestChange(first) - getLargestChange(second));
  const [closestPortions] = candidates;
  return (
    fittingPortions ??
    (closestPortions ? fitDay(closestPortions, targetKcal, originalPortions) : portions)
  );
}

/** Adjusts the servings of the days that are more than 10% off, to within 5% of the kcal target. */
export function fitPortions(days: readonly Portion[][], targets: Macros): Portion[][] {
  const checks = checkDays(days, targets);
  return days.map((portions, dayIndex) =>
    checks[dayIndex]!.isKcalOff ? fitDay(portions, targets.kcal) : portions,
  );
}
