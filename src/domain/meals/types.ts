import { z } from 'zod';
import { timestampSchema } from '../common/dates';
import { macrosSchema } from '../common/macros';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack', 'shake'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const DEFAULT_AISLE = 'Other';

const ingredientSchema = z.object({
  name: z.string(),
  grams: z.number().nonnegative(),
  aisle: z.string(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** The content of a meal. Macros and grams describe one serving. */
export const recipeSchema = macrosSchema.extend({
  name: z.string(),
  type: z.enum(MEAL_TYPES),
  ingredients: z.array(ingredientSchema),
  steps: z.array(z.string()),
  cookTimeMinutes: z.number().nonnegative().optional(),
  /** Image names: the main image, then two small ones. Derived from keywords when absent. */
  artwork: z.array(z.string()).optional(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const mealSchema = recipeSchema.extend({
  id: z.string(),
  /** The number of servings that one batch usually makes. */
  servings: z.int().positive(),
  source: z.enum(['catalogue', 'user', 'imported']),
  /** Absent for catalogue meals. */
  createdAt: timestampSchema.optional(),
});
export type Meal = z.infer<typeof mealSchema>;
