import { addDays, type LocalDate } from '../common/dates';
import { roundToDecimals } from '../common/numbers';
import type { WeighIn, WeighInsByYear } from '../route/types';
import { findFirstWeighIn, findLatestWeighIn, removeWeighIn } from './weighIns';

const MAXIMUM_CHANGE_PCT = 3;

/**
 * Returns the neighbouring weigh-in if `entry` differs from it by over 3%. The neighbour is the
 * previous weigh-in, else the next one, else the one of `originalDate` that `entry` replaces.
 */
export function findJumpReference(
  weighIns: WeighInsByYear,
  entry: Omit<WeighIn, 'id'>,
  originalDate: LocalDate = entry.date,
): WeighIn | null {
  const otherWeighIns = removeWeighIn(weighIns, originalDate);
  const reference =
    findLatestWeighIn(otherWeighIns, addDays(entry.date, -1)) ??
    findFirstWeighIn(otherWeighIns) ??
    findFirstWeighIn(weighIns);
  if (!reference) {
    return null;
  }
  const changePct = roundToDecimals(Math.abs(entry.weightKg / reference.weightKg - 1) * 100, 6);
  return changePct > MAXIMUM_CHANGE_PCT ? reference : null;
}
