/** Maps each name of a unit to its size in the base unit. */
export type UnitTable = ReadonlyMap<string, number>;

function createUnitTable(rows: [size: number, names: string][]): UnitTable {
  return new Map(rows.flatMap(([size, names]) => names.split(' ').map(name => [name, size])));
}

export const MASS_UNITS = createUnitTable([
  [1, 'g gr gm gms gram grams gramme grammes'],
  [1000, 'kg kgs kilo kilos kilogram kilograms'],
  [0.001, 'mg'],
  [28.349523125, 'oz ounce ounces'],
  [453.59237, 'lb lbs pound pounds'],
]);

export const VOLUME_UNITS = createUnitTable([
  [1, 'ml millilitre millilitres milliliter milliliters'],
  [10, 'cl'],
  [100, 'dl'],
  [1000, 'l litre litres liter liters'],
]);

export const COUNT_UNITS = createUnitTable([
  [1, 'x × each ea pc pcs piece pieces count ct'],
  [12, 'dozen'],
]);

export const ENERGY_UNITS = createUnitTable([
  [1, 'kcal kcals cal cals calorie calories kilocalories'],
  [1 / 4.184, 'kj kilojoules'],
]);

export const TIME_UNITS = createUnitTable([
  [1, 'm min mins minute minutes'],
  [60, 'h hr hrs hour hours'],
  [1 / 60, 's sec secs second seconds'],
]);

export const SERVING_UNITS = createUnitTable([[1, 'x × serving servings portion portions']]);

/** Lower-case signs and names. Every currency also accepts its ISO 4217 code. */
const CURRENCIES_BY_SIGN = Object.entries({
  '$ dollar dollars': 'USD CAD AUD NZD SGD HKD TWD',
  '$ peso pesos': 'MXN ARS CLP COP',
  us$: 'USD',
  'c$ ca$': 'CAD',
  'a$ au$': 'AUD',
  nz$: 'NZD',
  s$: 'SGD',
  hk$: 'HKD',
  nt$: 'TWD',
  mx$: 'MXN',
  r$: 'BRL',
  '€ euro euros': 'EUR',
  '£ pound pounds': 'GBP EGP',
  'e£ le': 'EGP',
  '¥ ￥ 円 yen': 'JPY',
  '¥ ￥ 元 yuan rmb': 'CNY',
  '₹ rs rupee rupees': 'INR',
  '₨ rs rupee rupees': 'PKR',
  '₩ 원 won': 'KRW',
  '₫ đ dong': 'VND',
  kr: 'SEK NOK DKK ISK',
  'zł zl': 'PLN',
  kč: 'CZK',
  ft: 'HUF',
  lei: 'RON',
  fr: 'CHF',
  '₺ tl': 'TRY',
  '₽ руб': 'RUB',
  '₴ грн': 'UAH',
  '₪': 'ILS',
  '₱': 'PHP',
  '฿ baht': 'THB',
  '₦': 'NGN',
  '৳ tk': 'BDT',
  rp: 'IDR',
  rm: 'MYR',
  r: 'ZAR',
  ksh: 'KES',
  's/': 'PEN',
  'dh dhs': 'AED MAD',
  sr: 'SAR',
});

const MINOR_UNIT_NAMES = new Map([
  ['GBP', 'p pence'],
  ['USD', '¢ c cent cents'],
  ['EUR', 'c ct cent cents'],
]);

export function getCurrencyUnits(currency: string): UnitTable {
  const signs = CURRENCIES_BY_SIGN.filter(([, codes]) => codes.split(' ').includes(currency)).map(
    ([names]) => names,
  );
  return createUnitTable([
    [0.01, MINOR_UNIT_NAMES.get(currency) ?? '¢'],
    [1, [currency.toLowerCase(), ...signs].join(' ')],
  ]);
}
