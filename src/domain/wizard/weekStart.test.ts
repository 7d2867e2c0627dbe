import { alignDaysToWeekdays, chooseWeekStart } from './weekStart';

const TODAY = '2027-01-11';
const WIZARD_DATE = '2027-01-18';

test.each([
  ['ends today', '2027-01-05', '2027-01-05'],
  ['ended yesterday', '2027-01-04', WIZARD_DATE],
  ['starts in 28 days', '2027-02-08', '2027-02-08'],
  ['starts in 29 days', '2027-02-09', WIZARD_DATE],
])('a reply whose week %s (%s) starts on %s', (_, replyDate, expectedDate) => {
  expect(chooseWeekStart(replyDate, WIZARD_DATE, TODAY).weekStart).toBe(expectedDate);
});

test('an unused reply date gets a notice', () => {
  expect(chooseWeekStart('2025-01-13', WIZARD_DATE, TODAY).notice).toContain('13 Jan 2025');
});

test('the requested date gets no notice', () => {
  expect(chooseWeekStart(WIZARD_DATE, WIZARD_DATE, TODAY).notice).toBeUndefined();
});

test.each([
  ['2027-01-13', 'Wed Thu Fri Sat Sun Mon Tue'],
  ['2027-01-10', 'Sun Mon Tue Wed Thu Fri Sat'],
])(
  'days written from a Monday keep their weekdays in a week from %s',
  (weekStart, expectedDays) => {
    const days = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');
    expect(alignDaysToWeekdays(days, TODAY, weekStart).join(' ')).toBe(expectedDays);
  },
);
