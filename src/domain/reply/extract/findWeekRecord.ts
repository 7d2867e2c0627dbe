import { isOmissionNote } from '../placeholders';
import { getField, isContainer, isRecord, type JsonRecord } from '../records';

const MAXIMUM_WRAPPER_DEPTH = 4;
const SECTIONS = ['weekStart', 'days', 'shopping', 'prep', 'currency'] as const;

/** The top-level fields of a week, under the schema's keys and not yet normalized. */
export interface WeekRecord extends Partial<Record<(typeof SECTIONS)[number], unknown>> {
  /** An extra value in which the assistant says that it shortened the week. */
  omissionNote?: string;
}

function isDay(value: unknown): boolean {
  return isRecord(value) && getField(value, 'meals') !== undefined;
}

/** Finds days that are not under `days`: a list with another key, or a key for each day. */
function findDays(record: JsonRecord): unknown {
  const dayEntries = Object.entries(record).filter(([, value]) => isDay(value));
  return dayEntries.length > 1
    ? Object.fromEntries(dayEntries)
    : Object.values(record).find(value => Array.isArray(value) && value.some(isDay));
}

/** Tests whether `days` holds only totals or a JSON Schema, and so describes another week. */
export function isWeekSummary({ days, shopping }: WeekRecord): boolean {
  if (!isContainer(days)) {
    return false;
  }
  const hasMeals = Object.values(days).some(
    day => isContainer(day) && Object.values(day).some(isContainer),
  );
  return (isRecord(days) && days.type === 'array') || (!hasMeals && shopping === undefined);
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
  const days = sections.days ?? findDays(record);
  const omissionNote = Object.values(record).find(isOmissionNote);
  return {
    ...sections,
    ...(days !== undefined && { days }),
    ...(omissionNote && { omissionNote }),
  };
}

/** Returns the last week in `value`, with any sections that its wrapper objects hold. */
export function findWeekRecord(value: unknown, depth = 0): WeekRecord | null {
  if (!isContainer(value) || depth > MAXIMUM_WRAPPER_DEPTH) {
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
