import { EMPTY_SHOPPING_FORM, parseShoppingForm, toShoppingForm } from './shoppingForm';

function parseForm(overrides, currency = 'USD') {
  return parseShoppingForm({ ...EMPTY_SHOPPING_FORM, name: 'Foil', ...overrides }, currency);
}

test('a name alone gives one unpriced item in the default aisle', () => {
  expect(parseForm({}).fields).toEqual({
    name: 'Foil',
    qty: 1,
    unit: '',
    aisle: 'Other',
    price: null,
  });
});

test.each([
  [{ price: '2,49' }, 'USD', { price: 2.49 }],
  [{ price: '1,050' }, 'JPY', { price: 1050 }],
  [{ qty: '1,050', unit: 'G' }, 'USD', { qty: 1050 }],
])('%p in %s gives %p', (overrides, currency, expected) => {
  expect(parseForm(overrides, currency).fields).toMatchObject(expected);
});

test.each([
  [{ name: '  ' }, 'name', 'Enter a name'],
  [{ qty: '6,5,5' }, 'qty', 'one decimal point or comma'],
  [{ qty: '1,050', unit: 'kg' }, 'qty', 'thousands or decimals'],
  [{ price: '501' }, 'price', '0 to 500'],
  [{ price: '0.005' }, 'price', '2 decimals at most'],
])('%p gives an error for %s', (overrides, field, expectedMessage) => {
  expect(parseForm(overrides).errors[field]).toContain(expectedMessage);
});

test('an unedited form reproduces the item’s fields', () => {
  const fields = { name: 'Oats', qty: 1112.25, unit: 'g', aisle: 'Pantry', price: 1.5 };
  expect(parseShoppingForm(toShoppingForm(fields), 'USD').fields).toEqual(fields);
});
