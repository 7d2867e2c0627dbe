import { findCatalogueIngredient, suggestIngredients } from './ingredientLookup';

const suggestNames = (query: string) => suggestIngredients(query).map(({ name }) => name);

test('finds a bundled ingredient whatever the case and spacing', () => {
  expect(findCatalogueIngredient('  APPLE ')?.name).toBe('Apple');
});

test('finds nothing for the name of an object property', () => {
  expect(findCatalogueIngredient('constructor')).toBeUndefined();
});

test('suggests a word that starts with the query before a word that contains it', () => {
  const expectedOrder = ['Popping corn, dry', 'Sweetcorn, frozen'];
  expect(suggestNames('corn').filter(name => expectedOrder.includes(name))).toEqual(expectedOrder);
});

test('suggests the singular for a plural', () => {
  expect(suggestNames('bananas')).toContain('Banana, peeled');
});

test('suggests six ingredients at most', () => {
  expect(suggestNames('e')).toHaveLength(6);
});

test.each(['', ' , ', 'Apple'])('suggests nothing for %j', query => {
  expect(suggestNames(query)).toEqual([]);
});
