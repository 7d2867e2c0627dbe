import currencies from '../../data/currencies.json';
import { sumBy } from './numbers';

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  name: string;
  /** Decimals used in shop prices. */
  decimalCount: number;
  /** The power of ten nearest to the units that one US dollar buys. */
  magnitude: number;
}

export const CURRENCIES: readonly Currency[] = currencies;

const PRICE_LIMIT_IN_DOLLARS = 500;
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** Treats a `code` that is not in `CURRENCIES` as having the US dollar's decimals and magnitude. */
export function getCurrency(code: string): Currency {
  const currency = CURRENCIES.find(candidate => candidate.code === code);
  return currency ?? { code, name: code, decimalCount: 2, magnitude: 1 };
}

/** Returns the highest accepted price of one shopping line. */
export function getPriceLimit(currencyCode: string): number {
  return PRICE_LIMIT_IN_DOLLARS * getCurrency(currencyCode).magnitude;
}

/** Adds in minor units, so the total equals the sum of the displayed prices. */
export function sumPrices(prices: readonly number[], currencyCode: string): number {
  const factor = 10 ** getCurrency(currencyCode).decimalCount;
  return sumBy(prices, price => Math.round(price * factor)) / factor;
}

function createMoneyFormat(currencyCode: string): Intl.NumberFormat {
  const { decimalCount } = getCurrency(currencyCode);
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Returns `$128.40` or `¥1,280`, rounded as `sumPrices` rounds. */
export function formatMoney(amount: number, currencyCode: string): string {
  const moneyFormat = moneyFormats.get(currencyCode) ?? createMoneyFormat(currencyCode);
  moneyFormats.set(currencyCode, moneyFormat);
  return moneyFormat.format(sumPrices([amount], currencyCode));
}
