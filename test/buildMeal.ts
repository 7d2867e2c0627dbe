import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import type { Meal } from '../src/domain/meals/types';

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: 'meal-1',
    name: 'Gran’s lamb hotpot',
    type: 'dinner',
    source: 'user',
    createdAt: '2027-01-04T18:00:00.000Z',
    servings: 4,
    cookTimeMinutes: 50,
    kcal: 800,
    proteinG: 42,
    carbsG: 86,
    fatG: 32,
    ingredients: [
      { name: 'Lamb neck', grams: 180, aisle: 'Meat and fish' },
      { name: 'Waxy potatoes', grams: 320, aisle: 'Produce' },
    ],
    steps: ['Brown the lamb.', 'Cover with sliced potatoes and bake for 40 minutes.'],
    ...overrides,
  };
}

/** Returns variants of the catalogue meals that share no object with them, as after a launch. */
export function buildStoredMeals(mealCount: number): Meal[] {
  return Array.from({ length: mealCount }, (_, index) => {
    const meal: Meal = JSON.parse(JSON.stringify(CATALOGUE_MEALS[index % CATALOGUE_MEALS.length]));
    return {
      ...meal,
      id: `stored-${index}`,
      name: `${meal.name} ${index}`,
      kcal: meal.kcal + (index % 97),
      source: index % 5 === 0 ? 'user' : 'imported',
      createdAt: new Date(Date.UTC(2017, 0, 1 + Math.floor(index / 4) * 7)).toISOString(),
    };
  });
}
