import { z } from 'zod';
import { mealSchema } from '../domain/meals/types';
import { profileSchema } from '../domain/profile/types';
import { reminderSchema } from '../domain/reminders/types';
import { routeStateSchema, weighInSchema } from '../domain/route/types';
import { sessionLogSchema, trainingStateSchema } from '../domain/training/types';
import { weekPlanSchema, type WeekPlan } from '../domain/weekPlan/types';
import { wizardDraftSchema } from '../domain/wizard/types';

/** The version of both the stored partitions and the backup file. */
export const FORMAT_VERSION = 1;

const startedRouteSchema = routeStateSchema.refine(
  route => route.targets.length > 0 && route.phases.some(phase => phase.status !== 'planned'),
);
const wizardSettingsSchema = wizardDraftSchema.omit({ replyText: true });
const planProgressSchema = weekPlanSchema.omit({ recipes: true, rawJson: true });

/** The value schema of each table. A partition is named `<table>` or `<table>/<id>`. */
export const TABLE_SCHEMAS = {
  formatVersion: z.int().positive(),
  dismissedKeyCount: z.int().nonnegative(),
  profile: profileSchema,
  route: startedRouteSchema,
  training: trainingStateSchema,
  reminders: z.array(reminderSchema),
  favouriteMealIds: z.array(z.string()),
  wizard: wizardSettingsSchema,
  wizardReply: z.string(),
  meals: mealSchema,
  weighIns: z.array(weighInSchema),
  trainingHistory: z.array(sessionLogSchema),
  plans: planProgressSchema,
  planRecipes: weekPlanSchema.shape.recipes,
  planReplies: z.string(),
};

export type Table = keyof typeof TABLE_SCHEMAS;
export type TableValue<Name extends Table> = z.infer<(typeof TABLE_SCHEMAS)[Name]>;

export function hasEveryRecipe(meals: WeekPlan['meals'], recipes: WeekPlan['recipes']): boolean {
  return meals.every(meal => recipes[meal.recipeId]?.mealId !== undefined);
}

/** Marks a deleted partition, because `setMany` cannot remove a key in its transaction. */
export const TOMBSTONE = '{"deleted":true}';
