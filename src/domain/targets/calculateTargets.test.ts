import fc from 'fast-check';
import { calculateKcalFromMacros } from '../common/macros';
import { calculateTargets } from './calculateTargets';

const LIFTER = { sex: 'male', age: 25, heightCm: 180, weightKg: 65, activity: 1.55 };
const SMALL_WOMAN = { sex: 'female', age: 60, heightCm: 150, weightKg: 56, activity: 1.2 };

const acceptedInput = fc.record({
  sex: fc.constantFrom('male', 'female'),
  age: fc.integer({ min: 16, max: 100 }),
  heightCm: fc.integer({ min: 120, max: 230 }),
  weightKg: fc.integer({ min: 300, max: 3000 }).map(tenths => tenths / 10),
  activity: fc.constantFrom(1.2, 1.375, 1.55, 1.725),
  phaseType: fc.constantFrom('bulk', 'cut', 'maintain'),
});

describe('calculateTargets', () => {
  test('adds 300 kcal to the TDEE in a bulk', () => {
    expect(calculateTargets({ ...LIFTER, phaseType: 'bulk' })).toEqual({
      kcal: 2870,
      proteinG: 130,
      fatG: 64,
      carbsG: 444,
    });
  });

  test('subtracts 500 kcal in a cut', () => {
    expect(calculateTargets({ ...LIFTER, phaseType: 'cut' }).kcal).toBe(2070);
  });

  test('applies the same macro rule to the bare TDEE in maintain', () => {
    expect(calculateTargets({ ...LIFTER, phaseType: 'maintain' })).toEqual({
      kcal: 2570,
      proteinG: 130,
      fatG: 59,
      carbsG: 380,
    });
  });

  test('uses the female BMR offset', () => {
    expect(calculateTargets({ ...LIFTER, sex: 'female', phaseType: 'bulk' }).kcal).toBe(2610);
  });

  test.each([
    ['female', 1200],
    ['male', 1500],
  ])('raises a %s cut to the minimum of %i kcal', (sex, expectedKcal) => {
    expect(calculateTargets({ ...SMALL_WOMAN, sex, phaseType: 'cut' }).kcal).toBe(expectedKcal);
  });

  test('adds a positive adjustment on top of the minimum', () => {
    const input = { ...SMALL_WOMAN, phaseType: 'cut', adjustmentKcal: 100 };
    expect(calculateTargets(input).kcal).toBe(1300);
  });

  test.each(['bulk', 'cut'])('stops a negative adjustment at the minimum in a %s', phaseType => {
    expect(calculateTargets({ ...SMALL_WOMAN, phaseType, adjustmentKcal: -600 }).kcal).toBe(1200);
  });

  test('lowers fat to 20% of kcal when carbs would be negative', () => {
    const targets = calculateTargets({ ...SMALL_WOMAN, weightKg: 120, phaseType: 'cut' });
    expect(targets).toEqual({ kcal: 1510, proteinG: 240, fatG: 34, carbsG: 61 });
  });

  test('returns macros that add up to the kcal for every accepted profile', () => {
    fc.assert(
      fc.property(acceptedInput, input => {
        const targets = calculateTargets(input);
        expect(Math.abs(calculateKcalFromMacros(targets) - targets.kcal)).toBeLessThanOrEqual(2);
      }),
    );
  });

  test('returns non-negative integers at any adjustment', () => {
    fc.assert(
      fc.property(acceptedInput, fc.constantFrom(-600, 600), (input, adjustmentKcal) =>
        Object.values(calculateTargets({ ...input, adjustmentKcal })).every(
          value => Number.isInteger(value) && value >= 0,
        ),
      ),
    );
  });
});
