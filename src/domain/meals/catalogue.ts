import ingredients from '../../data/ingredients.json';
import breakfasts from '../../data/meals/breakfast.json';
import dinners from '../../data/meals/dinner.json';
import lunches from '../../data/meals/lunch.json';
import shakes from '../../data/meals/shake.json';
import snacks from '../../data/meals/snack.json';
import { type Macros, roundMacros, scaleMacros, sumMacros } from '../common/macros';
import type { Meal, MealType } from './types';

/** A bundled ingredient. Its macros describe 100 g. */
export interface CatalogueIngredient extends Macros {
  id: string;
  name: string;
  aisle: string;
  image: string;
}

interface MealRecord extends Pick<
  Meal,
  'id' | 'name' | 'servings' | 'cookTimeMinutes' | 'artwork' | 'steps'
> {
  ingredients: { ingredientId: string; grams: number }[];
}

export const CATALOGUE_INGREDIENTS: readonly CatalogueIngredient[] = ingredients;

const INGREDIENTS_BY_ID = new Map(
  CATALOGUE_INGREDIENTS.map(ingredient => [ingredient.id, ingredient]),
);

function getIngredient(ingredientId: string): CatalogueIngredient {
  const ingredient = INGREDIENTS_BY_ID.get(ingredientId);
  if (!ingredient) {
    throw new Error(`ingredientId "${ingredientId}" is not in ingredients.json`);
  }
  return ingredient;
}

function createMeal(record: MealRecord, type: MealType): Meal {
  const portions = record.ingredients.map(({ ingredientId, grams }) => ({
    ingredient: getIngredient(ingredientId),
    grams,
  }));
  const macros = sumMacros(
    portions.map(({ ingredient, grams }) => scaleMacros(ingredient, grams / 100)),
  );
  return {
    id: record.id,
    name: record.name,
    type,
    source: 'catalogue',
    servings: record.servings,
    cookTimeMinutes: record.cookTimeMinutes,
    artwork: record.artwork,
    ...roundMacros(macros),
    ingredients: portions.map(({ ingredient: { name, aisle }, grams }) => ({ name, grams, aisle })),
    steps: record.steps,
  };
}

export const CATALOGUE_MEALS: readonly Meal[] = [
  ...breakfasts.map(record => createMeal(record, 'breakfast')),
  ...lunches.map(record => createMeal(record, 'lunch')),
  ...dinners.map(record => createMeal(record, 'dinner')),
  ...snacks.map(record => createMeal(record, 'snack')),
  ...shakes.map(record => createMeal(record, 'shake')),
];
