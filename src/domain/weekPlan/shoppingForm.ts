import { getCurrency, getPriceLimit } from '../common/money';
import { roundToDecimals } from '../common/numbers';
import {
  parseNumberInput,
  type InputResult,
  type NumberInputRule,
} from '../common/parseNumberInput';
import { normalizeText } from '../common/text';
import { DEFAULT_AISLE } from '../meals/types';
import { GRAM_UNIT, type ShoppingItemFields } from './shopping';

/** The text of each field, as typed. */
export type ShoppingForm = Record<keyof ShoppingItemFields, string>;
export type ShoppingFormErrors = Partial<ShoppingForm>;
type ShoppingFormResult =
  { ok: true; fields: ShoppingItemFields } | { ok: false; errors: ShoppingFormErrors };

const MAXIMUM_QUANTITY = 100_000;
const QUANTITY_DECIMAL_COUNT = 2;

export const EMPTY_SHOPPING_FORM: ShoppingForm = {
  name: '',
  qty: '',
  unit: '',
  aisle: '',
  price: '',
};

export function toShoppingForm({
  name,
  qty,
  unit,
  aisle,
  price,
}: ShoppingItemFields): ShoppingForm {
  return { name, qty: String(qty), unit, aisle, price: price === null ? '' : String(price) };
}

function parseOptionalNumber(
  text: string,
  rule: NumberInputRule,
  decimalCount: number,
): InputResult<number | null> {
  if (text.trim() === '') {
    return { ok: true, value: null };
  }
  const result = parseNumberInput(text, { ...rule, isInteger: decimalCount === 0 });
  return result.ok && roundToDecimals(result.value, decimalCount) !== result.value
    ? { ok: false, message: `Use ${decimalCount} decimals at most.` }
    : result;
}

/** Only the name is required. The quantity defaults to 1, and an empty price means unpriced. */
export function parseShoppingForm(form: ShoppingForm, currency: string): ShoppingFormResult {
  const { decimalCount } = getCurrency(currency);
  const name = form.name.trim();
  const unit = form.unit.trim();
  const qty = parseOptionalNumber(
    form.qty,
    { minimum: 0, maximum: MAXIMUM_QUANTITY, allowsThousands: normalizeText(unit) === GRAM_UNIT },
    QUANTITY_DECIMAL_COUNT,
  );
  const price = parseOptionalNumber(
    form.price,
    { minimum: 0, maximum: getPriceLimit(currency), allowsThousands: decimalCount === 0 },
    decimalCount,
  );
  if (name !== '' && qty.ok && price.ok) {
    const aisle = form.aisle.trim() || DEFAULT_AISLE;
    return { ok: true, fields: { name, qty: qty.value ?? 1, unit, aisle, price: price.value } };
  }
  return {
    ok: false,
    errors: {
      name: name === '' ? 'Enter a name.' : undefined,
      qty: qty.ok ? undefined : qty.message,
      price: price.ok ? undefined : price.message,
    },
  };
}
