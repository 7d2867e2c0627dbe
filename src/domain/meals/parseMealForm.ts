import { parseNumberInput, type NumberInputRule } from '../common/parseNumberInput';
import { MAXIMUM_MEAL_KCAL } from '../reply/limits';
import { findCatalogueIngredient } from './ingredientLookup';
import { getMacroInputs, INGREDIENT_GRAMS_RULE } from './mealFormMacros';
import { isBlankIngredient, mapMacros, type MacroKey, type MealFormValues } from './mealFormValues';
import { DEFAULT_AISLE, type Ingredient, type Meal } from './types';

/** The part of a meal that the form sets. */
export type MealContent = Omit<Meal, 'id' | 'source' | 'createdAt'>;

/** Row fields end in the row's key. */
export type MealFormField =
  | 'name'
  | 'servings'
  | 'cookTimeMinutes'
  | MacroKey
  | `ingredientName.${number}`
  | `ingredientGrams.${number}`;

/** Messages for the user, inserted in the order of the fields on screen. */
export type MealFormErrors = Partial<Record<MealFormField, string>>;

type MealFormResult = { ok: true; content: MealContent } | { ok: false; errors: MealFormErrors };

const SERVINGS_RULE: NumberInputRule = { minimum: 1, maximum: 50, isInteger: true };
const COOK_TIME_RULE: NumberInputRule = { minimum: 1, maximum: 1440, unit: 'min', isInteger: true };
const MACRO_GRAMS_RULE: NumberInputRule = { ...INGREDIENT_GRAMS_RULE, maximum: 750 };
const KCAL_RULE: NumberInputRule = {
  minimum: 1,
  maximum: MAXIMUM_MEAL_KCAL,
  unit: 'kcal',
  allowsThousands: true,
};

function getAisle(name: string, originalMeal?: Meal): string {
  const ingredient =
    originalMeal?.ingredients.find(original => original.name.trim() === name) ??
    findCatalogueIngredient(name);
  return ingredient?.aisle ?? DEFAULT_AISLE;
}

/** Validates `values`, dropping blank rows. `originalMeal` supplies the aisles and the artwork. */
export function parseMealForm(values: MealFormValues, originalMeal?: Meal): MealFormResult {
  const errors: MealFormErrors = {};

  function readText(field: MealFormField, text: string, blankMessage: string): string {
    if (text.trim() === '') {
      errors[field] = blankMessage;
    }
    return text.trim();
  }

  function readNumber(field: MealFormField, text: string, rule: NumberInputRule): number {
    const result = parseNumberInput(text, rule);
    if (!result.ok) {
      errors[field] = result.message;
    }
    return result.ok ? result.value : NaN;
  }

  const name = readText('name', values.name, 'Give your meal a name.');
  const servings = readNumber('servings', values.servings, SERVINGS_RULE);
  const cookTimeMinutes =
    values.cookTimeMinutes.trim() === ''
      ? undefined
      : readNumber('cookTimeMinutes', values.cookTimeMinutes, COOK_TIME_RULE);
  const ingredients = values.ingredients
    .filter(row => !isBlankIngredient(row))
    .map((row): Ingredient => ({
      name: readText(`ingredientName.${row.key}`, row.name, 'Name this ingredient.'),
      grams: readNumber(`ingredientGrams.${row.key}`, row.grams, INGREDIENT_GRAMS_RULE),
      aisle: getAisle(row.name.trim(), originalMeal),
    }));
  const macroInputs = getMacroInputs(values);
  const macros = mapMacros(key =>
    readNumber(key, macroInputs[key], key === 'kcal' ? KCAL_RULE : MACRO_GRAMS_RULE),
  );

  if (Object.keys(errors).length > 0) {
    return { ok: false, errors };
  }
  return {
    ok: true,
    content: {
      ...macros,
      name,
      type: values.type,
      servings,
      cookTimeMinutes,
      ingredients,
      steps: values.steps.map(step => step.text.trim()).filter(Boolean),
      // A renamed meal may be another dish, so its artwork is derived again.
      artwork: name === originalMeal?.name ? originalMeal.artwork : undefined,
    },
  };
}
