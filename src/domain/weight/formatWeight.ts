import { formatNumber } from '../common/formatNumber';
import { roundToDecimals } from '../common/numbers';

/** Returns `65.0`: always one decimal, so that weights align in columns and on an axis. */
export function formatWeightValue(weightKg: number): string {
  return roundToDecimals(weightKg, 1).toFixed(1);
}

/** Returns `65.0 kg`. */
export function formatWeight(weightKg: number): string {
  return `${formatWeightValue(weightKg)} kg`;
}

/** Returns `+0.3 kg`, `−1.0 kg` or `0.0 kg`. */
export function formatWeightChange(changeKg: number): string {
  const magnitude = formatWeight(Math.abs(changeKg));
  if (magnitude === formatWeight(0)) {
    return magnitude;
  }
  return `${changeKg > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns the text of a form field: `65.0`, or `65.25` if a second decimal was entered. */
export function formatWeightInput(weightKg: number): string {
  return Number.isInteger(weightKg) ? formatWeightValue(weightKg) : formatNumber(weightKg, 2);
}
