import { DEFAULT_AISLE } from '../../meals/types';
import { MAXIMUM_ENTRY_COUNT } from '../limits';
import type { NoticeList } from '../notices';
import { isPlaceholderRemark, isPlaceholderValue } from '../placeholders';
import { getField, isRecord, type FieldName } from '../records';
import { PLACEHOLDER_RULE } from '../textErrors';

export interface NormalizeContext {
  readonly currency: string;
  readonly notices: NoticeList;
  entryCount: number;
}

/**
 * Replaces, in a draft, a value with no single reading. It fails the schema, which gives it a path.
 * `rule` follows the field's name in the error, as in `kcal must be one number, not a range`.
 */
export class UnreadableValue {
  constructor(
    readonly source: unknown,
    readonly rule: string,
  ) {}
}

export function createPlaceholder(source: unknown): UnreadableValue {
  return new UnreadableValue(source, PLACEHOLDER_RULE);
}

/**
 * Finds wording such as `"same as Monday"` or `{"repeat": "day 1"}` where an entry should be.
 * An object that has `requiredField` is a real entry, whatever else it says.
 */
export function findPlaceholder(value: unknown, requiredField?: FieldName): UnreadableValue | null {
  if (isRecord(value) && requiredField && getField(value, requiredField) !== undefined) {
    return null;
  }
  const remarks = isRecord(value) ? Object.entries(value).flat().reverse() : [value];
  const remark = remarks.find(text => typeof text === 'string' && isPlaceholderRemark(text));
  return remark === undefined ? null : createPlaceholder(remark);
}

/** Trims a string and marks a placeholder. Any other value is left for the schema to refuse. */
export function normalizeString(value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const text = value.trim();
  return isPlaceholderValue(text) ? createPlaceholder(text) : text;
}

/** As `normalizeString`, for text that is required. Empty text counts as absent. */
export function normalizeName(value: unknown): unknown {
  return normalizeString(value) || undefined;
}

/** Maps `entries`, or skips them once the week has exceeded `MAXIMUM_ENTRY_COUNT`. */
export function mapEntries<Entry>(
  entries: readonly Entry[],
  context: NormalizeContext,
  normalizeEntry: (entry: Entry, context: NormalizeContext) => unknown,
): unknown[] {
  context.entryCount += entries.length;
  return context.entryCount > MAXIMUM_ENTRY_COUNT
    ? []
    : entries.map(entry => normalizeEntry(entry, context));
}

export function normalizeAisle(value: unknown, context: NormalizeContext): unknown {
  if (value === undefined || value === null || value === '') {
    context.notices.add('aisle');
    return DEFAULT_AISLE;
  }
  return Number.isInteger(value) ? `Aisle ${value}` : normalizeString(value);
}
