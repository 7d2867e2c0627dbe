import { calculatePrepMinutes, isParallelStep } from './prep';

describe('isParallelStep', () => {
  test.each(['Meanwhile, chop.', 'while it roasts, chop.', ' **Meanwhile**: chop.'])(
    'accepts %p',
    text => expect(isParallelStep({ text, minutes: 5 }, 1)).toBe(true),
  );

  test.each(['Chop while it roasts.', 'Whilemina’s sauce'])('rejects %p', text =>
    expect(isParallelStep({ text, minutes: 5 }, 1)).toBe(false),
  );

  test('rejects the first step', () => {
    expect(isParallelStep({ text: 'While the oven heats, chop.', minutes: 5 }, 0)).toBe(false);
  });
});

describe('calculatePrepMinutes', () => {
  const roastStep = { text: 'Roast.', minutes: 25 };

  test('adds sequential steps', () => {
    expect(calculatePrepMinutes([roastStep, { text: 'Portion.', minutes: 10 }])).toBe(35);
  });

  test.each([
    [15, 25],
    [40, 40],
  ])('counts a parallel step of %i minutes and its predecessor as %i', (minutes, expected) => {
    expect(calculatePrepMinutes([roastStep, { text: 'Meanwhile, boil.', minutes }])).toBe(expected);
  });

  test('counts consecutive parallel steps as the longest of the group', () => {
    const parallelSteps = [10, 30].map(minutes => ({ text: 'Meanwhile, boil.', minutes }));
    expect(calculatePrepMinutes([roastStep, ...parallelSteps])).toBe(30);
  });

  test('returns 0 for no steps', () => {
    expect(calculatePrepMinutes([])).toBe(0);
  });
});
