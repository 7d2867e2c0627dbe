import fc from 'fast-check';
import { FOOD_IMAGES } from '../../constants/foodImages';
import keywords from '../../data/artworkKeywords.json';
import { getAisleArtwork, getIngredientArtwork, getMealArtwork } from './artwork';
import { CATALOGUE_INGREDIENTS, CATALOGUE_MEALS } from './catalogue';
import { MEAL_TYPES } from './types';

const DEFAULT_IMAGE = 'fork-and-knife-with-plate';

const findUnknownImages = images => images.filter(image => !Object.hasOwn(FOOD_IMAGES, image));
const buildRecipe = overrides => ({ name: '', type: 'dinner', ingredients: [], ...overrides });

describe('the bundled data', () => {
  test('names only images that exist', () => {
    const images = [
      ...CATALOGUE_MEALS.flatMap(meal => meal.artwork),
      ...CATALOGUE_INGREDIENTS.map(ingredient => ingredient.image),
      ...Object.values(keywords).flatMap(Object.keys),
    ];
    expect(findUnknownImages(images)).toEqual([]);
  });

  test('gives each catalogue meal three distinct images', () => {
    const invalid = CATALOGUE_MEALS.filter(meal => new Set(meal.artwork).size !== 3);
    expect(invalid.map(meal => meal.name)).toEqual([]);
  });

  test('gives each catalogue meal its own combination', () => {
    const combinations = new Set(CATALOGUE_MEALS.map(meal => meal.artwork.join()));
    expect(combinations.size).toBe(CATALOGUE_MEALS.length);
  });

  test.each(Object.keys(keywords))('maps each keyword of %s to one image', tableName => {
    const tableKeywords = Object.values(keywords[tableName]).flat();
    expect(tableKeywords).toEqual([...new Set(tableKeywords)]);
  });
});

describe('getMealArtwork', () => {
  test('returns the artwork of a recipe that has one', () => {
    const artwork = ['pie', 'pear', 'butter'];
    expect(getMealArtwork(buildRecipe({ name: 'Beef taco', artwork }))).toEqual(artwork);
  });

  test('puts the dish before the foods in the name', () => {
    const artwork = getMealArtwork(buildRecipe({ name: 'Chicken and avocado burrito' }));
    expect(artwork).toEqual(['burrito', 'poultry-leg', 'avocado']);
  });

  test.each([
    ['Chicken tikka wrap', 'burrito'],
    ['Tuna salad sandwich', 'sandwich'],
    ['Burger with a side salad', 'hamburger'],
  ])('uses the dish of "%s" as the main image', (name, expectedImage) => {
    expect(getMealArtwork(buildRecipe({ name }))[0]).toBe(expectedImage);
  });

  test('prefers a food to the empty bowl as the main image', () => {
    const artwork = getMealArtwork(buildRecipe({ name: 'Overnight oats with blueberries' }));
    expect(artwork).toEqual(['blueberries', 'bowl-with-spoon', 'sheaf-of-rice']);
  });

  test('continues with the heaviest ingredients', () => {
    const ingredients = [
      { name: 'Garlic', grams: 5 },
      { name: 'Carrots', grams: 80 },
      { name: 'Potatoes', grams: 300 },
    ];
    const artwork = getMealArtwork(buildRecipe({ name: 'Nan’s stew', ingredients }));
    expect(artwork).toEqual(['pot-of-food', 'potato', 'carrot']);
  });

  test('falls back to the artwork of the meal type', () => {
    const artwork = getMealArtwork(buildRecipe({ name: 'The usual', type: 'shake' }));
    expect(artwork).toEqual(['cup-with-straw', 'glass-of-milk', 'ice']);
  });

  test('returns three distinct existing images for any recipe', () => {
    const word = fc.oneof(fc.string(), fc.constantFrom(...Object.values(keywords.foods).flat()));
    const name = fc.array(word, { maxLength: 3 }).map(words => words.join(' '));
    const recipes = fc.record({
      name,
      type: fc.constantFrom(...MEAL_TYPES),
      ingredients: fc.array(fc.record({ name, grams: fc.nat(500) }), { maxLength: 3 }),
    });
    fc.assert(
      fc.property(recipes, recipe => {
        const artwork = getMealArtwork(recipe);
        expect(new Set(artwork).size).toBe(3);
        expect(findUnknownImages(artwork)).toEqual([]);
      }),
    );
  });
});

describe('getIngredientArtwork', () => {
  test('returns the image of a catalogue ingredient', () => {
    expect(getIngredientArtwork('Tinned tomatoes')).toBe('canned-food');
  });

  test.each([
    ['Eggplant', 'eggplant'],
    ['Pineapple chunks', 'pineapple'],
    ['Hamper', DEFAULT_IMAGE],
  ])('matches whole words in "%s"', (name, expectedImage) => {
    expect(getIngredientArtwork(name)).toBe(expectedImage);
  });

  test.each([
    ['Crunchy peanut butter', 'peanuts'],
    ['Sweet potatoes', 'roasted-sweet-potato'],
    ['Cherry tomatoes', 'tomato'],
  ])('prefers the two-word keyword in "%s"', (name, expectedImage) => {
    expect(getIngredientArtwork(name)).toBe(expectedImage);
  });

  test.each([
    ['RASPBERRIES', 'strawberry'],
    ['Jalapeños', 'hot-pepper'],
    ['peaches', 'peach'],
  ])('ignores case, accents and plurals in "%s"', (name, expectedImage) => {
    expect(getIngredientArtwork(name)).toBe(expectedImage);
  });

  test.each(['', '味噌', 'constructor', '__proto__'])('returns the default for "%s"', name => {
    expect(getIngredientArtwork(name)).toBe(DEFAULT_IMAGE);
  });
});

describe('getAisleArtwork', () => {
  test('has a different image for each catalogue aisle', () => {
    const aisles = [...new Set(CATALOGUE_INGREDIENTS.map(ingredient => ingredient.aisle))];
    const images = new Set(aisles.map(getAisleArtwork).filter(image => image !== DEFAULT_IMAGE));
    expect(images.size).toBe(aisles.length);
  });

  test.each([
    ['Meat & Seafood', 'cut-of-meat'],
    ['canned goods', 'canned-food'],
    ['Aisle 7', DEFAULT_IMAGE],
  ])('maps "%s" to %s', (aisle, expectedImage) => {
    expect(getAisleArtwork(aisle)).toBe(expectedImage);
  });
});
