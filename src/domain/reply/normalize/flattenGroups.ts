import {
  getField,
  isContainer,
  isRecord,
  normalizeKey,
  type FieldName,
  type JsonRecord,
} from '../records';

const SUMMARY_KEY = /total|cost|estimate|budget|count$|note|^tips?$|currency|^store(?:name)?$/;
const LIST_KEY = /^(?:items|products|list|aisles|sections|categories|steps|tasks)$/;

export interface GroupedEntry {
  value: unknown;
  /** The name of the innermost named group, such as an aisle. */
  groupName: unknown;
}

function holdsRecords(value: unknown): value is unknown[] {
  return Array.isArray(value) && value.some(isRecord);
}

/** Returns the members of `record` if it is a group, or null if it is an entry. */
function listMembers(
  record: JsonRecord,
  entryField: FieldName,
  groupName: unknown,
): GroupedEntry[] | null {
  const containerCount = Object.values(record).filter(isContainer).length;
  if (containerCount === 0) {
    return null;
  }
  const isEntry = getField(record, entryField) !== undefined;
  const items = getField(record, 'items');
  if (containerCount === 1 && (isEntry ? holdsRecords(items) : Array.isArray(items))) {
    const name = getField(record, 'aisle') ?? getField(record, 'name') ?? groupName;
    return [{ value: items, groupName: name }];
  }
  if (isEntry) {
    return null;
  }
  return Object.entries(record)
    .filter(([key, value]) => holdsRecords(value) || !SUMMARY_KEY.test(normalizeKey(key)))
    .map(([key, value]) => ({
      value,
      groupName: LIST_KEY.test(normalizeKey(key)) ? groupName : key,
    }));
}

/**
 * Lists the entries of a flat list, of `{"Produce": […]}` or of `[{"aisle": …, "items": […]}]`.
 * `entryField` is a field that every entry has. Anything unrecognized is kept, to be refused.
 */
export function flattenGroups(
  value: unknown,
  entryField: FieldName,
  groupName?: unknown,
): GroupedEntry[] {
  if (Array.isArray(value)) {
    return value.flatMap(child => flattenGroups(child, entryField, groupName));
  }
  const members = isRecord(value) ? listMembers(value, entryField, groupName) : null;
  return members
    ? members.flatMap(member => flattenGroups(member.value, entryField, member.groupName))
    : [{ value, groupName }];
}
