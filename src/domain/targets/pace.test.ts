import { buildWeighIns } from '../../../test/buildWeighIns';
import { createBodyScenario } from '../../../test/createBodyScenario';
import { skipCut } from '../../store/route/thunks';
import { calculateWeeklyRate } from './pace';

function calculateRate(scenario, dayIndexes, weeklyKg) {
  const { today } = scenario.getState();
  const weighIns = buildWeighIns(today, dayIndexes, index => 65 + (weeklyKg * index) / 7);
  return calculateWeeklyRate(scenario.getRoute().phases, weighIns, today);
}

describe('calculateWeeklyRate', () => {
  test.each([
    [0, 'slow'],
    [0.23, 'onPace'],
    [0.5, 'fast'],
  ])('rates %d kg a week in a bulk as %s', (weeklyKg, pace) => {
    expect(calculateRate(createBodyScenario(), [-14, -7, 0], weeklyKg)).toEqual({
      weeklyKg: expect.closeTo(weeklyKg),
      pace,
    });
  });

  test('returns a null pace for an off-pace rate from only two weigh-ins', () => {
    expect(calculateRate(createBodyScenario(), [-7, 0], 0.9).pace).toBeNull();
  });

  test('returns null with under a week of weigh-ins', () => {
    expect(calculateRate(createBodyScenario(), [-6, -3, 0], 0.2)).toBeNull();
  });

  test('ignores the weigh-ins of an earlier phase', () => {
    const scenario = createBodyScenario();
    scenario.openApp(168);
    scenario.dispatch(skipCut());
    expect(calculateRate(scenario, [-14, -7, 0], 0.2)).toBeNull();
  });
});
