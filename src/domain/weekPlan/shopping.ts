import { roundToDecimals } from '../common/numbers';
import { normalizeText } from '../common/text';
import { isStaple } from '../meals/productWords';
import type { Ingredient } from '../meals/types';
import { createUnusedId } from './ids';
import type { ShoppingItem } from './types';

/** The fields that the user or the reply supplies. */
export type ShoppingItemFields = Pick<ShoppingItem, 'name' | 'qty' | 'unit' | 'aisle' | 'price'>;

export const GRAM_UNIT = 'g';
const GRAM_DECIMAL_COUNT = 2;

function toMergeKey(text: string): string {
  return normalizeText(text).replace(/ /g, '');
}

function createItemId(items: readonly ShoppingItem[]): string {
  const usedIds = items.map(item => item.id);
  return createUnusedId('item', usedIds);
}

export function addManualItem(
  items: readonly ShoppingItem[],
  { name, qty, unit, aisle, price }: ShoppingItemFields,
): ShoppingItem[] {
  const id = createItemId(items);
  return [...items, { id, name, qty, unit, aisle, price, checked: false, manual: true }];
}

/** Puts a removed `item` back at `index`, under a new id in case its own has been reused. */
export function restoreItem(
  items: readonly ShoppingItem[],
  item: ShoppingItem,
  index: number,
): ShoppingItem[] {
  return [...items.slice(0, index), { ...item, id: createItemId(items) }, ...items.slice(index)];
}

/** A change of name, quantity or unit detaches the item from the swaps that added to it. */
export function editManualItem(item: ShoppingItem, fields: ShoppingItemFields): ShoppingItem {
  const isSameAmount =
    item.name === fields.name && item.qty === fields.qty && item.unit === fields.unit;
  return { ...item, ...fields, swapGrams: isSameAmount ? item.swapGrams : undefined };
}

function addGrams(item: ShoppingItem, grams: number, plannedMealId?: string): ShoppingItem {
  const qty = roundToDecimals(item.qty + grams, GRAM_DECIMAL_COUNT);
  if (plannedMealId === undefined) {
    return { ...item, qty };
  }
  const mealGrams = (item.swapGrams?.[plannedMealId] ?? 0) + qty - item.qty;
  const swapGrams = {
    ...item.swapGrams,
    [plannedMealId]: roundToDecimals(mealGrams, GRAM_DECIMAL_COUNT),
  };
  return { ...item, qty, swapGrams };
}

/**
 * Adds `ingredients` other than staples as unpriced manual items, merged with unchecked manual items
 * of the same name and unit. With `plannedMealId`, records the amounts for `scaleSwapAmounts`.
 */
export function addIngredientsToShopping(
  items: readonly ShoppingItem[],
  ingredients: readonly Ingredient[],
  plannedMealId?: string,
): ShoppingItem[] {
  let result = [...items];
  for (const { name, grams, aisle } of ingredients.filter(item => !isStaple(item.name))) {
    const mergeKey = toMergeKey(name);
    let index = result.findIndex(
      item =>
        item.manual &&
        !item.checked &&
        toMergeKey(item.unit) === GRAM_UNIT &&
        toMergeKey(item.name) === mergeKey,
    );
    if (index === -1) {
      index = result.length;
      result = addManualItem(result, { name, qty: 0, unit: GRAM_UNIT, aisle, price: null });
    }
    result[index] = addGrams(result[index]!, grams, plannedMealId);
  }
  return result;
}

function getUncheckedSwapGrams(item: ShoppingItem, plannedMealId: string): number | undefined {
  return item.checked ? undefined : item.swapGrams?.[plannedMealId];
}

/** Returns the unchecked amounts that a swap of `plannedMealId` added. */
export function listSwapAmounts(
  items: readonly ShoppingItem[],
  plannedMealId: string,
): Ingredient[] {
  return items.flatMap(item => {
    const grams = getUncheckedSwapGrams(item, plannedMealId);
    return grams === undefined ? [] : [{ name: item.name, grams, aisle: item.aisle }];
  });
}

/** Multiplies the unchecked amounts that a swap of `plannedMealId` added by `factor`. */
export function scaleSwapAmounts(
  items: readonly ShoppingItem[],
  plannedMealId: string,
  factor: number,
): ShoppingItem[] {
  return items.map(item => {
    const grams = getUncheckedSwapGrams(item, plannedMealId);
    return grams === undefined ? item : addGrams(item, grams * (factor - 1), plannedMealId);
  });
}

/** Subtracts the unchecked amounts that a swap of `plannedMealId` added, and drops emptied items. */
export function removeSwapAmounts(
  items: readonly ShoppingItem[],
  plannedMealId: string,
): ShoppingItem[] {
  return items.flatMap(item => {
    const { [plannedMealId]: grams, ...swapGrams } = item.swapGrams ?? {};
    if (grams === undefined) {
      return [item];
    }
    if (item.checked) {
      return [{ ...item, swapGrams }];
    }
    const { qty } = addGrams(item, -grams);
    return qty > 0 || Object.keys(swapGrams).length > 0 ? [{ ...item, qty, swapGrams }] : [];
  });
}
