import type { Macros } from '../common/macros';
import { roundToDecimals } from '../common/numbers';
import type { MealType } from './types';

/** For the name of a meal or of an ingredient. */
export const MAXIMUM_NAME_LENGTH = 200;

export type MacroKey = keyof Macros;
export type MacroInputs = Record<MacroKey, string>;

export interface IngredientInput {
  /** Identifies the row among the form's ingredients. */
  key: number;
  name: string;
  grams: string;
}

export interface StepInput {
  /** Identifies the row among the form's steps. */
  key: number;
  text: string;
}

/** The meal form's fields as typed. Grams and macros describe one serving. */
export interface MealFormValues {
  name: string;
  type: MealType;
  servings: string;
  cookTimeMinutes: string;
  ingredients: IngredientInput[];
  steps: StepInput[];
  /** Null while the macros are calculated from the ingredients. */
  typedMacros: MacroInputs | null;
}

/** Keeps two decimals at most, because a field reads `1.125` as thousands. */
export function formatNumberInput(value: number): string {
  return String(roundToDecimals(value, 2));
}

export function mapMacros<Value>(getValue: (key: MacroKey) => Value): Record<MacroKey, Value> {
  return {
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbsG: getValue('carbsG'),
    fatG: getValue('fatG'),
  };
}

export function getNextRowKey(rows: readonly { key: number }[]): number {
  return Math.max(-1, ...rows.map(row => row.key)) + 1;
}

export function isBlankIngredient(row: IngredientInput): boolean {
  return row.name.trim() === '' && row.grams.trim() === '';
}
