import { formatMoney, getPriceLimit, sumPrices } from './money';

test('sumPrices is exact to the cent', () => {
  expect(sumPrices([0.1, 0.2, 19.98], 'USD')).toBe(20.28);
});

test.each([
  ['USD', 500],
  ['JPY', 50000],
  ['KRW', 500000],
])('the price limit in %s is %d', (currencyCode, expectedLimit) => {
  expect(getPriceLimit(currencyCode)).toBe(expectedLimit);
});

test.each([
  [128.4, 'USD', '$128.40'],
  [1280, 'JPY', '¥1,280'],
])('formatMoney(%d, %s) is %s', (amount, currencyCode, expectedText) => {
  expect(formatMoney(amount, currencyCode)).toBe(expectedText);
});
