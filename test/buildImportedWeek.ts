import type { MealType } from '../src/domain/meals/types';
import type { ImportedMeal, ImportedWeek } from '../src/domain/reply/types';

/** Name, quantity, unit, aisle and price in US dollars. */
const SHOPPING_ROWS = [
  ['Bananas', 2, 'kg', 'Produce', 2.6],
  ['Broccoli', 500, 'g', 'Produce', 2.19],
  ['Chicken thighs', 1, 'kg', 'Meat & fish', 8.49],
  ['Ground beef', 500, 'g', 'Meat & fish', 5.79],
  ['Whole milk', 5, 'l', 'Dairy & eggs', 5.45],
  ['Cheddar', 250, 'g', 'Dairy & eggs', 2.89],
  ['Rolled oats', 1, 'kg', 'Pantry', 3.95],
  ['Peanut butter', 1, 'jar', 'Pantry', 2.49],
  ['White rice', 1, 'kg', 'Pantry', 1.99],
  ['Pasta', 1, 'kg', 'Pantry', 1.9],
  ['Canned tuna', 3, 'can', 'Pantry', 2.97],
  ['Tomato passata', 1, 'jar', 'Pantry', 1.65],
  ['Chickpeas', 2, 'can', 'Pantry', 1.7],
  ['Olive oil', 500, 'ml', 'Pantry', 6.25],
  ['Honey', 1, 'jar', 'Pantry', 4.35],
] as const;

type ProductName = (typeof SHOPPING_ROWS)[number][0];

const shopping = SHOPPING_ROWS.map(([name, qty, unit, aisle, price]) => ({
  name,
  qty,
  unit,
  aisle,
  price,
}));

function buildImportedMeal(
  name: string,
  type: MealType,
  [kcal, proteinG, carbsG, fatG]: [number, number, number, number],
  gramsByProduct: Partial<Record<ProductName, number>>,
  steps: string[],
): ImportedMeal {
  const ingredients = shopping.flatMap(item => {
    const grams = gramsByProduct[item.name];
    return grams ? [{ name: item.name, grams, aisle: item.aisle }] : [];
  });
  return { name, type, servings: 1, kcal, proteinG, carbsG, fatG, ingredients, steps };
}

const oats = buildImportedMeal(
  'Creamy banana porridge',
  'breakfast',
  [740, 26, 104, 24],
  { 'Rolled oats': 90, 'Whole milk': 250, Bananas: 100, 'Peanut butter': 20, Honey: 10 },
  ['Simmer the oats in the milk for 5 minutes.', 'Top with banana, peanut butter and honey.'],
);
const chicken = buildImportedMeal(
  'Chicken and broccoli rice',
  'lunch',
  [770, 45, 100, 21],
  { 'Chicken thighs': 160, 'White rice': 115, Broccoli: 100, 'Olive oil': 12 },
  ['Roast the chicken at 200°C for 25 minutes.', 'Boil the rice and steam the broccoli.'],
);
const tuna = buildImportedMeal(
  'Cheesy tuna pasta',
  'lunch',
  [760, 46, 96, 21],
  { Pasta: 125, 'Canned tuna': 90, Cheddar: 25, 'Olive oil': 10 },
  ['Boil the pasta.', 'Stir in the tuna, oil and cheese.'],
);
const beef = buildImportedMeal(
  'Weeknight beef ragù',
  'dinner',
  [820, 44, 102, 26],
  { 'Ground beef': 125, Pasta: 125, 'Tomato passata': 150, Cheddar: 10 },
  ['Brown the beef, then simmer it in the passata.', 'Serve over the pasta with the cheese.'],
);
const chickpeas = buildImportedMeal(
  'Chickpea and chicken pilaf',
  'dinner',
  [830, 40, 115, 23],
  { Chickpeas: 140, 'Chicken thighs': 100, 'White rice': 105, 'Olive oil': 14 },
  ['Fry the chicken in the oil.', 'Add the rice, chickpeas and water, and simmer until dry.'],
);
const shake = buildImportedMeal(
  'Peanut milkshake',
  'shake',
  [540, 20, 58, 25],
  { 'Whole milk': 380, Bananas: 120, 'Peanut butter': 25, Honey: 10 },
  ['Blend everything until smooth.'],
);

/** Returns a valid week of about 2,870 kcal and at least 130 g of protein a day. No object is shared. */
export function buildImportedWeek(overrides: Partial<ImportedWeek> = {}): ImportedWeek {
  const week: ImportedWeek = {
    weekStart: '2027-01-11',
    days: Array.from({ length: 7 }, (_, dayIndex) => ({
      meals: dayIndex % 2 === 0 ? [oats, chicken, beef, shake] : [oats, tuna, chickpeas, shake],
    })),
    shopping,
    prep: [
      { text: 'Roast the chicken thighs.', minutes: 30 },
      { text: 'Meanwhile, boil the rice and the pasta.', minutes: 20 },
      { text: 'Simmer the ragù.', minutes: 25 },
      { text: 'Box everything and freeze the portions for days 5 to 7.', minutes: 15 },
    ],
  };
  return { ...JSON.parse(JSON.stringify(week)), ...overrides };
}
