import { getCurrency } from '../../common/money';
import { roundToDecimals } from '../../common/numbers';
import { isPlaceholderValue } from '../placeholders';
import { createPlaceholder, UnreadableValue, type NormalizeContext } from './context';
import { isRange, parseDigits, splitAmount, type Grouping } from './parseAmount';
import {
  ENERGY_UNITS,
  getCurrencyUnits,
  MASS_UNITS,
  SERVING_UNITS,
  TIME_UNITS,
  type UnitTable,
} from './units';

export interface NumberField {
  /** The field's own unit, as the error and the notice name it. */
  unitName: string;
  /** The accepted units, with their sizes in the field's own. */
  units: UnitTable;
  grouping: Grouping;
  /** Words after the unit that only restate what the field means. */
  qualifier?: RegExp;
}

const PER_SERVING = / ?(?:per |\/ ?)(?:serving|portion)$/;

export const KCAL_FIELD: NumberField = {
  unitName: 'kcal',
  units: ENERGY_UNITS,
  grouping: 'small',
  qualifier: PER_SERVING,
};
export const GRAMS_FIELD: NumberField = {
  unitName: 'grams',
  units: MASS_UNITS,
  grouping: 'round',
  qualifier: PER_SERVING,
};
export const MACRO_FIELD: NumberField = {
  ...GRAMS_FIELD,
  grouping: 'none',
  qualifier: / ?(?:(?:of )?(?:protein|carbs|fat)|(?:per |\/ ?)serving)$/,
};
export const SERVINGS_FIELD: NumberField = {
  unitName: 'servings',
  units: SERVING_UNITS,
  grouping: 'none',
};
const MINUTES_FIELD: NumberField = { unitName: 'minutes', units: TIME_UNITS, grouping: 'none' };

const HOURS_AND_MINUTES = /^(\d+) ?h(?:ours?|rs?)?,? ?(?:and )?(\d+) ?(?:m|mins?|minutes?)?\.?$/i;

function createPriceField(currency: string): NumberField {
  const grouping = getCurrency(currency).magnitude > 1 ? 'thousands' : 'comma';
  return { unitName: currency, units: getCurrencyUnits(currency), grouping };
}

function readNumberText(text: string, field: NumberField, context: NormalizeContext): unknown {
  const amount = splitAmount(text);
  if (!amount) {
    if (isPlaceholderValue(text.trim())) {
      return createPlaceholder(text);
    }
    return isRange(text) ? new UnreadableValue(text, 'must be one number, not a range') : text;
  }
  const getUnitSize = (name: string) => (name === '' ? 1 : (field.units.get(name) ?? NaN));
  const sign = amount.prefix.startsWith('-') ? -1 : 1;
  const suffix = amount.suffix.replace(field.qualifier ?? '', '');
  const factor = getUnitSize(amount.prefix.replace(/^-/, '')) * getUnitSize(suffix);
  if (Number.isNaN(factor)) {
    return new UnreadableValue(text, `must be a plain number in ${field.unitName}`);
  }
  // `1.250 kg` has decimals, although `1.250 g` has thousands.
  const value = sign * parseDigits(amount.digits, factor > 1 ? 'none' : field.grouping);
  if (Number.isNaN(value)) {
    return new UnreadableValue(text, 'must be a plain number with a decimal point');
  }
  if (factor === 1) {
    if (Number(text) !== value || !/\.\d{3}$/.test(text)) {
      context.notices.add('textNumber', `“${text}” as ${roundToDecimals(value, 3)}`);
    }
    return roundToDecimals(value, 6);
  }
  const convertedValue = roundToDecimals(value * factor, 2);
  context.notices.add('unit', `“${text}” to ${convertedValue} ${field.unitName}`);
  return convertedValue;
}

/** Reads a number written as text. A unit is converted to the field's own or refused. */
export function normalizeNumber(
  value: unknown,
  field: NumberField,
  context: NormalizeContext,
): unknown {
  return typeof value === 'string' ? readNumberText(value, field, context) : value;
}

export function normalizePrice(value: unknown, context: NormalizeContext): unknown {
  return typeof value === 'string'
    ? readNumberText(value, createPriceField(context.currency), context)
    : value;
}

export function normalizeMinutes(value: unknown, context: NormalizeContext): unknown {
  const match = typeof value === 'string' ? HOURS_AND_MINUTES.exec(value.trim()) : null;
  if (!match) {
    return normalizeNumber(value, MINUTES_FIELD, context);
  }
  const minutes = Number(match[1]) * 60 + Number(match[2]);
  context.notices.add('unit', `“${match[0]}” to ${minutes} minutes`);
  return minutes;
}
