import { getField, isRecord, normalizeKey, type FieldName, type JsonRecord } from '../records';

const SUMMARY_KEY = /total|cost|estimate|budget|count$|note|^tips?$|currency|^store(?:name)?$/;
const LIST_KEY = /^(?:items|products|list|aisles|sections|categories|steps|tasks)$/;

export interface GroupedEntry {
  value: unknown;
  /** The name of the innermost named group, such as an aisle. */
  groupName: unknown;
}

function isEntry(record: JsonRecord, entryFields: FieldName[]): boolean {
  return entryFields.some(field => {
    const value = getField(record, field);
    return value !== undefined && !Array.isArray(value);
  });
}

/**
 * Lists the entries of a flat list, of `{"Produce": […]}` or of `[{"aisle": …, "items": […]}]`.
 * An object with one of `entryFields` is an entry. Anything unrecognized is kept, to be refused.
 */
export function flattenGroups(
  value: unknown,
  entryFields: FieldName[],
  groupName?: unknown,
): GroupedEntry[] {
  if (Array.isArray(value)) {
    return value.flatMap(child => flattenGroups(child, entryFields, groupName));
  }
  const lists = isRecord(value)
    ? Object.values(value).filter(child => typeof child === 'object' && child !== null)
    : [];
  if (!isRecord(value) || lists.length === 0) {
    return [{ value, groupName }];
  }
  const items = getField(value, 'items');
  if (
    Array.isArray(items) &&
    lists.length === 1 &&
    (items.some(isRecord) || !isEntry(value, entryFields))
  ) {
    const name = getField(value, 'aisle') ?? getField(value, 'name') ?? groupName;
    return flattenGroups(items, entryFields, name);
  }
  if (isEntry(value, entryFields)) {
    return [{ value, groupName }];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const normalizedKey = normalizeKey(key);
    const holdsEntries = Array.isArray(child) && child.some(isRecord);
    if (SUMMARY_KEY.test(normalizedKey) && !holdsEntries) {
      return [];
    }
    return flattenGroups(child, entryFields, LIST_KEY.test(normalizedKey) ? groupName : key);
  });
}
