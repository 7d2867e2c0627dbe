import { useCallback, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Meal } from '../../domain/meals/types';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useScreenContentStyle } from '../Screen';
import { Column } from '../Stack';
import { MealCard } from './MealCard';
import { MealSearchControls } from './MealSearchControls';
import { NoMealResults } from './NoMealResults';
import { DEFAULT_BROWSER_FILTERS, useMealResults, type BrowserFilters } from './useMealResults';

const HALF_GAP = SPACING.betweenCards / 2;

interface MealBrowserProps {
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
  /** Shows each card as a checkbox and adds the “Picked” chip. */
  selectedIds?: readonly string[];
  filters: BrowserFilters;
  onFiltersChange: (filters: BrowserFilters) => void;
  onPressMeal: (meal: Meal) => void;
  ref?: Ref<FlatList<Meal>>;
}

/** The searchable meal grid. It fills its parent and scrolls by itself. */
export function MealBrowser(props: MealBrowserProps) {
  const { header, selectedIds, filters, onFiltersChange, onPressMeal, ref } = props;
  const meals = useMealResults(filters, selectedIds);
  const contentStyle = useScreenContentStyle();
  const hasColumns = !useIsTextLarge();

  // The cards get one handler for their lifetime, so a new `onPressMeal` re-renders none of them.
  const onPressMealRef = useRef(onPressMeal);
  useLayoutEffect(() => {
    onPressMealRef.current = onPressMeal;
  });
  const handlePress = useCallback((meal: Meal) => onPressMealRef.current(meal), []);

  const renderMeal = useCallback(
    ({ item: meal }: { item: Meal }) => (
      <View style={hasColumns && styles.cell}>
        <MealCard meal={meal} isSelected={selectedIds?.includes(meal.id)} onPress={handlePress} />
      </View>
    ),
    [hasColumns, selectedIds, handlePress],
  );

  return (
    <FlatList
      // `numColumns` cannot change on a mounted list.
      key={String(hasColumns)}
      ref={ref}
      numColumns={hasColumns ? 2 : 1}
      data={meals}
      renderItem={renderMeal}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      style={styles.list}
      contentContainerStyle={[contentStyle, styles.content]}
      columnWrapperStyle={hasColumns ? styles.row : undefined}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Column gap={SPACING.betweenCards} style={styles.header}>
          {header}
          <MealSearchControls
            filters={filters}
            resultCount={meals.length}
            hasPickedChip={selectedIds !== undefined}
            onChange={changes => onFiltersChange({ ...filters, ...changes })}
          />
        </Column>
      }
      ListEmptyComponent={
        <NoMealResults filters={filters} onClear={() => onFiltersChange(DEFAULT_BROWSER_FILTERS)} />
      }
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // A virtualized list measures its rows and separators, but not a gap between them.
  content: { gap: 0 },
  header: { paddingBottom: SPACING.betweenCards },
  row: { marginHorizontal: -HALF_GAP },
  cell: { width: '50%', paddingHorizontal: HALF_GAP },
  separator: { height: SPACING.betweenCards },
});
