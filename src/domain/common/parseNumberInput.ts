import { formatNumber } from './formatNumber';

/** The outcome of reading a form field. `message` is shown to the user beside the field. */
export type InputResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export interface NumberInputRule {
  minimum: number;
  maximum: number;
  /** Appended to the bounds in the range message. */
  unit?: string;
  isInteger?: boolean;
  /** Reads `1,050` and `1.050` as 1050. Set for kcal, grams and currencies without decimals. */
  allowsThousands?: boolean;
}

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

function readNumber(text: string, allowsThousands: boolean): InputResult<number> {
  if (text === '') {
    return { ok: false, message: 'Enter a number.' };
  }
  if (GROUPED_INTEGER.test(text)) {
    return allowsThousands
      ? { ok: true, value: Number(text.replace(/[.,]/g, '')) }
      : {
          ok: false,
          message: `“${text}” could be thousands or decimals. Use two decimals at most, or no separator.`,
        };
  }
  return PLAIN_NUMBER.test(text)
    ? { ok: true, value: Number(text.replace(',', '.')) }
    : { ok: false, message: 'Use digits and at most one decimal point or comma.' };
}

/** Reads a typed non-negative number, with a decimal point or a decimal comma. */
export function parseNumberInput(text: string, rule: NumberInputRule): InputResult<number> {
  const result = readNumber(text.trim(), rule.allowsThousands ?? false);
  if (!result.ok) {
    return result;
  }
  if (rule.isInteger && !Number.isInteger(result.value)) {
    return { ok: false, message: 'Enter a whole number.' };
  }
  if (result.value < rule.minimum || result.value > rule.maximum) {
    const range = `${formatNumber(rule.minimum, 2)} to ${formatNumber(rule.maximum, 2)}`;
    return { ok: false, message: `Enter ${rule.unit ? `${range} ${rule.unit}` : range}.` };
  }
  return result;
}
