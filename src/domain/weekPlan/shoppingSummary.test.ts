import fc from 'fast-check';
import { buildWeekPlan } from '../../../test/buildWeekPlan';
import { sumBy } from '../common/numbers';
import { addManualItem } from './shopping';
import {
  calculateShoppingTotals,
  formatQuantity,
  formatShoppingList,
  groupByAisle,
} from './shoppingSummary';

test('groupByAisle keeps the order of first appearance and ignores case', () => {
  const items = ['produce', 'Dairy', 'PRODUCE ', '', 'constructor'].map(aisle => ({ aisle }));
  expect(groupByAisle(items).map(group => [group.aisle, group.items.length])).toEqual([
    ['Produce', 2],
    ['Dairy', 1],
    ['Other', 1],
    ['Constructor', 1],
  ]);
});

test('groupByAisle puts the catalogue’s "Meat and fish" under a reply’s "Meat & fish"', () => {
  const items = [{ aisle: 'Meat & fish' }, { aisle: 'Meat and fish' }];
  expect(groupByAisle(items)).toEqual([{ aisle: 'Meat & fish', items }]);
});

describe('calculateShoppingTotals', () => {
  test('separates checked and unpriced items', () => {
    const items = [
      { price: 0.1, checked: true },
      { price: 0.2, checked: false },
      { price: null, checked: true },
    ];
    expect(calculateShoppingTotals(items, 'USD')).toEqual({
      totalPrice: 0.3,
      checkedPrice: 0.1,
      checkedCount: 2,
      unpricedCount: 1,
    });
  });

  test('is exact to the cent for any prices', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(50_000), { maxLength: 80 }), centAmounts => {
        const items = centAmounts.map(cents => ({ price: cents / 100, checked: false }));
        const expectedTotal = sumBy(centAmounts, cents => cents) / 100;
        expect(calculateShoppingTotals(items, 'USD').totalPrice).toBe(expectedTotal);
      }),
    );
  });
});

test.each([
  [4.5, 'lb', '4.5 lb'],
  [2, '500 g pack', '2 × 500 g pack'],
  [3, '', '3'],
  [0, 'g', ''],
])('formatQuantity formats %d and %p as %p', (qty, unit, expected) => {
  expect(formatQuantity({ qty, unit })).toBe(expected);
});

test('formatShoppingList lists each aisle in the plan’s currency', () => {
  const bananas = { ...buildWeekPlan().shopping[0], checked: true };
  const foil = { name: 'Foil', qty: 1, unit: 'roll', aisle: 'Other', price: null };
  const plan = buildWeekPlan({ currency: 'EUR', shopping: addManualItem([bananas], foil) });
  expect(formatShoppingList(plan).split('\n')).toEqual([
    'Shopping list · Aldi · 11 – 17 January',
    '',
    'Produce',
    '[x] Bananas · 7 each · €2.39',
    '',
    'Other',
    '[ ] Foil · 1 roll',
    '',
    'Estimated total: €2.39, plus 1 unpriced item',
  ]);
});
