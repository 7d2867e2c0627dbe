import {
  addIngredientsToShopping,
  addManualItem,
  editManualItem,
  removeSwapAmounts,
  restoreItem,
} from './shopping';

const OATS = { name: 'Rolled oats', qty: 100, unit: 'g', aisle: 'Pantry', price: null };
const OATS_INGREDIENT = { name: 'Rolled oats', grams: 80, aisle: 'Pantry' };
const [oatsItem] = addManualItem([], OATS);

describe('addIngredientsToShopping', () => {
  test('adds an unpriced manual item in grams', () => {
    expect(addIngredientsToShopping([], [OATS_INGREDIENT])).toEqual([
      { ...OATS, id: 'item-0', qty: 80, checked: false, manual: true },
    ]);
  });

  test('merges with a manual item, ignoring case and spaces', () => {
    const item = { ...oatsItem, name: ' ROLLEDOATS', unit: 'G' };
    expect(addIngredientsToShopping([item], [OATS_INGREDIENT])).toEqual([{ ...item, qty: 180 }]);
  });

  test.each([{ manual: false }, { checked: true }, { unit: 'pack' }])(
    'does not merge with an item that has %p',
    overrides => {
      const items = addIngredientsToShopping([{ ...oatsItem, ...overrides }], [OATS_INGREDIENT]);
      expect(items.map(item => item.qty)).toEqual([100, 80]);
    },
  );
});

describe('removeSwapAmounts', () => {
  const [mergedItem] = addIngredientsToShopping([oatsItem], [OATS_INGREDIENT], 'meal-0-0');

  test('leaves the amount that the user entered', () => {
    expect(removeSwapAmounts([mergedItem], 'meal-0-0')[0].qty).toBe(100);
  });

  test('leaves an item whose quantity the user has edited', () => {
    const editedItem = editManualItem(mergedItem, { ...OATS, qty: 1, unit: 'bag' });
    expect(removeSwapAmounts([editedItem], 'meal-0-0')).toEqual([editedItem]);
  });

  test('subtracts from an item that the user has only priced', () => {
    const pricedItem = editManualItem(mergedItem, { ...OATS, qty: 180, price: 2 });
    expect(removeSwapAmounts([pricedItem], 'meal-0-0')[0].qty).toBe(100);
  });
});

test('restoreItem keeps ids unique when the removed item’s id has been reused', () => {
  const items = restoreItem(addManualItem([], { ...OATS, name: 'Foil' }), oatsItem, 0);
  expect(items.map(item => [item.name, item.id])).toEqual([
    ['Rolled oats', 'item-1'],
    ['Foil', 'item-0'],
  ]);
});

test('water is not added to the shopping list', () => {
  expect(addIngredientsToShopping([], [{ name: 'Water', grams: 200, aisle: 'Pantry' }])).toEqual(
    [],
  );
});
