export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function roundToStep(value: number, step: number): number {
  // The second rounding removes the binary error of steps such as 0.1.
  return roundToDecimals(Math.round(value / step) * step, 6);
}

/** Rounds down, so that a `ratio` under a threshold such as 80% never reads as that threshold. */
export function toWholePercent(ratio: number): number {
  return Math.floor(roundToDecimals(ratio * 100, 6));
}
