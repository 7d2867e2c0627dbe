import { z } from 'zod';
import { localDateSchema } from '../common/dates';

export const sessionLogSchema = z.object({ id: z.string(), date: localDateSchema });
export type SessionLog = z.infer<typeof sessionLogSchema>;

export const trainingStateSchema = z.object({ week: z.int().positive() });
export type TrainingState = z.infer<typeof trainingStateSchema>;
