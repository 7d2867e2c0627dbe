import {
  parseTestReply,
  readErrors,
  readWeek,
  WEEK,
  serializeWeek,
} from '../../../../test/replyFixtures';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
/** Unlike the fixture's days, no two of these are equal, so any change of order shows. */
const DAYS = WEEK.days.map((day, index) => ({
  meals: day.meals.map(meal => ({ ...meal, servings: index + 1 })),
}));

function keyDaysInReverse(getKey) {
  return Object.fromEntries(DAYS.map((day, index) => [getKey(index), day]).reverse());
}

describe('days', () => {
  test.each([
    ['keyed by weekday', keyDaysInReverse(index => WEEKDAYS[index])],
    [
      'keyed by short weekday',
      keyDaysInReverse(index => WEEKDAYS[index].slice(0, 3).toLowerCase()),
    ],
    ['keyed by number', keyDaysInReverse(index => `day_${index + 1}`)],
    ['keyed by date', keyDaysInReverse(index => `2027-01-1${index + 1}`)],
    ['labelled by weekday', DAYS.map((day, index) => ({ day: WEEKDAYS[index], ...day })).reverse()],
    [
      'each wrapped in its weekday',
      DAYS.map((day, index) => ({ [WEEKDAYS[index]]: day })).reverse(),
    ],
    ['numbered out of order', DAYS.map((day, index) => ({ day: index + 1, ...day })).reverse()],
    ['numbered from Sunday', DAYS.map((day, index) => ({ day: (index + 1) % 7, ...day }))],
    ['written as lists of meals', DAYS.map(day => day.meals)],
  ])('%s are read in order', (_, days) => {
    expect(readWeek(serializeWeek({ days })).days).toEqual(DAYS);
  });

  test('weekdays beside the other sections are read in order', () => {
    const reply = serializeWeek({ days: undefined, ...keyDaysInReverse(index => WEEKDAYS[index]) });
    expect(readWeek(reply).days).toEqual(DAYS);
  });

  test.each([
    ['weekday', true, index => WEEKDAYS[index]],
    ['number', false, index => `Day ${index + 1}`],
  ])('keyed by %s give hasNamedWeekdays %s', (_, hasNamedWeekdays, getKey) => {
    expect(parseTestReply(serializeWeek({ days: keyDaysInReverse(getKey) }))).toMatchObject({
      hasNamedWeekdays,
    });
  });

  test('weekdays are ordered from a start date in midweek', () => {
    const reply = serializeWeek({
      weekStart: '2027-01-13',
      days: keyDaysInReverse(index => WEEKDAYS[index]),
    });
    expect(readWeek(reply).days).toEqual([...DAYS.slice(2), ...DAYS.slice(0, 2)]);
  });

  test('keys with no known order are refused', () => {
    const days = keyDaysInReverse(index => `Plan ${'ABCDEFG'[index]}`);
    expect(readErrors(serializeWeek({ days }))).toMatchObject([{ code: 'schema', path: 'days' }]);
  });

  test('meals keyed by type take their type from the key', () => {
    const days = WEEK.days.map(day => ({
      meals: Object.fromEntries(day.meals.map(({ type, ...meal }) => [type, meal])),
    }));
    expect(readWeek(serializeWeek({ days }))).toEqual(WEEK);
  });

  test('meals listed beside a day’s meals are kept', () => {
    const days = WEEK.days.map(({ meals }) => ({
      meals: meals.slice(0, 3),
      shakes: meals.slice(3),
    }));
    expect(readWeek(serializeWeek({ days }))).toEqual(WEEK);
  });
});
