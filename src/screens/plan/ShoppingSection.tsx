import { Fragment, useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { useShowToast } from '../../components/Toast';
import { NoticeCard } from '../../components/NoticeCard';
import { ProgressSummary } from '../../components/weekPlan/ProgressSummary';
import { toImageName } from '../../constants/images';
import { formatCount } from '../../domain/common/formatNumber';
import { formatMoney } from '../../domain/common/money';
import { getAisleArtwork } from '../../domain/meals/artwork';
import {
  calculateShoppingTotals,
  formatShoppingList,
  groupByAisle,
} from '../../domain/weekPlan/shoppingSummary';
import type { ShoppingItem, WeekPlan } from '../../domain/weekPlan/types';
import { useServices } from '../../hooks/useServices';
import { ShoppingItemSheet } from './ShoppingItemSheet';
import { ShoppingRow } from './ShoppingRow';

function ShoppingSummary({ plan: { shopping, currency, storeName } }: { plan: WeekPlan }) {
  const totals = calculateShoppingTotals(shopping, currency);
  const { checkedCount, unpricedCount } = totals;
  return (
    <ProgressSummary
      figure={formatMoney(totals.checkedPrice, currency)}
      suffix={`of ${formatMoney(totals.totalPrice, currency)}`}
      status={`${checkedCount} of ${shopping.length}`}
      progress={{ label: 'Shopping items', value: checkedCount, maximum: shopping.length }}
    >
      <AppText variant="caption" color="summarySecondaryText">
        Your assistant’s price estimates{storeName && ` for ${storeName}`}.
        {unpricedCount > 0 && `\n${formatCount(unpricedCount, 'item has', 'items have')} no price.`}
      </AppText>
    </ProgressSummary>
  );
}

function AisleHeader({ aisle }: { aisle: string }) {
  const imageName = useMemo(() => toImageName(getAisleArtwork(aisle)), [aisle]);
  return <SectionHeader title={aisle} leading={<Artwork name={imageName} size={26} />} />;
}

export function ShoppingSection({ plan }: { plan: WeekPlan }) {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const [editedItem, setEditedItem] = useState<ShoppingItem | 'new' | null>(null);

  async function copyList() {
    try {
      await clipboard.setString(formatShoppingList(plan));
      showToast({ message: 'Shopping list copied' });
    } catch {
      showToast({ message: 'Could not copy the list. Try again.' });
    }
  }

  const addButtonProps = {
    icon: 'add',
    label: 'Add item',
    onPress: () => setEditedItem('new'),
  } as const;

  return (
    <>
      {plan.shopping.length === 0 ? (
        <EmptyState
          images={['basket', 'broccoli', 'egg']}
          title="Nothing to buy"
          message="This week’s list is empty. Add whatever you need."
        >
          <Button {...addButtonProps} />
        </EmptyState>
      ) : (
        <>
          <ShoppingSummary plan={plan} />
          <Row wrap>
            <Button compact fill variant="secondary" {...addButtonProps} />
            <Button
              compact
              fill
              variant="secondary"
              icon="copy-outline"
              label="Copy list"
              onPress={copyList}
            />
          </Row>
          {groupByAisle(plan.shopping).map(({ aisle, items }) => (
            <Fragment key={aisle}>
              <AisleHeader aisle={aisle} />
              <ListCard>
                {items.map(item => (
                  <ShoppingRow
                    key={item.id}
                    weekPlanId={plan.id}
                    item={item}
                    currency={plan.currency}
                    onEdit={setEditedItem}
                  />
                ))}
              </ListCard>
            </Fragment>
          ))}
          {plan.shopping.every(item => item.checked) && (
            <NoticeCard
              image="shopping-bags"
              title="That’s everything"
              message="When you’re home, Prep takes you through the cooking."
            />
          )}
        </>
      )}
      {editedItem && (
        <ShoppingItemSheet
          plan={plan}
          item={editedItem === 'new' ? undefined : editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
