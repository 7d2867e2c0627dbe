import { KCAL_PER_GRAM } from '../common/macros';
import { MEAL_TYPES, type Meal } from '../meals/types';

export const MINIMUM_SELECTION_SIZE = 8;
export const MAXIMUM_SELECTION_SIZE = 20;

const PICKS_PER_TYPE = 2;
/** The targets are high in carbs, so meals with more of their kcal from fat cannot meet them. */
const MAXIMUM_FAT_SHARE = 0.3;

function shuffleMeals(meals: readonly Meal[], getRandom: () => number): Meal[] {
  return meals
    .map(meal => ({ meal, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ meal }) => meal);
}

function isBalancedCatalogueMeal(meal: Meal): boolean {
  return (
    meal.source === 'catalogue' && meal.fatG * KCAL_PER_GRAM.fat <= meal.kcal * MAXIMUM_FAT_SHARE
  );
}

/** Returns the ids of two meals of each type: a favourite if there is one, then balanced meals. */
export function pickBalancedMeals(
  meals: readonly Meal[],
  favouriteIds: readonly string[],
  getRandom: () => number,
): string[] {
  const favourites = shuffleMeals(
    meals.filter(meal => favouriteIds.includes(meal.id)),
    getRandom,
  );
  const balancedMeals = shuffleMeals(meals.filter(isBalancedCatalogueMeal), getRandom);
  return MEAL_TYPES.flatMap(type => {
    const isOfType = (meal: Meal) => meal.type === type;
    const candidates = new Set([
      ...favourites.filter(isOfType).slice(0, 1),
      ...balancedMeals.filter(isOfType),
    ]);
    return [...candidates].slice(0, PICKS_PER_TYPE).map(meal => meal.id);
  });
}
