import { getField, isRecord, type JsonRecord } from '../records';

const MAXIMUM_WRAPPER_DEPTH = 4;
const SECTIONS = ['weekStart', 'days', 'shopping', 'prep', 'currency'] as const;

/** The top-level fields of a week, under the schema's keys and not yet normalized. */
export type WeekRecord = Partial<Record<(typeof SECTIONS)[number], unknown>>;

function isListOfDays(value: unknown): boolean {
  return Array.isArray(value) && value.some(day => isRecord(day) && day.meals !== undefined);
}

export function pickSections(record: JsonRecord): WeekRecord {
  const sections: WeekRecord = {};
  for (const section of SECTIONS) {
    const value = getField(record, section);
    // `"days": 7` is a count.
    if (value !== undefined && typeof value !== 'number') {
      sections[section] = value;
    }
  }
  const days = sections.days ?? Object.values(record).find(isListOfDays);
  return days === undefined ? sections : { ...sections, days };
}

/** Returns the last week in `value`, with any sections that its wrapper objects hold. */
export function findWeekRecord(value: unknown, depth = 0): WeekRecord | null {
  if (typeof value !== 'object' || value === null || depth > MAXIMUM_WRAPPER_DEPTH) {
    return null;
  }
  const sections = isRecord(value) ? pickSections(value) : {};
  if (sections.days !== undefined) {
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
