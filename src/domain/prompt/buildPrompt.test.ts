import { buildProfile } from '../../../test/buildProfile';
import { CATALOGUE_MEALS } from '../meals/catalogue';
import { parseReply } from '../reply/parseReply';
import { REPLY_SCHEMA_TEXT } from '../reply/schemaText';
import { buildPrompt, PROMPT_LENGTH_LIMIT } from './buildPrompt';

const toast = {
  name: 'Cheese toast',
  type: 'snack',
  kcal: 420,
  proteinG: 18.4,
  carbsG: 41,
  fatG: 20,
  ingredients: [
    { name: 'Bread', grams: 80, aisle: 'Bakery' },
    { name: 'Cheddar', grams: 45, aisle: 'Dairy' },
  ],
  steps: ['Grill.'],
};

function buildPromptFor(meals, profileOverrides = {}) {
  return buildPrompt({
    profile: buildProfile(profileOverrides),
    age: 25,
    weightKg: 65,
    phaseType: 'bulk',
    targets: { kcal: 2870, proteinG: 130, fatG: 64, carbsG: 444 },
    weekStart: '2027-01-11',
    meals,
  });
}

test.each([
  ['the start date', 'starting Monday 2027-01-11'],
  ['the profile', 'male, 25, 180 cm, 65 kg, goal 75 kg'],
  ['the targets', '2870 kcal, 130 g protein, 64 g fat, 444 g carbs'],
  ['the store and currency', 'STORE: Aldi. CURRENCY: USD.'],
  ['a meal', '- Cheese toast (snack; 420 kcal, P 18, C 41, F 20): Bread 80 g; Cheddar 45 g'],
  ['the per-serving rule', 'describe ONE serving'],
  ['the line-total rule', '"price" is the estimated total for that line'],
  ['the schema', REPLY_SCHEMA_TEXT],
])('the prompt contains %s', (_, expectedText) => {
  expect(buildPromptFor([toast]).text).toContain(expectedText);
});

test('the price limit follows the currency', () => {
  expect(buildPromptFor([toast], { currency: 'JPY' }).text).toContain('at most 50000.');
});

test('a name with a line break stays on one line', () => {
  expect(buildPromptFor([{ ...toast, name: 'Cheese\ntoast' }]).text).toContain('- Cheese toast (');
});

test('the 20 catalogue meals with the longest lines all fit', () => {
  const getLength = meal => buildPromptFor([meal]).text.length;
  const longestMeals = [...CATALOGUE_MEALS]
    .sort((first, second) => getLength(second) - getLength(first))
    .slice(0, 20);
  expect(buildPromptFor(longestMeals).droppedMeals).toEqual([]);
});

describe('a selection of long recipes', () => {
  const ingredients = Array(30).fill({ name: 'A long ingredient name', grams: 10, aisle: '' });
  const meals = Array.from({ length: 20 }, (_, index) => ({
    ...toast,
    name: `Meal ${index}.`,
    ingredients,
  }));

  test('gives a prompt under the length limit', () => {
    expect(buildPromptFor(meals).text.length).toBeLessThan(PROMPT_LENGTH_LIMIT);
  });

  test('loses meals from its end', () => {
    const { text, droppedMeals } = buildPromptFor(meals);
    const firstAbsentIndex = meals.findIndex(meal => !text.includes(meal.name));
    expect(droppedMeals).toEqual(meals.slice(firstAbsentIndex));
  });
});

test('the parser recognises the prompt when it is pasted back', () => {
  const result = parseReply(buildPromptFor([toast]).text, {
    currency: 'USD',
    weekStart: '2027-01-11',
  });
  expect(result.errors[0].code).toBe('prompt_pasted');
});
