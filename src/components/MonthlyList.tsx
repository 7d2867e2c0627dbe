import type { ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import type { LocalDate } from '../domain/common/dates';
import { formatDate } from '../domain/common/formatDate';
import { createThemedStyles } from '../hooks/useTheme';
import { Divider } from './Card';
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
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const getMonth = (item: Item | undefined) => item && getDate(item).slice(0, 'YYYY-MM'.length);

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    const isFirstOfMonth = getMonth(item) !== getMonth(items[index - 1]);
    const isLastOfMonth = getMonth(item) !== getMonth(items[index + 1]);
    return (
      <>
        {isFirstOfMonth && <SectionHeader title={formatDate(getDate(item), 'monthYear')} />}
        <View
          style={[styles.row, isFirstOfMonth && styles.firstRow, isLastOfMonth && styles.lastRow]}
        >
          {!isFirstOfMonth && <Divider />}
          {renderRow(item, items[index + 1])}
        </View>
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

const useStyles = createThemedStyles(colors => ({
  content: { gap: 0 },
  row: {
    paddingHorizontal: SPACING.insideCard,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  firstRow: {
    marginTop: SPACING.small,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.screenMargin,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
