import { z } from 'zod';
import { timestampSchema, weekdaySchema } from '../common/dates';

export const profileSchema = z.object({
  id: z.string(),
  sex: z.enum(['male', 'female']),
  birthYear: z.int(),
  heightCm: z.number().positive(),
  goalWeightKg: z.number().positive(),
  activity: z.literal([1.2, 1.375, 1.55, 1.725]),
  trainingDays: z.literal([3, 4, 5]),
  /** Has `trainingDays` entries. */
  trainingWeekdays: z.array(weekdaySchema),
  storeName: z.string(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type Activity = Profile['activity'];
export type TrainingDays = Profile['trainingDays'];
