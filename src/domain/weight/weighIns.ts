import { getYear, type LocalDate } from '../common/dates';
import { sumBy } from '../common/numbers';
import type { WeighIn, WeighInsByYear } from '../route/types';

/** Returns the years that have weigh-ins, in ascending order. */
function getWeighInYears(weighIns: WeighInsByYear): number[] {
  return Object.keys(weighIns)
    .map(Number)
    .sort((first, second) => first - second);
}

/** Returns how many entries of the sorted `yearWeighIns` satisfy the monotonic `isBeforeBound`. */
function searchBound(yearWeighIns: WeighIn[], isBeforeBound: (date: LocalDate) => boolean): number {
  let lowIndex = 0;
  let highIndex = yearWeighIns.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBeforeBound(yearWeighIns[middleIndex]!.date)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Both dates are inclusive. Reads only the years that the range touches. */
export function getWeighInsBetween(
  weighIns: WeighInsByYear,
  startDate: LocalDate,
  endDate: LocalDate,
): WeighIn[] {
  let matches: WeighIn[] = [];
  for (let year = getYear(startDate); year <= getYear(endDate); year += 1) {
    const yearWeighIns = weighIns[year] ?? [];
    const startIndex = searchBound(yearWeighIns, date => date < startDate);
    const endIndex = searchBound(yearWeighIns, date => date <= endDate);
    matches = matches.concat(yearWeighIns.slice(startIndex, endIndex));
  }
  return matches;
}

export function findWeighIn(weighIns: WeighInsByYear, date: LocalDate): WeighIn | undefined {
  return getWeighInsBetween(weighIns, date, date)[0];
}

export function findFirstWeighIn(weighIns: WeighInsByYear): WeighIn | undefined {
  const [firstYear] = getWeighInYears(weighIns);
  return firstYear === undefined ? undefined : weighIns[firstYear]?.[0];
}

/** Returns the last weigh-in dated on or before `endDate`. */
export function findLatestWeighIn(
  weighIns: WeighInsByYear,
  endDate: LocalDate,
): WeighIn | undefined {
  for (const year of getWeighInYears(weighIns).reverse()) {
    const yearWeighIns = weighIns[year] ?? [];
    const matchCount = searchBound(yearWeighIns, date => date <= endDate);
    if (matchCount > 0) {
      return yearWeighIns[matchCount - 1];
    }
  }
  return undefined;
}

export function listNewestFirst(weighIns: WeighInsByYear): WeighIn[] {
  return getWeighInYears(weighIns)
    .flatMap(year => weighIns[year] ?? [])
    .reverse();
}

export function countWeighIns(weighIns: WeighInsByYear): number {
  return sumBy(Object.values(weighIns), yearWeighIns => yearWeighIns.length);
}

/** Replaces any weigh-in of the same date. Other years keep their identity. */
export function insertWeighIn(weighIns: WeighInsByYear, weighIn: WeighIn): WeighInsByYear {
  const year = getYear(weighIn.date);
  const yearWeighIns = weighIns[year] ?? [];
  const earlier = yearWeighIns.filter(({ date }) => date < weighIn.date);
  const later = yearWeighIns.filter(({ date }) => date > weighIn.date);
  return { ...weighIns, [year]: [...earlier, weighIn, ...later] };
}

export function removeWeighIn(weighIns: WeighInsByYear, date: LocalDate): WeighInsByYear {
  const year = getYear(date);
  const { [year]: yearWeighIns = [], ...otherYears } = weighIns;
  const remaining = yearWeighIns.filter(weighIn => weighIn.date !== date);
  return remaining.length > 0 ? { ...otherYears, [year]: remaining } : otherYears;
}
