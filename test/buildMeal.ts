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
