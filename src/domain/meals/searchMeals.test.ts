import fc from 'fast-check';
import { buildMeal } from '../../../test/buildMeal';
import { DEFAULT_MEAL_FILTERS, searchMeals, type MealFilters } from './searchMeals';
import { MEAL_TYPES, type Meal } from './types';

const buildIngredient = (name: string, grams = 100) => ({ name, grams, aisle: 'Other' });

const MEALS = [
  buildMeal({
    id: 'pie',
    name: 'Shepherd’s pie',
    kcal: 900,
    proteinG: 30,
    cookTimeMinutes: 45,
    ingredients: [buildIngredient('Egg'), buildIngredient('Tomato, raw', 500)],
  }),
  buildMeal({
    id: 'crepes',
    name: 'Crêpes',
    type: 'breakfast',
    source: 'catalogue',
    kcal: 600,
    proteinG: 20,
    cookTimeMinutes: 10,
    ingredients: [buildIngredient('Blueberry jam'), buildIngredient('Peanut butter')],
  }),
  buildMeal({
    id: 'rice',
    name: 'egg-fried rice',
    source: 'imported',
    kcal: 700,
    proteinG: 50,
    cookTimeMinutes: undefined,
    ingredients: [],
  }),
];

function searchIds(filters: Partial<MealFilters>, meals: Meal[] = MEALS) {
  const favouriteIds = new Set(['crepes']);
  return searchMeals(meals, { ...DEFAULT_MEAL_FILTERS, ...filters }, favouriteIds).map(
    meal => meal.id,
  );
}

describe('query', () => {
  test.each([
    ['a blank query', '  ', ['pie', 'crepes', 'rice']],
    ['a name without its case or accents', 'CREPES', ['crepes']],
    ['an accented query against a plain name', 'rïce', ['rice']],
    ['a name without its apostrophe', 'shepherds', ['pie']],
    ['a name with a straight apostrophe', "shepherd's", ['pie']],
    ['a hyphenated name typed with a space', 'egg fried', ['rice']],
    ['part of an ingredient', 'pean', ['crepes']],
    ['words from the name and an ingredient in any order', 'tomato pie', ['pie']],
    ['a plural in -es', 'tomatoes', ['pie']],
    ['a plural in -ies', 'blueberries', ['crepes']],
  ])('matches %s', (_, query, expectedIds) => {
    expect(searchIds({ query })).toEqual(expectedIds);
  });

  test.each(['yogurt', 'yogu'])('matches the British spelling of %s', query => {
    expect(searchIds({ query }, [buildMeal({ id: 'bowl', name: 'Yoghurt bowl' })])).toEqual([
      'bowl',
    ]);
  });

  test('requires every word', () => {
    expect(searchIds({ query: 'tomato jam' })).toEqual([]);
  });

  test('does not match the singular of a plural at the start of a longer word', () => {
    expect(searchIds({ query: 'peas' })).toEqual([]);
  });

  test('treats regular expression syntax as text', () => {
    expect(searchIds({ query: '[a*' })).toEqual([]);
  });

  test('lists name matches before ingredient matches', () => {
    expect(searchIds({ query: 'eggs' })).toEqual(['rice', 'pie']);
  });

  test('finds any meal by its own name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(searchIds({ query: name }, [buildMeal({ id: 'own', name })])).toEqual(['own']);
      }),
    );
  });
});

describe('filters', () => {
  test.each<[Partial<MealFilters>, string[]]>([
    [{ type: 'dinner' }, ['pie', 'rice']],
    [{ source: 'imported' }, ['rice']],
    [{ isFavouritesOnly: true }, ['crepes']],
    [{ minimumDensity: 150 }, ['pie', 'crepes']],
    [{ minimumDensity: 151 }, ['crepes']],
    [{ type: 'dinner', minimumDensity: 150, query: 'egg' }, ['pie']],
  ])('%j selects %j', (filters, expectedIds) => {
    expect(searchIds(filters)).toEqual(expectedIds);
  });

  test('the type filters partition the meals', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...MEAL_TYPES)), types => {
        const meals = types.map((type, index) => buildMeal({ id: `meal-${index}`, type }));
        const foundIds = MEAL_TYPES.flatMap(type => searchIds({ type }, meals));
        expect(foundIds.sort()).toEqual(meals.map(meal => meal.id).sort());
      }),
    );
  });
});

describe('sort', () => {
  test.each<[MealFilters['sort'], string[]]>([
    ['name', ['crepes', 'rice', 'pie']],
    ['kcal', ['pie', 'rice', 'crepes']],
    ['protein', ['rice', 'pie', 'crepes']],
    ['density', ['crepes', 'pie', 'rice']],
    ['cookTime', ['crepes', 'pie', 'rice']],
  ])('%s gives %j', (sort, expectedIds) => {
    expect(searchIds({ sort })).toEqual(expectedIds);
  });
});
