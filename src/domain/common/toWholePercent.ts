import { roundToDecimals } from './numbers';

/** Rounds down, so that a `ratio` under a threshold such as 80% never reads as that threshold. */
export function toWholePercent(ratio: number): number {
  return Math.floor(roundToDecimals(ratio * 100, 6));
}
