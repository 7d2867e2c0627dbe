import fc from 'fast-check';
import { getNextOccurrence } from './getNextOccurrence';

const MONDAY_MORNING = new Date('2027-01-11T09:00');

test.each([
  ['later today', '12:30', undefined, '2027-01-11T12:30'],
  ['tomorrow once the time has passed', '07:30', undefined, '2027-01-12T07:30'],
  ['tomorrow when the time is now', '09:00', undefined, '2027-01-12T09:00'],
  ['today on the current weekday', '17:30', 1, '2027-01-11T17:30'],
  ['next week once the current weekday’s time has passed', '07:30', 1, '2027-01-18T07:30'],
  ['the coming Sunday for weekday 0', '07:30', 0, '2027-01-17T07:30'],
])('returns %s', (_, time, weekday, expected) => {
  expect(getNextOccurrence(MONDAY_MORNING, time, weekday)).toEqual(new Date(expected));
});

test('a weekly occurrence is on its weekday, in the future and at most 8 days away', () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2037-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, fc.nat(6), (after, weekday) => {
      const occurrence = getNextOccurrence(after, '17:30', weekday);
      const delayDays = (occurrence.getTime() - after.getTime()) / 86_400_000;

      expect(occurrence.getDay()).toBe(weekday);
      expect(delayDays).toBeGreaterThan(0);
      expect(delayDays).toBeLessThan(8);
    }),
  );
});
