import fc from 'fast-check';
import { buildMeal } from '../../../test/buildMeal';
import { CATALOGUE_MEALS } from './catalogue';
import { createMealFormValues } from './mealFormState';
import type { MealFormValues } from './mealFormValues';
import { parseMealForm } from './parseMealForm';

const MEAL = buildMeal({ artwork: ['pot-of-food', 'potato', 'carrot'] });
const MACRO_INPUTS = { kcal: '800', proteinG: '42', carbsG: '86', fatG: '32' };

const parseFormWith = (changes: Partial<MealFormValues>) =>
  parseMealForm({ ...createMealFormValues(MEAL), ...changes }, MEAL);
const buildRows = (name: string, grams: string) => ({ ingredients: [{ key: 7, name, grams }] });

test('an unchanged form reproduces every catalogue meal', () => {
  for (const meal of CATALOGUE_MEALS) {
    const { id, source } = meal;
    const result = parseMealForm(createMealFormValues(meal), meal);
    expect(result.ok && { ...result.content, id, source }).toEqual(meal);
  }
});

test('an unchanged form keeps any grams to two decimals', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 5000, noNaN: true }), grams => {
      const meal = buildMeal({ ingredients: [{ name: 'Stock', grams, aisle: 'Tins' }] });
      const result = parseMealForm(createMealFormValues(meal), meal);
      const parsedGrams = result.ok ? result.content.ingredients[0]!.grams : NaN;
      expect(Math.abs(parsedGrams - grams)).toBeLessThan(0.0051);
    }),
  );
});

test('an empty form reports the name and the macros in screen order', () => {
  const result = parseMealForm(createMealFormValues());
  expect(!result.ok && Object.keys(result.errors)).toEqual([
    'name',
    'kcal',
    'proteinG',
    'carbsG',
    'fatG',
  ]);
});

test.each<[string, Partial<MealFormValues>, object]>([
  ['a decimal comma', buildRows('Stock', '12,5'), { ingredients: [{ grams: 12.5 }] }],
  ['grouped kcal', { typedMacros: { ...MACRO_INPUTS, kcal: '1,050' } }, { kcal: 1050 }],
  ['a padded name', { name: '  __proto__ ' }, { name: '__proto__' }],
  ['no cooking time', { cookTimeMinutes: ' ' }, { cookTimeMinutes: undefined }],
  ['a blank ingredient row', buildRows(' ', ''), { ingredients: [] }],
  ['a blank step', { steps: [{ key: 0, text: '\n' }] }, { steps: [] }],
])('accepts %s', (_, changes, expectedContent) => {
  expect(parseFormWith(changes)).toMatchObject({ ok: true, content: expectedContent });
});

test.each<[string, Partial<MealFormValues>, object]>([
  ['grams without a name', buildRows('', '50'), { 'ingredientName.7': 'Name this ingredient.' }],
  ['a name without grams', buildRows('Stock', ''), { 'ingredientGrams.7': 'Enter a number.' }],
  [
    'two separators',
    buildRows('Stock', '6,5,5'),
    { 'ingredientGrams.7': 'Use digits and at most one decimal point or comma.' },
  ],
  ['no servings', { servings: '0' }, { servings: 'Enter 1 to 50.' }],
  ['part of a minute', { cookTimeMinutes: '2.5' }, { cookTimeMinutes: 'Enter a whole number.' }],
  [
    'more kcal than a reply may hold',
    { typedMacros: { ...MACRO_INPUTS, kcal: '3001' } },
    { kcal: 'Enter 1 to 3,000 kcal.' },
  ],
])('refuses %s', (_, changes, expectedErrors) => {
  expect(parseFormWith(changes)).toEqual({ ok: false, errors: expectedErrors });
});

test.each([
  ['Lamb neck', 'Meat and fish'],
  ['apple', 'Produce'],
  ['Gran’s chutney', 'Other'],
])('%s is in the aisle %s', (name, aisle) => {
  expect(parseFormWith(buildRows(name, '50'))).toMatchObject({
    content: { ingredients: [{ aisle }] },
  });
});

test('a renamed meal loses its artwork', () => {
  expect(parseFormWith({ name: 'Fish pie' })).toMatchObject({ content: { artwork: undefined } });
});
