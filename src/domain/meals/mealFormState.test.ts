import { buildMeal } from '../../../test/buildMeal';
import { CATALOGUE_MEALS } from './catalogue';
import { getMacroInputs, listUncountedNames } from './mealFormMacros';
import {
  createMealFormValues,
  hasUnsavedChanges,
  reduceMealForm,
  type MealFormAction,
} from './mealFormState';

const applyActions = (...actions: MealFormAction[]) =>
  actions.reduce(reduceMealForm, createMealFormValues());

const setIngredient = (key: number, name: string, grams: string): MealFormAction => ({
  type: 'ingredientChanged',
  key,
  changes: { name, grams },
});
const setBananaGrams = (grams: string) => setIngredient(0, 'Banana, peeled', grams);
const TYPE_KCAL: MealFormAction = { type: 'macroTyped', macroKey: 'kcal', text: '500' };
const ADD_UNKNOWN_INGREDIENT: MealFormAction[] = [
  { type: 'ingredientAdded' },
  setIngredient(1, 'Gran’s chutney', '40'),
];

describe('macros', () => {
  test('are blank until a bundled ingredient has grams', () => {
    expect(getMacroInputs(applyActions(setBananaGrams(''))).kcal).toBe('');
  });

  test('follow the grams of a bundled ingredient', () => {
    const values = applyActions(setBananaGrams('100'), setBananaGrams('200'));
    expect(getMacroInputs(values)).toEqual({
      kcal: '178',
      proteinG: '2.2',
      carbsG: '45.7',
      fatG: '0.7',
    });
  });

  test('keep all four figures after one is typed, whatever the ingredients become', () => {
    const values = applyActions(setBananaGrams('100'), TYPE_KCAL, setBananaGrams('200'));
    expect(getMacroInputs(values)).toMatchObject({ kcal: '500', carbsG: '22.8' });
  });

  test('return to the calculation on request', () => {
    const values = applyActions(TYPE_KCAL, setBananaGrams('200'), {
      type: 'calculatedMacrosRestored',
    });
    expect(getMacroInputs(values).kcal).toBe('178');
  });

  test('report an ingredient that the calculation leaves out', () => {
    const values = applyActions(setBananaGrams('100'), ...ADD_UNKNOWN_INGREDIENT);
    expect(listUncountedNames(values)).toEqual(['Gran’s chutney']);
  });

  test('do not report an ingredient before it has grams', () => {
    expect(listUncountedNames(applyActions(setIngredient(0, 'chick', '')))).toEqual([]);
  });

  test('do not report water as left out', () => {
    expect(listUncountedNames(applyActions(setIngredient(0, 'Boiling water', '200')))).toEqual([]);
  });

  test('leave nothing out once they are typed', () => {
    expect(listUncountedNames(applyActions(...ADD_UNKNOWN_INGREDIENT, TYPE_KCAL))).toEqual([]);
  });

  test('of every catalogue meal open as calculated', () => {
    expect(CATALOGUE_MEALS.filter(meal => createMealFormValues(meal).typedMacros)).toEqual([]);
  });

  test('that differ from the calculation open as typed', () => {
    const ingredients = [{ name: 'Banana, peeled', grams: 100, aisle: 'Produce' }];
    expect(createMealFormValues(buildMeal({ ingredients })).typedMacros?.kcal).toBe('800');
  });
});

describe('rows', () => {
  const threeSteps = createMealFormValues(buildMeal({ steps: ['Chop.', 'Fry.', 'Serve.'] }));

  test.each([
    [2, ['Chop.', 'Serve.', 'Fry.']],
    [0, ['Chop.', 'Fry.', 'Serve.']],
  ])('moving step %i up gives %j', (key, expectedSteps) => {
    const { steps } = reduceMealForm(threeSteps, { type: 'stepMovedUp', key });
    expect(steps.map(step => step.text)).toEqual(expectedSteps);
  });

  test('a restored ingredient returns to its index with an unused key', () => {
    const row = { key: 0, name: 'Apple', grams: '90' };
    const { ingredients } = applyActions({ type: 'ingredientRestored', index: 0, row });
    expect(ingredients).toMatchObject([{ key: 1, name: 'Apple' }, { key: 0 }]);
  });

  test('a row added after a removal has an unused key', () => {
    const values = reduceMealForm(threeSteps, { type: 'stepRemoved', key: 0 });
    const { steps } = reduceMealForm(values, { type: 'stepAdded' });
    expect(steps.map(step => step.key)).toEqual([1, 2, 3]);
  });
});

describe('hasUnsavedChanges', () => {
  test('is true after typing', () => {
    expect(hasUnsavedChanges(applyActions(TYPE_KCAL), createMealFormValues())).toBe(true);
  });

  test('ignores blank rows', () => {
    const values = applyActions({ type: 'ingredientAdded' }, { type: 'stepAdded' });
    expect(hasUnsavedChanges(values, createMealFormValues())).toBe(false);
  });

  test('ignores text that was typed and deleted again', () => {
    const values = applyActions(TYPE_KCAL, { ...TYPE_KCAL, text: '' });
    expect(hasUnsavedChanges(values, createMealFormValues())).toBe(false);
  });
});
