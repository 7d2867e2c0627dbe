import fc from 'fast-check';
import { addDays, countDaysBetween, getMondayOnOrBefore, toLocalDate, toLocalNoon } from './dates';

const dayCountArbitrary = fc.integer({ min: -4000, max: 4000 });

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dayCountArbitrary, dayCount => {
      expect(countDaysBetween('2027-01-11', addDays('2027-01-11', dayCount))).toBe(dayCount);
    }),
  );
});

test('toLocalDate inverts toLocalNoon', () => {
  fc.assert(
    fc.property(dayCountArbitrary, dayCount => {
      const date = addDays('2027-01-11', dayCount);
      expect(toLocalDate(toLocalNoon(date))).toBe(date);
    }),
  );
});

test.each(['2027-01-11', '2027-01-17'])('getMondayOnOrBefore(%s) is 11 January', date => {
  expect(getMondayOnOrBefore(date)).toBe('2027-01-11');
});
