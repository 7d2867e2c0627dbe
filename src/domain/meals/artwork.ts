import keywords from '../../data/artworkKeywords.json';
import { normalizeText } from '../common/text';
import { CATALOGUE_INGREDIENTS } from './catalogue';
import type { MealType, Recipe } from './types';

const IMAGES_PER_MEAL = 3;
const DEFAULT_IMAGE = 'fork-and-knife-with-plate';
const DEFAULT_ARTWORK: Record<MealType, string[]> = {
  breakfast: ['cooking', 'bread', 'hot-beverage'],
  lunch: ['sandwich', 'tomato', 'leafy-green'],
  dinner: ['shallow-pan-of-food', 'herb', 'garlic'],
  snack: ['pretzel', 'peanuts', 'red-apple'],
  shake: ['cup-with-straw', 'glass-of-milk', 'ice'],
};

/** Images that do not depict a meal. One is the main image only if no other keyword matches. */
const SIDE_IMAGES = new Set([
  'amphora',
  'bowl-with-spoon',
  'canned-food',
  'garlic',
  'glass-of-milk',
  'herb',
  'jar',
  'mushroom',
  'onion',
  'salt',
  'sheaf-of-rice',
]);
const CLAUSE_SEPARATOR = /\s(?:with|and|on|in|&)\s|[,(+]/i;

/** Maps a keyword (one stem, or two separated by a space) to an image name. */
type KeywordIndex = ReadonlyMap<string, string>;

/** Splits `text` into stems that singular and plural share: "berry" and "berries" give "berri". */
function splitIntoStems(text: string): string[] {
  const words = normalizeText(text).match(/[a-z]+/g) ?? [];
  return words.map(word => word.replace(/e?s$|e$/, '').replace(/y$/, 'i'));
}

function createKeywordIndex(keywordsByImage: Record<string, string[]>): KeywordIndex {
  return new Map(
    Object.entries(keywordsByImage).flatMap(([image, imageKeywords]) =>
      imageKeywords.map(keyword => [splitIntoStems(keyword).join(' '), image] as const),
    ),
  );
}

const DISH_INDEX = createKeywordIndex(keywords.dishes);
const FOOD_INDEX = createKeywordIndex(keywords.foods);
const AISLE_INDEX = createKeywordIndex(keywords.aisles);
const IMAGES_BY_INGREDIENT_NAME = new Map(
  CATALOGUE_INGREDIENTS.map(({ name, image }) => [name, image]),
);

/** Returns the images of the keywords in `text`, in order. Two-word keywords take precedence. */
function findImages(text: string, keywordIndex: KeywordIndex): string[] {
  const stems = splitIntoStems(text);
  const images: string[] = [];
  let index = 0;
  while (index < stems.length) {
    const pairImage = keywordIndex.get(stems.slice(index, index + 2).join(' '));
    const image = pairImage ?? keywordIndex.get(stems[index] ?? '');
    if (image) {
      images.push(image);
    }
    index += pairImage ? 2 : 1;
  }
  return images;
}

/** Returns the last dish of the first clause that has one: "Tikka wrap with salad" is a wrap. */
function findDishImages(name: string): string[] {
  return name
    .split(CLAUSE_SEPARATOR)
    .flatMap(clause => findImages(clause, DISH_INDEX).slice(-1))
    .slice(0, 1);
}

/** Returns three distinct image names: the main image, then two small ones. */
export function getMealArtwork(
  recipe: Pick<Recipe, 'name' | 'type' | 'ingredients' | 'artwork'>,
): string[] {
  if (recipe.artwork) {
    return recipe.artwork;
  }
  const ingredientsByWeight = [...recipe.ingredients].sort((a, b) => b.grams - a.grams);
  const foundImages = [
    ...findDishImages(recipe.name),
    ...findImages(recipe.name, FOOD_INDEX),
    ...ingredientsByWeight.flatMap(({ name }) => findImages(name, FOOD_INDEX).slice(0, 1)),
  ];
  const mainImages = foundImages.filter(image => !SIDE_IMAGES.has(image)).slice(0, 1);
  const images = new Set([...mainImages, ...foundImages, ...DEFAULT_ARTWORK[recipe.type]]);
  return [...images].slice(0, IMAGES_PER_MEAL);
}

export function getIngredientArtwork(name: string): string {
  return IMAGES_BY_INGREDIENT_NAME.get(name) ?? findImages(name, FOOD_INDEX)[0] ?? DEFAULT_IMAGE;
}

export function getAisleArtwork(aisle: string): string {
  return findImages(aisle, AISLE_INDEX)[0] ?? DEFAULT_IMAGE;
}
