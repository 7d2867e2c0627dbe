import ingredients from '../../data/ingredients.json';
import breakfasts from '../../data/meals/breakfast.json';
import dinners from '../../data/meals/dinner.json';
import lunches from '../../data/meals/lunch.json';
import shakes from '../../data/meals/shake.json';
import snacks from '../../data/meals/snack.json';
import { calculateKcalFromMacros, KCAL_PER_GRAM, sumMacros } from '../common/macros';
import { CATALOGUE_INGREDIENTS, CATALOGUE_MEALS } from './catalogue';
import { mealSchema } from './types';

const MEAL_RECORDS = [...breakfasts, ...lunches, ...dinners, ...snacks, ...shakes];

const getMealsOfType = type => CATALOGUE_MEALS.filter(meal => meal.type === type);
const getNames = items => items.map(item => item.name);
const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);

/** Returns the noun by which steps refer to an ingredient: "chicken" for "Chicken thigh, raw". */
function getIngredientNoun(name) {
  const words = name
    .toLowerCase()
    .replace(/,.*/, '')
    .replace(/ (in \w+|breast|thigh|mince|fillet|tenderloin|protein)$/, '')
    .split(' ');
  return words.at(-1).replace(/s$/, '');
}

/** Returns the Jaccard index of two meals' ingredient names. */
function calculateSimilarity(first, second) {
  const names = [...getNames(first.ingredients), ...getNames(second.ingredients)];
  return findDuplicates(names).length / new Set(names).size;
}

describe('CATALOGUE_INGREDIENTS', () => {
  test.each(['id', 'name'])('has a unique %s for each ingredient', field => {
    expect(findDuplicates(CATALOGUE_INGREDIENTS.map(ingredient => ingredient[field]))).toEqual([]);
  });

  test('cites a five-digit USDA NDB number for each ingredient', () => {
    const uncited = ingredients.filter(({ usdaNdbNumber }) => !/^\d{5}$/.test(usdaNdbNumber));
    expect(getNames(uncited)).toEqual([]);
  });
});

describe('the macros of a catalogue meal', () => {
  test('are the rounded sum of its ingredients', () => {
    // 75 g of wholemeal bread, 25 g of peanut butter, 100 g of banana and 12 g of honey.
    const toast = CATALOGUE_MEALS.find(meal => meal.id === 'peanut-butter-banana-toast');
    expect(toast).toMatchObject({ kcal: 464, proteinG: 16, carbsG: 70.3, fatG: 15.8 });
  });

  test('account for its kcal within 10%', () => {
    const inconsistent = CATALOGUE_MEALS.filter(
      meal => Math.abs(calculateKcalFromMacros(meal) / meal.kcal - 1) > 0.1,
    );
    expect(getNames(inconsistent)).toEqual([]);
  });
});

describe('CATALOGUE_MEALS', () => {
  test('matches the meal schema', () => {
    expect(mealSchema.array().parse(CATALOGUE_MEALS)).toEqual(CATALOGUE_MEALS);
  });

  test('has at least 120 meals', () => {
    expect(CATALOGUE_MEALS.length).toBeGreaterThanOrEqual(120);
  });

  test.each(['id', 'name'])('has a unique %s for each meal', field => {
    expect(findDuplicates(CATALOGUE_MEALS.map(meal => meal[field]))).toEqual([]);
  });

  test('has at least 35 vegetarian meals', () => {
    const vegetarianIds = ingredients.filter(item => item.isVegetarian).map(item => item.id);
    const vegetarianMeals = MEAL_RECORDS.filter(record =>
      record.ingredients.every(({ ingredientId }) => vegetarianIds.includes(ingredientId)),
    );
    expect(vegetarianMeals.length).toBeGreaterThanOrEqual(35);
  });

  test('covers at least 10 cuisines', () => {
    expect(new Set(MEAL_RECORDS.map(record => record.cuisine)).size).toBeGreaterThanOrEqual(10);
  });

  test('takes 30 minutes or less for at least three meals in four', () => {
    const quickMeals = CATALOGUE_MEALS.filter(meal => meal.cookTimeMinutes <= 30);
    expect(quickMeals.length / CATALOGUE_MEALS.length).toBeGreaterThanOrEqual(0.75);
  });

  test('has no two meals that share more than 70% of their ingredients', () => {
    const similarPairs = CATALOGUE_MEALS.flatMap((meal, index) =>
      CATALOGUE_MEALS.slice(index + 1)
        .filter(other => calculateSimilarity(meal, other) > 0.7)
        .map(other => [meal.name, other.name]),
    );
    expect(similarPairs).toEqual([]);
  });

  test('completes every breakfast to a day of 2,870 kcal, 130 g of protein and 64 g of fat', () => {
    const meetsTargets = ({ kcal, proteinG, fatG }) =>
      Math.abs(kcal / 2870 - 1) <= 0.05 && proteinG >= 130 && Math.abs(fatG / 64 - 1) <= 0.25;
    const remainingMealTotals = getMealsOfType('lunch').flatMap(lunch =>
      getMealsOfType('dinner').flatMap(dinner =>
        getMealsOfType('shake').map(shake => sumMacros([lunch, dinner, shake])),
      ),
    );
    const unmatchedBreakfasts = getMealsOfType('breakfast').filter(
      breakfast => !remainingMealTotals.some(total => meetsTargets(sumMacros([breakfast, total]))),
    );
    expect(getNames(unmatchedBreakfasts)).toEqual([]);
  });
});

describe.each([
  ['breakfast', 600, 1100],
  ['lunch', 600, 1100],
  ['dinner', 600, 1100],
  ['snack', 300, 650],
  ['shake', 450, 1000],
])('the %s meals', (type, minimumKcal, maximumKcal) => {
  const meals = getMealsOfType(type);

  test('number at least 20', () => {
    expect(meals.length).toBeGreaterThanOrEqual(20);
  });

  test(`have ${minimumKcal} to ${maximumKcal} kcal a serving`, () => {
    const outOfRange = meals.filter(({ kcal }) => kcal < minimumKcal || kcal > maximumKcal);
    expect(getNames(outOfRange)).toEqual([]);
  });

  test('take at most 30% of their kcal from fat in at least half of cases', () => {
    const lowFatMeals = meals.filter(({ kcal, fatG }) => fatG * KCAL_PER_GRAM.fat <= 0.3 * kcal);
    expect(lowFatMeals.length / meals.length).toBeGreaterThanOrEqual(0.5);
  });
});

describe('a catalogue recipe', () => {
  test('declares the type of its data file', () => {
    expect(MEAL_RECORDS.map(record => record.type)).toEqual(CATALOGUE_MEALS.map(meal => meal.type));
  });

  test('gives every ingredient in whole, positive grams', () => {
    const invalid = CATALOGUE_MEALS.filter(meal =>
      meal.ingredients.some(({ grams }) => !Number.isInteger(grams) || grams <= 0),
    );
    expect(getNames(invalid)).toEqual([]);
  });

  test('uses every ingredient in its steps', () => {
    const unusedIngredients = CATALOGUE_MEALS.flatMap(meal =>
      getNames(meal.ingredients)
        .filter(
          name => !new RegExp(`\\b${getIngredientNoun(name)}`, 'i').test(meal.steps.join(' ')),
        )
        .map(name => `${meal.name}: ${name}`),
    );
    expect(unusedIngredients).toEqual([]);
  });

  test('has no weight or volume in its steps, because servings scale', () => {
    const steps = CATALOGUE_MEALS.flatMap(meal => meal.steps);
    expect(steps.filter(step => /\d ?(g|kg|ml)\b/.test(step))).toEqual([]);
  });

  test('ends with how long it keeps', () => {
    const storageAdvice = /keeps?\b|next day|straight away|at once|within/i;
    const withoutAdvice = CATALOGUE_MEALS.filter(meal => !storageAdvice.test(meal.steps.at(-1)));
    expect(getNames(withoutAdvice)).toEqual([]);
  });

  test('gives the safe internal temperature of raw poultry', () => {
    const withoutTemperature = CATALOGUE_MEALS.filter(
      meal =>
        meal.ingredients.some(({ name }) => /^(Chicken|Turkey).*raw$/.test(name)) &&
        !meal.steps.some(step => step.includes('74 °C')),
    );
    expect(getNames(withoutTemperature)).toEqual([]);
  });
});
