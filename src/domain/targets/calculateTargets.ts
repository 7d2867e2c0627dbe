import { KCAL_PER_GRAM, type Macros } from '../common/macros';
import { roundToStep } from '../common/numbers';
import type { Activity, Sex } from '../profile/types';
import type { PhaseType } from '../route/types';

interface TargetsInput {
  sex: Sex;
  age: number;
  heightCm: number;
  weightKg: number;
  activity: Activity;
  phaseType: PhaseType;
  /** The phase's accumulated adjustment. */
  adjustmentKcal?: number;
}

const BMR_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };
const PHASE_OFFSET_KCAL: Record<PhaseType, number> = { bulk: 300, cut: -500, maintain: 0 };
const MINIMUM_KCAL: Record<Sex, number> = { male: 1500, female: 1200 };
const KCAL_STEP = 10;
const PROTEIN_G_PER_KG = 2;
const FAT_G_PER_KG = 0.9;
const MINIMUM_FAT_SHARE = 0.2;

/** Returns the daily energy expenditure in kcal: the Mifflin-St Jeor BMR times `activity`. */
export function calculateTdee(input: Omit<TargetsInput, 'phaseType'>): number {
  const { sex, age, heightCm, weightKg, activity } = input;
  return (10 * weightKg + 6.25 * heightCm - 5 * age + BMR_OFFSET_KCAL[sex]) * activity;
}

function calculateKcal(input: TargetsInput): number {
  const { sex, phaseType, adjustmentKcal = 0 } = input;
  const formulaKcal = roundToStep(calculateTdee(input) + PHASE_OFFSET_KCAL[phaseType], KCAL_STEP);
  const baseKcal = phaseType === 'cut' ? Math.max(formulaKcal, MINIMUM_KCAL[sex]) : formulaKcal;
  // In every phase, a negative adjustment stops at the minimum.
  return Math.max(baseKcal + adjustmentKcal, Math.min(baseKcal, MINIMUM_KCAL[sex]));
}

export function calculateTargets(input: TargetsInput): Macros {
  const kcal = calculateKcal(input);
  const proteinG = Math.round(input.weightKg * PROTEIN_G_PER_KG);
  const nonProteinKcal = kcal - proteinG * KCAL_PER_GRAM.protein;
  const minimumFatG = Math.round((kcal * MINIMUM_FAT_SHARE) / KCAL_PER_GRAM.fat);
  const preferredFatG = Math.max(Math.round(input.weightKg * FAT_G_PER_KG), minimumFatG);
  const fatG = preferredFatG * KCAL_PER_GRAM.fat > nonProteinKcal ? minimumFatG : preferredFatG;
  const carbsG = Math.round((nonProteinKcal - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carbs);
  return { kcal, proteinG, fatG, carbsG: Math.max(0, carbsG) };
}
