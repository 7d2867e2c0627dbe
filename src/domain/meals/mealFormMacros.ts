import { roundMacros, scaleMacros, sumMacros, type Macros } from '../common/macros';
import { parseNumberInput, type NumberInputRule } from '../common/parseNumberInput';
import { findCatalogueIngredient } from './ingredientLookup';
import {
  formatNumberInput,
  mapMacros,
  type IngredientInput,
  type MacroInputs,
  type MealFormValues,
} from './mealFormValues';

export const INGREDIENT_GRAMS_RULE: NumberInputRule = {
  minimum: 0,
  maximum: 5000,
  unit: 'g',
  allowsThousands: true,
};

const PLAIN_WATER = /^((hot|cold|warm|boiling|tap) )?water$|^ice( cubes)?$/i;

interface MacroCalculation {
  /** The total of the bundled ingredients that have valid grams, or null if there is none. */
  macros: Macros | null;
  /** The ingredients with grams, water aside, that are not bundled and so not in `macros`. */
  uncountedNames: string[];
}

/** Returns the macros of `row`, or null unless it is a bundled ingredient with valid grams. */
function calculateRowMacros(row: IngredientInput): Macros | null {
  const ingredient = findCatalogueIngredient(row.name);
  const grams = parseNumberInput(row.grams, INGREDIENT_GRAMS_RULE);
  return ingredient && grams.ok ? scaleMacros(ingredient, grams.value / 100) : null;
}

export function calculateFormMacros(rows: readonly IngredientInput[]): MacroCalculation {
  const rowMacros = rows.flatMap(row => calculateRowMacros(row) ?? []);
  return {
    macros: rowMacros.length > 0 ? roundMacros(sumMacros(rowMacros)) : null,
    uncountedNames: rows
      .filter(row => row.grams.trim() !== '')
      .map(row => row.name.trim())
      .filter(name => name !== '' && !PLAIN_WATER.test(name) && !findCatalogueIngredient(name)),
  };
}

export function toMacroInputs(macros: Macros | null): MacroInputs {
  return mapMacros(key => (macros ? formatNumberInput(macros[key]) : ''));
}

/** Returns the text of the macro fields: as typed, or else as calculated. */
export function getMacroInputs(values: MealFormValues): MacroInputs {
  return values.typedMacros ?? toMacroInputs(calculateFormMacros(values.ingredients).macros);
}

/** Returns the ingredients that saving `values` would leave out of the macros. */
export function listUncountedNames(values: MealFormValues): string[] {
  return values.typedMacros ? [] : calculateFormMacros(values.ingredients).uncountedNames;
}
