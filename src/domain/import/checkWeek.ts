import { calculateKcalFromMacros, type Macros } from '../common/macros';
import type { Recipe } from '../meals/types';
import { sumPortions, type Portion } from '../weekPlan/plannedMeals';

const KCAL_TOLERANCE = 0.1;
const PROTEIN_SHORTFALL_TOLERANCE = 0.15;
const MACRO_MISMATCH_TOLERANCE = 0.15;

export interface DayCheck {
  dayIndex: number;
  totals: Macros;
  /** A fraction of the target, negative when under it. */
  kcalDeviation: number;
  isKcalOff: boolean;
  isProteinShort: boolean;
}

export function checkDays(days: readonly Portion[][], targets: Macros): DayCheck[] {
  return days.map((portions, dayIndex) => {
    const totals = sumPortions(portions);
    const kcalDeviation = (totals.kcal - targets.kcal) / targets.kcal;
    return {
      dayIndex,
      totals,
      kcalDeviation,
      isKcalOff: Math.abs(kcalDeviation) > KCAL_TOLERANCE,
      isProteinShort: totals.proteinG < targets.proteinG * (1 - PROTEIN_SHORTFALL_TOLERANCE),
    };
  });
}

/** Returns each distinct recipe whose kcal and macros disagree by more than 15%. */
export function findInconsistentRecipes(days: readonly Portion[][]): Recipe[] {
  const recipesByMealId = new Map(days.flat().map(({ recipe }) => [recipe.mealId, recipe]));
  return [...recipesByMealId.values()].filter(
    recipe =>
      Math.abs(calculateKcalFromMacros(recipe) - recipe.kcal) >
      recipe.kcal * MACRO_MISMATCH_TOLERANCE,
  );
}
