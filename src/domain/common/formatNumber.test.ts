import { formatMinutes, formatServings, formatSignedNumber } from './formatNumber';

test.each([
  [0.75, '¾ serving'],
  [1, '1 serving'],
  [1.5, '1½ servings'],
  [1.3, '1.3 servings'],
])('formatServings(%d) is %s', (servings, expectedText) => {
  expect(formatServings(servings)).toBe(expectedText);
});

test.each([
  [25, '25 min'],
  [120, '2 h'],
  [115, '1 h 55 min'],
])('formatMinutes(%d) is %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test('formatSignedNumber omits the sign of a value that rounds to zero', () => {
  expect(formatSignedNumber(-0.2)).toBe('0');
});
