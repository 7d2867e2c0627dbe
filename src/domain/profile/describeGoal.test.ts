import { planRoute } from '../route/planRoute';
import { describeGoal } from './describeGoal';

function describeChange(weightKg, goalWeightKg) {
  const goal = { heightCm: 180, weightKg, goalWeightKg };
  return describeGoal(goal, planRoute({ ...goal, startDate: '2027-01-11' }));
}

test.each([
  [65, 75, 'Gain 10 kg'],
  [80, 77.5, 'Lose 2.5 kg'],
  [65, 65, 'Stay where you are'],
  [90, 90, 'Same weight, leaner'],
])('%d kg to %d kg at 180 cm has the title "%s"', (weightKg, goalWeightKg, expectedTitle) => {
  expect(describeChange(weightKg, goalWeightKg).title).toBe(expectedTitle);
});

test('the detail has the month in which the route reaches the goal', () => {
  expect(describeChange(65, 75).detail).toContain('May 2028');
});
