import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { LocalDate } from '../domain/common/dates';
import { formatDate } from '../domain/common/formatDate';
import { ListCardRow } from './ListCardRow';
import { useScreenContentStyle } from './Screen';
import { SectionHeader } from './SectionHeader';

interface MonthlyListProps<Item> {
  /** Newest first. */
  items: readonly Item[];
  getDate: (item: Item) => LocalDate;
  renderRow: (item: Item, olderItem: Item | undefined) => ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list that draws each month's rows as one card under the month's name. */
export function MonthlyList<Item extends { id: string }>(props: MonthlyListProps<Item>) {
  const { items, getDate, renderRow, emptyState } = props;
  const contentStyle = useScreenContentStyle();
  const getMonth = (item: Item | undefined) => item && getDate(item).slice(0, 'YYYY-MM'.length);

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    const isFirstOfMonth = getMonth(item) !== getMonth(items[index - 1]);
    const isLastOfMonth = getMonth(item) !== getMonth(items[index + 1]);
    return (
      <>
        {isFirstOfMonth && <SectionHeader title={formatDate(getDate(item), 'monthYear')} />}
        <ListCardRow isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          {renderRow(item, items[index + 1])}
        </ListCardRow>
      </>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      initialNumToRender={14}
      windowSize={7}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
