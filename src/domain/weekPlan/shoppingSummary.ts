import { formatWeekRange } from '../common/formatDate';
import { formatCount, formatNumber } from '../common/formatNumber';
import { formatMoney, sumPrices } from '../common/money';
import { capitalizeText, normalizeText } from '../common/text';
import { DEFAULT_AISLE } from '../meals/types';
import type { ShoppingItem, WeekPlan } from './types';

interface AisleGroup {
  aisle: string;
  items: ShoppingItem[];
}

interface ShoppingTotals {
  totalPrice: number;
  checkedPrice: number;
  checkedCount: number;
  unpricedCount: number;
}

/** Groups ignore case, read `&` as `and`, and keep the order and spelling of each aisle's first item. */
export function groupByAisle(items: readonly ShoppingItem[]): AisleGroup[] {
  const groups = new Map<string, AisleGroup>();
  for (const item of items) {
    const aisle = capitalizeText(item.aisle.trim()) || DEFAULT_AISLE;
    const key = normalizeText(aisle.replaceAll('&', ' and '));
    const group = groups.get(key) ?? { aisle, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function calculateShoppingTotals(
  items: readonly ShoppingItem[],
  currency: string,
): ShoppingTotals {
  const checkedItems = items.filter(item => item.checked);
  const getPrice = (item: ShoppingItem) => item.price ?? 0;
  return {
    totalPrice: sumPrices(items.map(getPrice), currency),
    checkedPrice: sumPrices(checkedItems.map(getPrice), currency),
    checkedCount: checkedItems.length,
    unpricedCount: items.filter(item => item.price === null).length,
  };
}

/** Returns `4.5 lb`, `2 × 500 g pack` for a unit that starts with a digit, or '' for no quantity. */
export function formatQuantity({ qty, unit }: Pick<ShoppingItem, 'qty' | 'unit'>): string {
  if (qty === 0) {
    return '';
  }
  const separator = /^\d/.test(unit) ? ' × ' : ' ';
  return `${formatNumber(qty, 2)}${separator}${unit}`.trim();
}

function formatItemLine(item: ShoppingItem, currency: string): string {
  const price = item.price === null ? '' : formatMoney(item.price, currency);
  const details = [item.name, formatQuantity(item), price].filter(Boolean).join(' · ');
  return `[${item.checked ? 'x' : ' '}] ${details}`;
}

/** Returns the list as plain text, for a message or a notes app. */
export function formatShoppingList({ shopping, currency, storeName, weekStart }: WeekPlan): string {
  const { totalPrice, unpricedCount } = calculateShoppingTotals(shopping, currency);
  const title = ['Shopping list', storeName, formatWeekRange(weekStart)].filter(Boolean);
  const sections = groupByAisle(shopping).map(({ aisle, items }) =>
    [aisle, ...items.map(item => formatItemLine(item, currency))].join('\n'),
  );
  const unpricedNote =
    unpricedCount > 0 ? `, plus ${formatCount(unpricedCount, 'unpriced item')}` : '';
  const total = `Estimated total: ${formatMoney(totalPrice, currency)}${unpricedNote}`;
  return [title.join(' · '), ...sections, total].join('\n\n');
}
