import { roundToDecimals } from '../common/numbers';

/** Returns `65.0`: always one decimal, so that weights align in columns and on an axis. */
export function formatWeightValue(weightKg: number): string {
  return roundToDecimals(weightKg, 1).toFixed(1);
}

/** Returns `65.0 kg`. */
export function formatWeight(weightKg: number): string {
  return `${formatWeightValue(weightKg)} kg`;
}
