import fc from 'fast-check';
import { CATALOGUE_MEALS } from '../meals/catalogue';
import { MEAL_TYPES } from '../meals/types';
import { pickBalancedMeals } from './mealSelection';

const randomArbitrary = fc
  .infiniteStream(fc.double({ min: 0, max: 1, noNaN: true }))
  .map(stream => () => stream.next().value);

function pickMeals(favouriteIds, getRandom) {
  const mealIds = pickBalancedMeals(CATALOGUE_MEALS, favouriteIds, getRandom);
  return CATALOGUE_MEALS.filter(meal => mealIds.includes(meal.id));
}

test('picks two distinct meals of each type', () => {
  const favouritesArbitrary = fc.subarray(CATALOGUE_MEALS.map(meal => meal.id));
  fc.assert(
    fc.property(favouritesArbitrary, randomArbitrary, (favouriteIds, getRandom) => {
      const types = pickMeals(favouriteIds, getRandom).map(meal => meal.type);
      expect(types.sort()).toEqual([...MEAL_TYPES, ...MEAL_TYPES].sort());
    }),
  );
});

test('without favourites, every pick takes at most 30% of its kcal from fat', () => {
  fc.assert(
    fc.property(randomArbitrary, getRandom => {
      const fatShares = pickMeals([], getRandom).map(meal => (meal.fatG * 9) / meal.kcal);
      expect(Math.max(...fatShares)).toBeLessThanOrEqual(0.3);
    }),
  );
});

test('includes a favourite', () => {
  const favourite = CATALOGUE_MEALS.at(-1);
  expect(pickMeals([favourite.id], () => 0)).toContain(favourite);
});
