import { resolveReplyMeals } from './resolveReplyMeals';

const fullMeal = {
  name: 'Purée bowl',
  type: 'lunch',
  servings: 1,
  kcal: 800,
  proteinG: 40,
  carbsG: 115,
  fatG: 20,
  ingredients: [{ name: 'Potato', grams: 400, aisle: 'Produce' }],
  steps: ['Mash.'],
};
const reference = { ...fullMeal, ingredients: [], steps: [] };
const buildStoredMeal = (id, overrides = {}) => ({ ...fullMeal, id, source: 'user', ...overrides });

function resolveMeals(meals, { selectedMeals = [], allMeals = selectedMeals } = {}) {
  const { days, ...result } = resolveReplyMeals([{ meals }], { selectedMeals, allMeals }, 'new');
  return { ...result, portions: days[0], mealIds: days[0].map(({ recipe }) => recipe.mealId) };
}

describe('a meal without a recipe', () => {
  test('refers first to an earlier meal in the reply', () => {
    const selectedMeals = [buildStoredMeal('selected', { steps: ['Boil.'] })];
    expect(resolveMeals([fullMeal, reference], { selectedMeals }).mealIds).toEqual([
      'new-0',
      'new-0',
    ]);
  });

  test('refers next to a selected meal', () => {
    const selected = buildStoredMeal('selected');
    const library = { selectedMeals: [selected], allMeals: [buildStoredMeal('newer'), selected] };
    expect(resolveMeals([reference], library).mealIds).toEqual(['selected']);
  });

  test('refers last to the newest stored meal', () => {
    const allMeals = [buildStoredMeal('newer'), buildStoredMeal('older')];
    expect(resolveMeals([reference], { allMeals }).mealIds).toEqual(['newer']);
  });

  test('takes a recipe from later in the reply if its name is otherwise unknown', () => {
    expect(resolveMeals([reference, fullMeal]).newMeals).toMatchObject([{ steps: ['Mash.'] }]);
  });

  test('is matched ignoring case and accents', () => {
    const allMeals = [buildStoredMeal('stored', { name: 'PUREE  Bowl' })];
    expect(resolveMeals([reference], { allMeals }).mealIds).toEqual(['stored']);
  });

  test('is matched by kcal among selected meals of the same name', () => {
    const selectedMeals = [buildStoredMeal('small', { kcal: 500 }), buildStoredMeal('large')];
    expect(resolveMeals([reference], { selectedMeals }).mealIds).toEqual(['large']);
  });

  test('takes the stored figures', () => {
    const allMeals = [buildStoredMeal('stored', { kcal: 700 })];
    expect(resolveMeals([reference], { allMeals }).portions[0].recipe.kcal).toBe(700);
  });

  test('keeps the type and servings of its slot', () => {
    const allMeals = [buildStoredMeal('stored')];
    const { portions } = resolveMeals([{ ...reference, type: 'dinner', servings: 1.5 }], {
      allMeals,
    });
    expect(portions[0]).toMatchObject({ recipe: { type: 'dinner' }, servings: 1.5 });
  });

  test('gets one notice if its kcal differ', () => {
    const allMeals = [buildStoredMeal('stored', { kcal: 700 })];
    expect(resolveMeals([reference, reference], { allMeals }).notices).toEqual([
      'Purée bowl counts as its recipe’s 700 kcal a serving, not the reply’s 800 kcal.',
    ]);
  });

  test('gets a notice if its name is unknown', () => {
    expect(resolveMeals([reference]).notices).toEqual([
      expect.stringContaining('without a recipe'),
    ]);
  });
});

describe('a meal with a recipe', () => {
  test('reuses an equal stored meal', () => {
    expect(resolveMeals([fullMeal], { allMeals: [buildStoredMeal('stored')] }).newMeals).toEqual(
      [],
    );
  });

  test('is added as imported if it differs from the stored meal', () => {
    const allMeals = [buildStoredMeal('stored', { proteinG: 30 })];
    expect(resolveMeals([fullMeal], { allMeals }).newMeals).toMatchObject([
      { proteinG: 40, source: 'imported' },
    ]);
  });

  test('is added once when it repeats', () => {
    expect(resolveMeals([fullMeal, fullMeal]).newMeals).toHaveLength(1);
  });
});
