import { describeGoal } from './describeGoal';

test.each([
  [65, 75, 'Gain 10 kg'],
  [80, 77.5, 'Lose 2.5 kg'],
  [65, 65, 'Stay where you are'],
  [90, 90, 'Same weight, leaner'],
])('%d kg to %d kg at 180 cm has the title "%s"', (weightKg, goalWeightKg, expectedTitle) => {
  expect(describeGoal({ heightCm: 180, weightKg, goalWeightKg }, '2027-01-11').title).toBe(
    expectedTitle,
  );
});

test('the detail has the month in which the route reaches the goal', () => {
  const { detail } = describeGoal({ heightCm: 180, weightKg: 65, goalWeightKg: 75 }, '2027-01-11');

  expect(detail).toContain('May 2028');
});
