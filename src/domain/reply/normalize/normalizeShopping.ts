import { getField, isContainer, isRecord } from '../records';
import {
  findPlaceholder,
  mapEntries,
  normalizeAisle,
  normalizeName,
  normalizeString,
  type NormalizeContext,
} from './context';
import { flattenGroups, type GroupedEntry } from './flattenGroups';
import { normalizeNumber, normalizePrice, type NumberField } from './normalizeNumber';
import { splitAmount } from './parseAmount';
import { COUNT_UNITS, MASS_UNITS, VOLUME_UNITS } from './units';

const CONVERTIBLE_UNITS = [MASS_UNITS, VOLUME_UNITS, COUNT_UNITS];
const TOTAL_NAME =
  /^\W*(?:(?:estimated|grand|weekly) )?(?:sub)?total(?: (?:cost|price|estimate|\(est\w*\.?\)))?\W*$/i;

/** Accepts `unit` in the singular or plural, and the units that convert to it. */
function createQuantityField(unit: string): NumberField {
  const name = unit.toLowerCase();
  const table = CONVERTIBLE_UNITS.find(units => units.has(name)) ?? new Map<string, number>();
  const size = table.get(name) ?? 1;
  const ownNames = [
    'x',
    name,
    `${name}s`,
    `${name}es`,
    name.replace(/e?s$/, ''),
    name.replace(/s$/, ''),
  ];
  return {
    unitName: unit || 'the item’s unit',
    units: new Map([
      ...Array.from(table, ([otherName, otherSize]) => [otherName, otherSize / size] as const),
      ...ownNames.map(ownName => [ownName, 1] as const),
    ]),
    grouping: size === 1 && table.size > 0 && table !== COUNT_UNITS ? 'small' : 'none',
  };
}

/** Takes the unit from `"qty": "2 lb"` if the item has none of its own. */
function getUnit(unit: unknown, quantity: unknown): unknown {
  if (unit !== undefined && unit !== null && unit !== '') {
    return normalizeString(unit);
  }
  const suffix = typeof quantity === 'string' ? (splitAmount(quantity)?.suffix ?? '') : '';
  return /^[a-z]/.test(suffix) ? suffix : '';
}

function normalizeItem({ value, groupName }: GroupedEntry, context: NormalizeContext): unknown {
  const placeholder = findPlaceholder(value, 'price');
  if (placeholder || !isRecord(value)) {
    return placeholder ?? value;
  }
  const quantity = getField(value, 'qty');
  const unit = getUnit(getField(value, 'unit'), quantity);
  return {
    name: normalizeName(getField(value, 'name')),
    qty:
      typeof quantity === 'string' && typeof unit === 'string'
        ? normalizeNumber(quantity, createQuantityField(unit), context)
        : quantity,
    unit,
    aisle: normalizeAisle(getField(value, 'aisle') || groupName, context),
    price: normalizePrice(getField(value, 'price'), context),
  };
}

/** A total that is written as an item would be counted twice. */
function isTotalLine(line: unknown): boolean {
  const name = isRecord(line) ? getField(line, 'name') : undefined;
  return typeof name === 'string' && TOTAL_NAME.test(name);
}

export function normalizeShopping(value: unknown, context: NormalizeContext): unknown {
  if (!isContainer(value)) {
    return findPlaceholder(value) ?? value;
  }
  const lines = flattenGroups(value, 'qty');
  const entries = lines.filter(line => !isTotalLine(line.value));
  if (entries.length < lines.length) {
    context.notices.add('totalLine');
  }
  if (entries.length === 0) {
    context.notices.add('noShopping');
  }
  return mapEntries(entries, context, normalizeItem);
}
