import { DAYS_PER_WEEK, type LocalDate } from '../../common/dates';
import { getField, isRecord, type JsonRecord } from '../records';
import { findPlaceholder, mapEntries, UnreadableValue, type NormalizeContext } from './context';
import { normalizeMeal } from './normalizeMeal';
import { hasConsecutiveNumbers, orderDays, type LabelledDay } from './orderDays';
import { parseMealType } from './parseMealType';

const SUMMARY_KEY = /total|average|summary|note|target/i;

function addType(meal: unknown, type: string): unknown {
  return isRecord(meal) && getField(meal, 'type') === undefined ? { ...meal, type } : meal;
}

/** Lists the meals of `{"breakfast": {…}, "snacks": [{…}]}`. */
function listKeyedMeals(record: JsonRecord, isMealKey: (key: string) => boolean): unknown[] {
  return Object.keys(record)
    .filter(key => !SUMMARY_KEY.test(key) && isMealKey(key))
    .flatMap(key => [record[key]].flat().map(meal => addType(meal, key)));
}

function listMeals(day: JsonRecord, context: NormalizeContext): unknown {
  const meals = getField(day, 'meals');
  const listedMeals = isRecord(meals) ? listKeyedMeals(meals, () => true) : meals;
  const separateMeals = listKeyedMeals(
    day,
    key => day[key] !== meals && typeof day[key] === 'object' && parseMealType(key) !== null,
  ).filter(meal => isRecord(meal) && getField(meal, 'name') !== undefined);
  if (separateMeals.length === 0) {
    return listedMeals;
  }
  if (listedMeals === undefined) {
    return listKeyedMeals(day, key => parseMealType(key) !== null);
  }
  context.notices.add('extraMeals');
  return [listedMeals, separateMeals].flat();
}

function normalizeDay(day: unknown, context: NormalizeContext): unknown {
  const meals = isRecord(day) ? listMeals(day, context) : day;
  const hasMeals = Array.isArray(meals) && meals.length > 0;
  const placeholder = hasMeals ? null : findPlaceholder(day);
  if (placeholder || !Array.isArray(meals)) {
    return placeholder ?? (isRecord(day) ? { meals } : day);
  }
  return { meals: mapEntries(meals, context, normalizeMeal) };
}

/** Reads the label of `{"day": "Monday", "meals": […]}` or of `{"Monday": {…}}`. */
function labelDay(day: unknown, weekStart: LocalDate): LabelledDay {
  if (!isRecord(day)) {
    return { label: undefined, day };
  }
  const [firstKey = '', ...otherKeys] = Object.keys(day);
  if (otherKeys.length > 0) {
    return { label: getField(day, 'date') ?? getField(day, 'day'), day };
  }
  const keyedDay = { label: firstKey, day: day[firstKey] };
  return firstKey !== 'meals' && orderDays([keyedDay], weekStart)
    ? keyedDay
    : { label: undefined, day };
}

function listLabelledDays(days: unknown[] | JsonRecord, weekStart: LocalDate): LabelledDay[] {
  return Array.isArray(days)
    ? days.map(day => labelDay(day, weekStart))
    : Object.entries(days)
        .filter(([key]) => !SUMMARY_KEY.test(key))
        .map(([label, day]) => ({ label, day }));
}

export function normalizeDays(
  value: unknown,
  weekStart: LocalDate,
  context: NormalizeContext,
): { days: unknown; hasNamedWeekdays: boolean } {
  if (!Array.isArray(value) && !isRecord(value)) {
    return { days: findPlaceholder(value) ?? value, hasNamedWeekdays: false };
  }
  const writtenDays = listLabelledDays(value, weekStart);
  // With another count the order is irrelevant, because the schema refuses the week.
  const needsOrder = writtenDays.length === DAYS_PER_WEEK && !hasConsecutiveNumbers(writtenDays);
  const order = needsOrder ? orderDays(writtenDays, weekStart) : null;
  if (needsOrder && !order && isRecord(value)) {
    const labels = Object.keys(value).join(', ');
    const days = new UnreadableValue(labels, 'must be a list of 7 different days in order');
    return { days, hasNamedWeekdays: false };
  }
  if (order?.days.some((day, index) => day !== writtenDays[index])) {
    context.notices.add('dayOrder');
  }
  return {
    days: mapEntries(order?.days ?? writtenDays, context, ({ day }) => normalizeDay(day, context)),
    hasNamedWeekdays: order?.isByWeekday ?? false,
  };
}
