import { formatNumber } from '../common/formatNumber';
import { roundToDecimals } from '../common/numbers';
import type { NumberInputRule } from '../common/parseNumberInput';

export const AGE_RULE = {
  minimum: 16,
  maximum: 100,
  unit: 'years',
  isInteger: true,
} satisfies NumberInputRule;
export const HEIGHT_RULE = { minimum: 120, maximum: 230, unit: 'cm' } satisfies NumberInputRule;
export const WEIGHT_RULE = { minimum: 30, maximum: 300, unit: 'kg' } satisfies NumberInputRule;

export const MINIMUM_BMI = 18.5;
export const MAXIMUM_BMI = 40;

export interface GoalInput {
  heightCm: number;
  weightKg: number;
  goalWeightKg: number;
}

export function calculateWeightAtBmi(bmi: number, heightCm: number): number {
  // The rounding removes binary error, so that a weight exactly at `bmi` compares as equal.
  return roundToDecimals(bmi * (heightCm / 100) ** 2, 6);
}

/** Returns the message for a refused goal, or null if the goal is accepted. */
export function getGoalError({ heightCm, weightKg, goalWeightKg }: GoalInput): string | null {
  const minimumKg = calculateWeightAtBmi(MINIMUM_BMI, heightCm);
  const maximumKg = calculateWeightAtBmi(MAXIMUM_BMI, heightCm);
  if (goalWeightKg < weightKg && goalWeightKg < minimumKg) {
    const lowestGoal = formatNumber(Math.min(weightKg, Math.ceil(minimumKg * 10) / 10), 2);
    return `That would leave you underweight (BMI under ${MINIMUM_BMI}). Choose ${lowestGoal} kg or more.`;
  }
  if (goalWeightKg > weightKg && goalWeightKg > maximumKg) {
    const highestGoal = formatNumber(Math.max(weightKg, Math.floor(maximumKg * 10) / 10), 2);
    return `That’s more than is healthy for your height (BMI over ${MAXIMUM_BMI}). Choose ${highestGoal} kg or less.`;
  }
  return null;
}
