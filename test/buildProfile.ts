import { DEFAULT_TRAINING_WEEKDAYS } from '../src/domain/profile/trainingWeekdays';
import type { Profile } from '../src/domain/profile/types';

/** A 180 cm man who is 25 in 2027. At 65 kg his bulk target is 2,870 kcal. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    sex: 'male',
    birthYear: 2002,
    heightCm: 180,
    goalWeightKg: 75,
    activity: 1.55,
    trainingDays: 4,
    trainingWeekdays: DEFAULT_TRAINING_WEEKDAYS[overrides.trainingDays ?? 4],
    storeName: 'Aldi',
    currency: 'USD',
    createdAt: '2027-01-11T09:00:00.000Z',
    ...overrides,
  };
}
