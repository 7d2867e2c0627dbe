import type { Weekday } from '../common/dates';
import type { TrainingDays } from './types';

export const DEFAULT_TRAINING_WEEKDAYS: Record<TrainingDays, Weekday[]> = {
  3: [1, 3, 5],
  4: [1, 2, 4, 5],
  5: [1, 2, 3, 5, 6],
};
