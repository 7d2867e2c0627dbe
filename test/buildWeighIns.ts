import { addDays, getYear, type LocalDate } from '../src/domain/common/dates';
import type { WeighInsByYear } from '../src/domain/route/types';

/** `dayIndexes` are ascending and count days from `baseDate`. */
export function buildWeighIns(
  baseDate: LocalDate,
  dayIndexes: number[],
  getWeightKg: (dayIndex: number) => number = () => 65,
): WeighInsByYear {
  const weighIns: WeighInsByYear = {};
  for (const dayIndex of dayIndexes) {
    const date = addDays(baseDate, dayIndex);
    (weighIns[getYear(date)] ??= []).push({ id: date, date, weightKg: getWeightKg(dayIndex) });
  }
  return weighIns;
}
