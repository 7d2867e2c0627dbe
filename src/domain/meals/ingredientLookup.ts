import { normalizeText } from '../common/text';
import { CATALOGUE_INGREDIENTS, type CatalogueIngredient } from './catalogue';
import { createTextMatcher, toSearchText } from './searchText';

const MAXIMUM_SUGGESTION_COUNT = 6;

const INGREDIENTS_BY_NAME = new Map(
  CATALOGUE_INGREDIENTS.map(ingredient => [normalizeText(ingredient.name), ingredient]),
);
const SEARCH_ENTRIES = CATALOGUE_INGREDIENTS.map(ingredient => ({
  ingredient,
  text: toSearchText(ingredient.name),
})).sort((first, second) => first.text.length - second.text.length);

/** Returns the bundled ingredient called `name`, ignoring case and accents. */
export function findCatalogueIngredient(name: string): CatalogueIngredient | undefined {
  return INGREDIENTS_BY_NAME.get(normalizeText(name));
}

/** Returns the best matches of `query`: those with a word that starts with it, shortest first. */
export function suggestIngredients(query: string): CatalogueIngredient[] {
  const queryText = toSearchText(query).trim();
  if (queryText === '' || findCatalogueIngredient(query)) {
    return [];
  }
  const matchesQuery = createTextMatcher(query);
  const getRank = (text: string) => (` ${text}`.includes(` ${queryText}`) ? 0 : 1);
  return SEARCH_ENTRIES.filter(({ text }) => matchesQuery(text))
    .sort((first, second) => getRank(first.text) - getRank(second.text))
    .slice(0, MAXIMUM_SUGGESTION_COUNT)
    .map(({ ingredient }) => ingredient);
}
