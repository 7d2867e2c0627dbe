import { parseNumberInput } from '../common/parseNumberInput';
import { AGE_RULE, getGoalError, HEIGHT_RULE, WEIGHT_RULE } from './limits';

describe('accepted ranges', () => {
  test.each([
    ['age', AGE_RULE, 16, 100],
    ['height', HEIGHT_RULE, 120, 230],
    ['weight', WEIGHT_RULE, 30, 300],
  ])('accepts %s up to its bounds and no further', (_, rule, minimum, maximum) => {
    const values = [minimum - 1, minimum, maximum, maximum + 1];
    const results = values.map(value => parseNumberInput(String(value), rule).ok);
    expect(results).toEqual([false, true, true, false]);
  });
});

describe('getGoalError', () => {
  const getError = (weightKg, goalWeightKg) =>
    getGoalError({ heightCm: 180, weightKg, goalWeightKg });

  test('refuses a loss to under BMI 18.5 and names the lowest goal', () => {
    expect(getError(65, 59.9)).toMatch(/BMI under 18\.5.*60 kg or more/);
  });

  test('refuses a gain to over BMI 40 and names the highest goal', () => {
    expect(getError(65, 129.7)).toMatch(/BMI over 40.*129\.6 kg or less/);
  });

  test.each([
    ['a loss to exactly BMI 18.5', 65, 59.94],
    ['a gain to exactly BMI 40', 65, 129.6],
    ['a gain that stays under BMI 18.5', 50, 55],
    ['a loss that stays over BMI 40', 150, 140],
  ])('accepts %s', (_, weightKg, goalWeightKg) => {
    expect(getError(weightKg, goalWeightKg)).toBeNull();
  });
});
