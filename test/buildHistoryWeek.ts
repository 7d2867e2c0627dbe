import type { LocalDate } from '../src/domain/common/dates';
import { roundToDecimals, roundToStep, sumBy } from '../src/domain/common/numbers';
import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import type { Meal, MealType } from '../src/domain/meals/types';
import type { ImportedWeek } from '../src/domain/reply/types';
import { SERVINGS_STEP } from '../src/domain/weekPlan/plannedMeals';
import { buildImportedWeek } from './buildImportedWeek';
import { pickItem, type Random } from './random';

const DAY_MEAL_TYPES: MealType[] = ['breakfast', 'lunch', 'shake', 'dinner'];
const SIDE_DISHES = ['garlic bread', 'slaw', 'avocado', 'feta', 'pesto', 'flatbread', 'cashews'];

interface HistoryWeek extends Pick<ImportedWeek, 'shopping' | 'prep'> {
  /** The meals that this week's reply defines. */
  importedMeals: Meal[];
  days: { meal: Meal; servings: number }[][];
  replyText: string;
}

function buildImportedMeals(weekStart: LocalDate, random: Random): Meal[] {
  const { meals } = pickItem(buildImportedWeek().days, random);
  return meals
    .filter(meal => meal.type === 'lunch' || meal.type === 'dinner')
    .map(meal => ({
      ...meal,
      id: `imported-${weekStart}-${meal.type}`,
      name: `${meal.name} with ${pickItem(SIDE_DISHES, random)}`,
      source: 'imported',
      createdAt: `${weekStart}T08:00:00.000Z`,
    }));
}

function buildShopping(days: HistoryWeek['days'], random: Random): HistoryWeek['shopping'] {
  const itemsByName = new Map<string, HistoryWeek['shopping'][number]>();
  for (const { meal, servings } of days.flat()) {
    for (const { name, grams, aisle } of meal.ingredients) {
      const qty = (itemsByName.get(name)?.qty ?? 0) + Math.ceil(grams * servings);
      const price = roundToDecimals(0.8 + random() * 3, 2);
      itemsByName.set(name, { name, qty, unit: 'g', aisle, price });
    }
  }
  return [...itemsByName.values()];
}

/** One reply in four repeats the recipes of the catalogue meals, as some assistants do. */
function buildReplyText(week: Omit<HistoryWeek, 'replyText'>, weekStart: string, random: Random) {
  const hasEveryRecipe = random() < 0.25;
  const days = week.days.map(portions => ({
    meals: portions.map(({ meal, servings }) => {
      const { name, type, kcal, proteinG, carbsG, fatG, ingredients, steps } = meal;
      const recipe = hasEveryRecipe || meal.source === 'imported' ? { ingredients, steps } : {};
      return { name, type, servings, kcal, proteinG, carbsG, fatG, ...recipe };
    }),
  }));
  const json = JSON.stringify(
    { weekStart, days, shopping: week.shopping, prep: week.prep },
    null,
    2,
  );
  return `Here’s your week:\n\n\`\`\`json\n${json}\n\`\`\``;
}

/** Returns a week of catalogue meals and two new ones, with portions scaled to `targetKcal`. */
export function buildHistoryWeek(
  weekStart: LocalDate,
  targetKcal: number,
  random: Random,
): HistoryWeek {
  const importedMeals = buildImportedMeals(weekStart, random);
  const rotations = DAY_MEAL_TYPES.map(type => {
    const candidates = CATALOGUE_MEALS.filter(meal => meal.type === type);
    const catalogueMeals = [pickItem(candidates, random), pickItem(candidates, random)];
    return [...catalogueMeals, ...importedMeals.filter(meal => meal.type === type)];
  });
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const meals = rotations.map(rotation => rotation[dayIndex % rotation.length]!);
    const servings = roundToStep(targetKcal / sumBy(meals, meal => meal.kcal), SERVINGS_STEP);
    return meals.map(meal => ({ meal, servings }));
  });
  const { prep } = buildImportedWeek();
  const week = { importedMeals, days, shopping: buildShopping(days, random), prep };
  return { ...week, replyText: buildReplyText(week, weekStart, random) };
}
