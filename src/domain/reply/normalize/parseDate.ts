import { localDateSchema, type LocalDate } from '../../common/dates';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`\\b(${MONTH_PREFIXES.join('|')})`, 'i');
const YEAR_FIRST = /\b(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})(?!\d)/;
const YEAR_LAST = /\b(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})\b/;

type DatePart = string | number | undefined;

function buildDate(year: DatePart, month: DatePart, day: DatePart): LocalDate | null {
  const date = [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
  return localDateSchema.safeParse(date).success ? date : null;
}

/** Returns the date that `value` names, or null if it names none or, like `01/02/2027`, two. */
export function parseDate(value: unknown): LocalDate | null {
  if (typeof value !== 'string') {
    return null;
  }
  const yearFirst = YEAR_FIRST.exec(value);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const [, first, second, year] = YEAR_LAST.exec(value) ?? [];
  if (year) {
    const dayFirst = buildDate(year, second, first);
    const monthFirst = buildDate(year, first, second);
    return dayFirst && monthFirst && dayFirst !== monthFirst ? null : (dayFirst ?? monthFirst);
  }
  const month = MONTH_PREFIXES.indexOf(MONTH_NAME.exec(value)?.[1]?.toLowerCase() ?? '') + 1;
  const numbers = value.match(/\d+/g) ?? [];
  return numbers.length === 2 ? buildDate(numbers[1], month, numbers[0]) : null;
}
