import type { ImageName } from '../../constants/images';
import type { Weekday } from '../../domain/common/dates';
import { CURRENCIES } from '../../domain/common/money';
import type { Activity, Sex, TrainingDays } from '../../domain/profile/types';

export interface ProfileOption<Value> {
  value: Value;
  label: string;
  description?: string;
  image: ImageName;
}

export const SEX_OPTIONS: readonly ProfileOption<Sex>[] = [
  { value: 'male', label: 'Male', image: 'man-lifting-weights' },
  { value: 'female', label: 'Female', image: 'woman-lifting-weights' },
];

export const ACTIVITY_OPTIONS: readonly ProfileOption<Activity>[] = [
  { value: 1.2, label: 'Mostly sitting', description: 'Desk job, little exercise', image: 'zzz' },
  {
    value: 1.375,
    label: 'Lightly active',
    description: 'Exercise 1–3 days a week',
    image: 'person-walking',
  },
  {
    value: 1.55,
    label: 'Active',
    description: 'Exercise 3–5 days a week',
    image: 'person-running',
  },
  {
    value: 1.725,
    label: 'Very active',
    description: 'Hard daily exercise or a physical job',
    image: 'person-lifting-weights',
  },
];

export const TRAINING_DAYS_OPTIONS: readonly ProfileOption<TrainingDays>[] = [
  { value: 3, label: '3 days', description: 'A good start, with lots of rest', image: 'seedling' },
  {
    value: 4,
    label: '4 days',
    description: 'A balance of work and recovery',
    image: 'flexed-biceps',
  },
  { value: 5, label: '5 days', description: 'For those who love the gym', image: 'fire' },
];

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));

export const WEEKDAY_OPTIONS: readonly { value: Weekday; label: string }[] = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
  { value: 3, label: 'Wed' },
  { value: 4, label: 'Thu' },
  { value: 5, label: 'Fri' },
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
];

export function getOption<Value>(
  options: readonly ProfileOption<Value>[],
  value: Value,
): ProfileOption<Value> {
  const option = options.find(candidate => candidate.value === value);
  if (!option) {
    throw new Error(`options has no entry with value ${value}`);
  }
  return option;
}

/** Returns `Mon, Wed, Fri`, starting from Monday. */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  return WEEKDAY_OPTIONS.filter(option => weekdays.includes(option.value))
    .map(option => option.label)
    .join(', ');
}
