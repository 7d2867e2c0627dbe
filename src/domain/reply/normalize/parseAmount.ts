/** A number as it was written, with the text around it. */
export interface Amount {
  prefix: string;
  digits: string;
  /** Lower case, without a final full stop. */
  suffix: string;
}

const MAXIMUM_AMOUNT_LENGTH = 60;
const APPROXIMATION =
  /^(?:[~≈]|about|around|approx(?:imately|\.)?|ca\.|est\.) ?| ?\((?:approx|est)\w*\.?\)$/g;
const AMOUNT = /^([^\d¼-¾⅓-⅞]*?) ?(-?[.,]?[\d¼-¾⅓-⅞](?:[\d.,'’/⁄ ¼-¾⅓-⅞]*[\d¼-¾⅓-⅞])?) ?(\D*?)\.?$/;
const RANGE = /\d[^\d]{0,8}(?:[-–—~]|\bto\b|\bor\b)[^\d]{0,3}\d/;
const FRACTION = /^(?:(\d+) )?(\d+)[/⁄](\d+)$/;
const DECIMAL = /^\d*[.,]?\d+$/;
/** One separator before exactly three digits: thousands or decimals. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Western or Indian grouping, with optional decimals after a different separator. */
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

export function isRange(text: string): boolean {
  return RANGE.test(text.slice(0, MAXIMUM_AMOUNT_LENGTH));
}

/** Rewrites the notations that `AMOUNT` lacks. None of them changes the value. */
function simplifyNotation(text: string): string {
  return text
    .replace(APPROXIMATION, '')
    .replace('−', '-')
    .replace(/[０-９，．]/g, character => character.normalize('NFKC'))
    .replace(/(\d)_(?=\d{3})/g, '$1') // 1_050
    .replace(/^(\d)-(?=1\/[234]|2\/3|3\/4)/, '$1 ') // 1-1/2
    .replace(/(\d)[.,:/][-–](?= ?[^\d\s]*$)/, '$1'); // A whole price: 2,- or 120/-
}

/** Splits text with exactly one number in it, such as `about $1,050` or `1½ cups`. */
export function splitAmount(text: string): Amount | null {
  if (text.length > MAXIMUM_AMOUNT_LENGTH) {
    return null;
  }
  const match = AMOUNT.exec(simplifyNotation(text.trim().toLowerCase()));
  if (!match) {
    return null;
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  // The full stop of `Rs.120` belongs to the prefix.
  const isAbbreviation = /[a-z]$/.test(prefix) && digits.startsWith('.');
  return {
    prefix: prefix.replace(/\.$/, ''),
    digits: digits.slice(isAbbreviation ? 1 : 0),
    suffix,
  };
}

/**
 * How to read `1,050` and `1.050`:
 * - `thousands`: both are 1050.
 * - `small`: both are 1050, but `812.375`, which would be implausibly large, has decimals.
 * - `round`: as `small`, but `2.125`, which does not end in 0, has decimals too.
 * - `comma`: the comma groups thousands and the point is a decimal point.
 * - `none`: the point is a decimal point and the comma is ambiguous.
 */
export type Grouping = 'thousands' | 'small' | 'round' | 'comma' | 'none';

const THOUSANDS_PATTERNS: Record<Grouping, RegExp | null> = {
  thousands: /[.,]/,
  small: /,|^\d\./,
  round: /,|^\d\.\d\d0/,
  comma: /,/,
  none: null,
};

/** Returns the value of `digits`, or NaN if it has no single reading. */
export function parseDigits(digits: string, grouping: Grouping): number {
  if (digits.startsWith('-')) {
    return -parseDigits(digits.slice(1), grouping);
  }
  if (AMBIGUOUS.test(digits)) {
    const isThousands = THOUSANDS_PATTERNS[grouping]?.test(digits);
    return Number(isThousands ? digits.replace(/[.,]/, '') : digits);
  }
  if (DECIMAL.test(digits)) {
    return Number(digits.replace(',', '.'));
  }
  const [, groupedDigits, , decimals = '0'] = GROUPED.exec(digits) ?? [];
  if (groupedDigits) {
    return Number(`${groupedDigits.replace(/\D/g, '')}.${decimals}`);
  }
  const fraction = digits.replace(/ ?[¼-¾⅓-⅞]/, glyph => ` ${glyph.trim().normalize('NFKD')}`);
  const [, whole = '0', numerator, denominator] = FRACTION.exec(fraction.trim()) ?? [];
  // `500/600` is a choice between two numbers, not a fraction.
  const isFraction = Number(denominator) <= 16 && Number(numerator) < 2 * Number(denominator);
  return isFraction ? Number(whole) + Number(numerator) / Number(denominator) : NaN;
}
