import { memo, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCardRow } from '../../components/ListCardRow';
import { NoticeCard } from '../../components/NoticeCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { toImageName } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import { getAisleArtwork } from '../../domain/meals/artwork';
import { formatShoppingList, groupByAisle } from '../../domain/weekPlan/shoppingSummary';
import type { ShoppingItem, WeekPlan } from '../../domain/weekPlan/types';
import { useCopyText } from '../../hooks/useCopyText';
import { ShoppingItemSheet } from './ShoppingItemSheet';
import { ShoppingRow } from './ShoppingRow';
import { ShoppingSummary } from './ShoppingSummary';
import { useChecklistProps } from './useChecklistProps';

const AisleHeader = memo(function AisleHeaderView({ aisle }: { aisle: string }) {
  const imageName = toImageName(getAisleArtwork(aisle));
  return <SectionHeader title={aisle} leading={<Artwork name={imageName} size={26} />} />;
});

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
}

export function ShoppingSection({ plan, header }: ShoppingSectionProps) {
  const checklistProps = useChecklistProps();
  const [editedItem, setEditedItem] = useState<ShoppingItem | 'new' | null>(null);
  const addItem = () => setEditedItem('new');
  const isEmpty = plan.shopping.length === 0;
  const isFinished = !isEmpty && plan.shopping.every(item => item.checked);
  const sections = groupByAisle(plan.shopping).map(({ aisle, items }) => ({
    key: aisle,
    data: items,
  }));

  return (
    <>
      <SectionList
        {...checklistProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => <AisleHeader aisle={section.key} />}
        renderItem={({ item, index, section }) => (
          <ListCardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ShoppingRow
              weekPlanId={plan.id}
              item={item}
              currency={plan.currency}
              onEdit={setEditedItem}
            />
          </ListCardRow>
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
      {editedItem && (
        <ShoppingItemSheet
          initialPlan={plan}
          item={editedItem === 'new' ? undefined : editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: SPACING.betweenCards },
});
