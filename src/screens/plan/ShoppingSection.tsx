import { useCallback, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoticeCard } from '../../components/NoticeCard';
import { Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { formatShoppingList, groupByAisle } from '../../domain/weekPlan/shoppingSummary';
import type { ShoppingItem, WeekPlan } from '../../domain/weekPlan/types';
import { useCopyText } from '../../hooks/useCopyText';
import type { ShoppingItemTarget } from './ShoppingItemSheet';
import { ShoppingRow } from './ShoppingRow';
import { ShoppingSummary } from './ShoppingSummary';
import { useChecklistProps } from './useChecklistProps';

/** Returns the items in aisle order, each with its position in its aisle's card. */
function listRows(items: readonly ShoppingItem[]) {
  return groupByAisle(items).flatMap(group =>
    group.items.map((item, index) => ({
      item,
      aisle: group.aisle,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    })),
  );
}

function ShoppingActions({ plan, onAdd }: { plan: WeekPlan; onAdd: () => void }) {
  const copyText = useCopyText();
  const copyList = () => copyText(formatShoppingList(plan), 'Shopping list copied');
  return (
    <Row wrap style={styles.actions}>
      <Button compact fill variant="secondary" icon="add" label="Add item" onPress={onAdd} />
      <Button
        compact
        fill
        variant="secondary"
        icon="copy-outline"
        label="Copy list"
        onPress={copyList}
      />
    </Row>
  );
}

interface ShoppingSectionProps {
  plan: WeekPlan;
  /** Scrolls with the list, above the summary. */
  header: ReactNode;
  onOpenItemSheet: (target: ShoppingItemTarget) => void;
}

export function ShoppingSection({ plan, header, onOpenItemSheet }: ShoppingSectionProps) {
  const checklistProps = useChecklistProps();
  const weekPlanId = plan.id;
  const addItem = () => onOpenItemSheet({ weekPlanId });
  const editItem = useCallback(
    (item: ShoppingItem) => onOpenItemSheet({ weekPlanId, item }),
    [onOpenItemSheet, weekPlanId],
  );
  const isEmpty = plan.shopping.length === 0;
  const isFinished = !isEmpty && plan.shopping.every(item => item.checked);

  return (
    <FlatList
      {...checklistProps}
      data={listRows(plan.shopping)}
      keyExtractor={row => row.item.id}
      renderItem={({ item: row }) => (
        <ShoppingRow {...row} weekPlanId={weekPlanId} currency={plan.currency} onEdit={editItem} />
      )}
      ListHeaderComponent={
        <>
          {header}
          {isEmpty ? (
            <EmptyState
              images={['basket', 'broccoli', 'egg']}
              title="Nothing to buy"
              message="This week’s list is empty. Add whatever you need."
            >
              <Button icon="add" label="Add item" onPress={addItem} />
            </EmptyState>
          ) : (
            <>
              <ShoppingSummary plan={plan} />
              <ShoppingActions plan={plan} onAdd={addItem} />
            </>
          )}
        </>
      }
      ListFooterComponent={
        isFinished ? (
          <NoticeCard
            image="shopping-bags"
            title="That’s everything"
            message="When you’re home, Prep takes you through the cooking."
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: SPACING.betweenCards },
});
