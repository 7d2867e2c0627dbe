import { getField, isRecord, type JsonRecord } from '../records';

const MAXIMUM_WRAPPER_DEPTH = 4;
const SECTIONS = ['weekStart', 'days', 'shopping', 'prep', 'currency'] as const;

/** The top-level fields of a week, under the schema's keys and not yet normalized. */
export type WeekRecord = Partial<Record<(typeof SECTIONS)[number], unknown>>;

export function pickSections(record: JsonRecord): WeekRecord {
  const entries = SECTIONS.map(section => [section, getField(record, section)] as const);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Returns the last week in `value`, with any sections that its wrapper objects hold. */
export function findWeekRecord(value: unknown, depth = 0): WeekRecord | null {
  if (typeof value !== 'object' || value === null || depth > MAXIMUM_WRAPPER_DEPTH) {
    return null;
  }
  const sections = isRecord(value) ? pickSections(value) : {};
  if (sections.days !== undefined && typeof sections.days !== 'number') {
    return sections;
  }
  for (const child of Object.values(value).reverse()) {
    const week = findWeekRecord(child, depth + 1);
    if (week) {
      return { ...sections, ...week };
    }
  }
  return null;
}
