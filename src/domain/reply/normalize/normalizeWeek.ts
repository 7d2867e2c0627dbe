import type { LocalDate } from '../../common/dates';
import type { WeekRecord } from '../extract/findWeekRecord';
import { MAXIMUM_ENTRY_COUNT } from '../limits';
import type { NoticeList } from '../notices';
import { getField, isContainer, isRecord, type JsonRecord } from '../records';
import type { ReplyOptions } from '../types';
import {
  findPlaceholder,
  mapEntries,
  normalizeName,
  normalizeString,
  type NormalizeContext,
} from './context';
import { flattenGroups, type GroupedEntry } from './flattenGroups';
import { normalizeDays } from './normalizeDays';
import { normalizeMinutes } from './normalizeNumber';
import { normalizeShopping } from './normalizeShopping';
import { parseDate } from './parseDate';

/** A week in the schema's shape as far as it could be read. It has not been validated. */
export interface WeekDraft {
  weekStart: LocalDate;
  days: unknown;
  hasNamedWeekdays: boolean;
  shopping: unknown;
  prep: unknown;
}

/** Includes a unit or hours that the step gives under a key of their own. */
function getDuration(step: JsonRecord): unknown {
  const { hours, unit } = step;
  const duration = getField(step, 'minutes');
  if (typeof hours === 'number' && duration === undefined) {
    return `${hours} h`;
  }
  if (typeof hours === 'number' && typeof duration === 'number' && duration < 60) {
    return `${hours} h ${duration} min`;
  }
  return typeof duration === 'number' && typeof unit === 'string'
    ? `${duration} ${unit}`
    : duration;
}

function normalizePrepStep({ value }: GroupedEntry, context: NormalizeContext): unknown {
  if (!isRecord(value)) {
    return normalizeString(value);
  }
  const placeholder = findPlaceholder(value, 'text');
  if (placeholder && getDuration(value) === undefined) {
    return placeholder;
  }
  return {
    text: normalizeName(getField(value, 'text')),
    minutes: normalizeMinutes(getDuration(value), context),
  };
}

function normalizePrep(value: unknown, context: NormalizeContext): unknown {
  if (!isContainer(value)) {
    return findPlaceholder(value) ?? value;
  }
  const entries = flattenGroups(value, 'minutes');
  if (entries.length === 0) {
    context.notices.add('noPrep');
  }
  return mapEntries(entries, context, normalizePrepStep);
}

function namesOtherCurrency(value: unknown, currency: string): boolean {
  return typeof value === 'string' && /^[A-Z]{3}$/.test(value) && value !== currency;
}

/** Returns null if the week has more than `MAXIMUM_ENTRY_COUNT` entries. */
export function normalizeWeek(
  record: WeekRecord,
  options: ReplyOptions,
  notices: NoticeList,
): WeekDraft | null {
  const context: NormalizeContext = { currency: options.currency, notices, entryCount: 0 };
  const writtenWeekStart = parseDate(record.weekStart);
  if (!writtenWeekStart) {
    notices.add('weekStart');
  }
  if (namesOtherCurrency(record.currency, options.currency)) {
    notices.add('currency');
  }
  const weekStart = writtenWeekStart ?? options.weekStart;
  const draft = {
    weekStart,
    ...normalizeDays(record.days, weekStart, context),
    shopping: normalizeShopping(record.shopping, context),
    prep: normalizePrep(record.prep, context),
  };
  return context.entryCount > MAXIMUM_ENTRY_COUNT ? null : draft;
}
