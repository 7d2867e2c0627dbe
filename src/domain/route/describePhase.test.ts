import { describeGoalEstimate, describePhaseDates, describePhaseWeights } from './describePhase';
import { planRoute } from './planRoute';

const TODAY = '2027-01-11';
const phases = planRoute({ heightCm: 180, weightKg: 65, goalWeightKg: 75, startDate: TODAY });

describe('describePhaseDates', () => {
  test.each([
    [0, '11 Jan – 28 Jun'],
    [2, '26 Jul 2027 – 10 Jan 2028'],
    [3, '10 Jan – 7 Feb 2028'],
    [5, 'From 4 May 2028'],
  ])('names the years that phase %i needs', (phaseIndex, expectedText) => {
    expect(describePhaseDates(phases[phaseIndex], TODAY)).toBe(expectedText);
  });
});

describe('describePhaseWeights', () => {
  test('shows the target weight of an unfinished phase', () => {
    expect(describePhaseWeights(phases[0])).toBe('65.0 → 70.5 kg');
  });

  test('shows the actual end weight of a done phase', () => {
    expect(describePhaseWeights({ ...phases[0], endWeightKg: 69 })).toBe('65.0 → 69.0 kg');
  });
});

describe('describeGoalEstimate', () => {
  test('names the estimated month', () => {
    expect(describeGoalEstimate(phases)).toBe('Goal 75 kg · around May 2028');
  });

  test('names no date once the goal is reached', () => {
    expect(describeGoalEstimate([{ ...phases.at(-1), status: 'active' }])).toBe(
      'Maintaining 75 kg',
    );
  });
});
