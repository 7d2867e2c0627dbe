const NUMBER_FORMATS = [0, 1, 2].map(
  maximumFractionDigits => new Intl.NumberFormat('en-US', { maximumFractionDigits }),
);
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Returns `2,870` or `72.5`: grouped, with no trailing zeros. */
export function formatNumber(value: number, maximumDecimalCount: 0 | 1 | 2 = 0): string {
  return NUMBER_FORMATS[maximumDecimalCount]!.format(value);
}

/** Returns `+150`, `−0.23` or `0`. */
export function formatSignedNumber(value: number, maximumDecimalCount: 0 | 1 | 2 = 0): string {
  const magnitude = formatNumber(Math.abs(value), maximumDecimalCount);
  if (magnitude === '0') {
    return magnitude;
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

export function formatKg(weightKg: number): string {
  return `${formatNumber(weightKg, 2)} kg`;
}

export function formatSignedKg(weightKg: number): string {
  return `${formatSignedNumber(weightKg, 2)} kg`;
}

/** Returns `1 meal` or `31 meals`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns `¾ serving`, `1 serving`, `1½ servings` or `1.3 servings`. */
export function formatServings(servings: number): string {
  const glyph = FRACTION_GLYPHS[servings % 1];
  const amount = glyph ? `${Math.floor(servings) || ''}${glyph}` : formatNumber(servings, 2);
  return `${amount} ${servings > 1 ? 'servings' : 'serving'}`;
}

/** Returns `25 min`, `2 h` or `1 h 55 min`. */
export function formatMinutes(minutes: number): string {
  const totalMinutes = Math.round(minutes);
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Returns `a`, `a and b` or `a, b and c`. */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
