import { getEarliestWeekStart, type LocalDate } from '../common/dates';
import { roundToDecimals, sumBy } from '../common/numbers';
import type { WeighIn, WeighInsByYear } from '../route/types';
import { findFirstWeighIn, findLatestWeighIn, getWeighInsBetween } from './weighIns';

/** Returns the weigh-ins of the 7 days that end on `endDate`. */
export function getWeekWindow(weighIns: WeighInsByYear, endDate: LocalDate): WeighIn[] {
  return getWeighInsBetween(weighIns, getEarliestWeekStart(endDate), endDate);
}

/** Returns the mean to 0.01 kg. `weighIns` must not be empty. */
export function calculateMeanWeight(weighIns: readonly WeighIn[]): number {
  return roundToDecimals(sumBy(weighIns, weighIn => weighIn.weightKg) / weighIns.length, 2);
}

/**
 * Returns the 7-day average that ends at the latest weigh-in on or before `date`, so the result
 * changes only when a weigh-in does. Before the first weigh-in it is that weigh-in's weight.
 */
export function getAverageWeight(weighIns: WeighInsByYear, date: LocalDate): number | undefined {
  const endWeighIn = findLatestWeighIn(weighIns, date) ?? findFirstWeighIn(weighIns);
  return endWeighIn && calculateMeanWeight(getWeekWindow(weighIns, endWeighIn.date));
}
