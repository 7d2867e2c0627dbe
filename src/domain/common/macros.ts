import { z } from 'zod';
import { roundToDecimals, sumBy } from './numbers';

export const macrosSchema = z.object({
  kcal: z.number().nonnegative(),
  proteinG: z.number().nonnegative(),
  carbsG: z.number().nonnegative(),
  fatG: z.number().nonnegative(),
});
export type Macros = z.infer<typeof macrosSchema>;

const MACRO_KEYS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 } as const;

export function haveSameMacros(first: Macros, second: Macros): boolean {
  return MACRO_KEYS.every(key => first[key] === second[key]);
}

export function scaleMacros(macros: Macros, factor: number): Macros {
  return {
    kcal: macros.kcal * factor,
    proteinG: macros.proteinG * factor,
    carbsG: macros.carbsG * factor,
    fatG: macros.fatG * factor,
  };
}

export function sumMacros(items: readonly Macros[]): Macros {
  return {
    kcal: sumBy(items, item => item.kcal),
    proteinG: sumBy(items, item => item.proteinG),
    carbsG: sumBy(items, item => item.carbsG),
    fatG: sumBy(items, item => item.fatG),
  };
}

/** Rounds as a recipe stores its figures: whole kcal, and grams to one decimal. */
export function roundMacros({ kcal, proteinG, carbsG, fatG }: Macros): Macros {
  return {
    kcal: Math.round(kcal),
    proteinG: roundToDecimals(proteinG, 1),
    carbsG: roundToDecimals(carbsG, 1),
    fatG: roundToDecimals(fatG, 1),
  };
}

export function calculateKcalFromMacros(macros: Omit<Macros, 'kcal'>): number {
  return (
    macros.proteinG * KCAL_PER_GRAM.protein +
    macros.carbsG * KCAL_PER_GRAM.carbs +
    macros.fatG * KCAL_PER_GRAM.fat
  );
}
