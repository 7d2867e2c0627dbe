import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../common/dates';
import { macrosSchema } from '../common/macros';
import { recipeSchema } from '../meals/types';
import { profileSchema } from '../profile/types';

const dayIndexSchema = z.int().min(0).max(6);

/** A plan's own copy of a recipe. `mealId` names the meal that it was copied from. */
export const plannedRecipeSchema = recipeSchema.extend({ mealId: z.string() });
export type PlannedRecipe = z.infer<typeof plannedRecipeSchema>;

const plannedMealSchema = z.object({
  /** Unique within the plan. A swap keeps it. */
  id: z.string(),
  dayIndex: dayIndexSchema,
  slot: z.int().nonnegative(),
  /** A key of `WeekPlan.recipes`. */
  recipeId: z.string(),
  servings: z.number().positive(),
  /** Null until the meal is ticked. */
  eatenAt: timestampSchema.nullable(),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

/** Identifies a planned meal across all plans. */
export interface PlannedMealKey {
  weekPlanId: string;
  plannedMealId: string;
}

const shoppingItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  qty: z.number().nonnegative(),
  unit: z.string(),
  aisle: z.string(),
  /** The line's total, or null for an unpriced manual item. */
  price: z.number().nonnegative().nullable(),
  checked: z.boolean(),
  manual: z.boolean(),
  /** The parts of `qty` that swaps added, keyed by `PlannedMeal.id`. */
  swapGrams: z.record(z.string(), z.number().nonnegative()).optional(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

/** A step's order is its index in `WeekPlan.prep`. */
const prepStepSchema = z.object({
  id: z.string(),
  text: z.string(),
  minutes: z.number().nonnegative(),
  done: z.boolean(),
});
export type PrepStep = z.infer<typeof prepStepSchema>;

export const weekPlanSchema = z.object({
  id: z.string(),
  weekStart: localDateSchema,
  importedAt: timestampSchema,
  /** True once newer plans cover all of its days, as one with the same `weekStart` does. */
  isReplaced: z.boolean(),
  /** The days that a newer plan covers. Their meals stay stored but are not shown or counted. */
  supersededDayIndexes: z.array(dayIndexSchema),
  /** The targets, currency and store at import time. Later changes do not affect this plan. */
  targets: macrosSchema.extend({ id: z.string() }),
  currency: profileSchema.shape.currency,
  storeName: z.string(),
  /** The reply as it was pasted. Empty for a repeated week. */
  rawJson: z.string(),
  recipes: z.record(z.string(), plannedRecipeSchema),
  /** Ordered by `dayIndex`, then `slot`. */
  meals: z.array(plannedMealSchema),
  shopping: z.array(shoppingItemSchema),
  prep: z.array(prepStepSchema),
});
export type WeekPlan = z.infer<typeof weekPlanSchema>;
