import { buildPortion } from '../../../test/buildPortion';
import { CATALOGUE_INGREDIENTS } from '../meals/catalogue';
import { findUncoveredIngredients, listExtraIngredients } from './weekIngredients';

function buildIngredientPortion(name, grams = 100, servings = 1) {
  return buildPortion(500, { ingredients: [{ name, grams, aisle: 'Pantry' }] }, servings);
}

function findUncoveredInPortion(portion, lineNames) {
  return findUncoveredIngredients(
    [[portion]],
    lineNames.map(name => ({ name })),
  );
}

test.each([
  ['Banana, peeled', 'Bananas'],
  ['Chicken thigh, raw', 'Boneless skinless chicken thighs (family pack)'],
  ['Beef mince, 10% fat, raw', 'Lean ground beef'],
  ['Greek yoghurt', 'Plain Greek yogurt'],
  ['Courgette', 'Zucchini'],
  ['Spaghetti, dry', 'Pasta'],
  ['Lime juice', 'Limes'],
  ['Tomato purée', 'TOMATO PASTE'],
  ['Potatoes, raw', 'Russet potato'],
  ['Strawberries', 'Strawberry punnet'],
  ['Whey protein', 'Vanilla protein powder'],
])('%s is covered by %s', (name, lineName) => {
  expect(findUncoveredInPortion(buildIngredientPortion(name), [lineName])).toEqual([]);
});

test.each([
  ['Peanut butter', 'Butter'],
  ['Whole milk', 'Coconut milk'],
  ['Chicken breast, raw', 'Chicken stock cubes'],
  ['Sweet potato, raw', 'Potatoes'],
  ['Peas, frozen', 'Frozen blueberries'],
])('%s is not covered by %s', (name, lineName) => {
  expect(findUncoveredInPortion(buildIngredientPortion(name), [lineName])).toHaveLength(1);
});

test('of the bundled ingredients, an empty list covers only the staples', () => {
  const covered = CATALOGUE_INGREDIENTS.filter(
    ({ name }) => findUncoveredInPortion(buildIngredientPortion(name), []).length === 0,
  );
  expect(covered.map(({ name }) => name).sort()).toEqual(['Black pepper', 'Salt', 'Water']);
});

test('a few grams of seasoning are not reported', () => {
  expect(findUncoveredInPortion(buildIngredientPortion('Paprika', 5), [])).toEqual([]);
});

test('an uncovered ingredient is reported with the week’s total', () => {
  const days = [[buildIngredientPortion('Rice', 100, 1.5)], [buildIngredientPortion('rice')]];
  expect(findUncoveredIngredients(days, [])).toMatchObject([{ grams: 250 }]);
});

test('the extra amount is the net increase over the week', () => {
  const originalDays = [[buildIngredientPortion('Rice')], [buildIngredientPortion('Rice')]];
  const fittedDays = [
    [buildIngredientPortion('Rice', 100, 1.5)],
    [buildIngredientPortion('Rice', 100, 0.75)],
  ];
  expect(listExtraIngredients(originalDays, fittedDays)).toEqual([
    { name: 'Rice', grams: 25, aisle: 'Pantry' },
  ]);
});

test('a smaller portion adds nothing', () => {
  expect(
    listExtraIngredients(
      [[buildIngredientPortion('Rice')]],
      [[buildIngredientPortion('Rice', 100, 0.5)]],
    ),
  ).toEqual([]);
});
