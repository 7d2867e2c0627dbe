import { haveSameMacros } from '../common/macros';
import { calculateFormMacros, getMacroInputs, toMacroInputs } from './mealFormMacros';
import {
  formatNumberInput,
  getNextRowKey,
  isBlankIngredient,
  type IngredientInput,
  type MacroKey,
  type MealFormValues,
  type StepInput,
} from './mealFormValues';
import type { Meal } from './types';

type DetailFields = Pick<MealFormValues, 'name' | 'type' | 'servings' | 'cookTimeMinutes'>;

export type MealFormAction =
  | { type: 'detailsChanged'; changes: Partial<DetailFields> }
  | { type: 'ingredientAdded' }
  | { type: 'ingredientChanged'; key: number; changes: Partial<Omit<IngredientInput, 'key'>> }
  | { type: 'ingredientRemoved'; key: number }
  | { type: 'ingredientRestored'; index: number; row: IngredientInput }
  | { type: 'stepAdded' }
  | { type: 'stepChanged'; key: number; text: string }
  | { type: 'stepMovedUp'; key: number }
  | { type: 'stepRemoved'; key: number }
  | { type: 'stepRestored'; index: number; row: StepInput }
  | { type: 'macroTyped'; macroKey: MacroKey; text: string }
  | { type: 'calculatedMacrosRestored' };

const EMPTY_VALUES: MealFormValues = {
  name: '',
  type: 'dinner',
  servings: '1',
  cookTimeMinutes: '',
  ingredients: [{ key: 0, name: '', grams: '' }],
  steps: [{ key: 0, text: '' }],
  typedMacros: null,
};

/** Returns the form for `meal`. Its macros count as typed unless they equal the calculated ones. */
export function createMealFormValues(meal?: Meal): MealFormValues {
  if (!meal) {
    return EMPTY_VALUES;
  }
  const ingredients = meal.ingredients.map(({ name, grams }, key) => ({
    key,
    name,
    grams: formatNumberInput(grams),
  }));
  const { macros } = calculateFormMacros(ingredients);
  const isCalculated = macros !== null && haveSameMacros(macros, meal);
  return {
    name: meal.name,
    type: meal.type,
    servings: String(meal.servings),
    cookTimeMinutes: meal.cookTimeMinutes ? String(Math.ceil(meal.cookTimeMinutes)) : '',
    ingredients,
    steps: meal.steps.map((text, key) => ({ key, text })),
    typedMacros: isCalculated ? null : toMacroInputs(meal),
  };
}

function updateRow<Row extends { key: number }>(rows: Row[], key: number, changes: Partial<Row>) {
  return rows.map(row => (row.key === key ? { ...row, ...changes } : row));
}

/** Gives `row` a new key, because a row added since its removal may have taken its old one. */
function insertRow<Row extends { key: number }>(rows: Row[], index: number, row: Row): Row[] {
  return [...rows.slice(0, index), { ...row, key: getNextRowKey(rows) }, ...rows.slice(index)];
}

function moveRowUp<Row extends { key: number }>(rows: Row[], key: number): Row[] {
  const index = rows.findIndex(row => row.key === key);
  if (index < 1) {
    return rows;
  }
  const swappedPair = rows.slice(index - 1, index + 1).reverse();
  return [...rows.slice(0, index - 1), ...swappedPair, ...rows.slice(index + 1)];
}

export function reduceMealForm(values: MealFormValues, action: MealFormAction): MealFormValues {
  const { ingredients, steps } = values;
  switch (action.type) {
    case 'detailsChanged':
      return { ...values, ...action.changes };
    case 'ingredientAdded':
      return {
        ...values,
        ingredients: [...ingredients, { key: getNextRowKey(ingredients), name: '', grams: '' }],
      };
    case 'ingredientChanged':
      return {
        ...values,
        ingredients: updateRow<IngredientInput>(ingredients, action.key, action.changes),
      };
    case 'ingredientRemoved':
      return { ...values, ingredients: ingredients.filter(row => row.key !== action.key) };
    case 'ingredientRestored':
      return { ...values, ingredients: insertRow(ingredients, action.index, action.row) };
    case 'stepAdded':
      return { ...values, steps: [...steps, { key: getNextRowKey(steps), text: '' }] };
    case 'stepChanged':
      return { ...values, steps: updateRow(steps, action.key, { text: action.text }) };
    case 'stepMovedUp':
      return { ...values, steps: moveRowUp(steps, action.key) };
    case 'stepRemoved':
      return { ...values, steps: steps.filter(row => row.key !== action.key) };
    case 'stepRestored':
      return { ...values, steps: insertRow(steps, action.index, action.row) };
    case 'macroTyped':
      return {
        ...values,
        typedMacros: { ...getMacroInputs(values), [action.macroKey]: action.text },
      };
    case 'calculatedMacrosRestored':
      return { ...values, typedMacros: null };
  }
}

function serializeContent(values: MealFormValues): string {
  return JSON.stringify({
    ...values,
    ingredients: values.ingredients
      .filter(row => !isBlankIngredient(row))
      .map(row => [row.name, row.grams]),
    steps: values.steps.map(step => step.text.trim()).filter(Boolean),
    typedMacros: getMacroInputs(values),
  });
}

/** Returns whether leaving the form would lose anything. Blank rows do not count. */
export function hasUnsavedChanges(values: MealFormValues, initialValues: MealFormValues): boolean {
  return serializeContent(values) !== serializeContent(initialValues);
}
