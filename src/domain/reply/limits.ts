/** In UTF-16 code units. */
export const MAXIMUM_REPLY_LENGTH = 300_000;
export const MAXIMUM_NESTING_DEPTH = 50;

export const MINIMUM_MEALS_PER_DAY = 2;
export const MAXIMUM_MEALS_PER_DAY = 8;
export const MAXIMUM_SERVINGS = 10;
/** For one serving. */
export const MAXIMUM_MEAL_KCAL = 3000;
/** Days, meals, ingredients, steps and shopping lines together. A very full week has about 1,500. */
export const MAXIMUM_ENTRY_COUNT = 3000;
