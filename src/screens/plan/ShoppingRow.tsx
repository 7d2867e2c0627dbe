import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { CheckCircle } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { ListCardRow } from '../../components/ListCardRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { toImageName } from '../../constants/images';
import { BUTTON_HEIGHT, SPACING } from '../../constants/layout';
import { formatMoney } from '../../domain/common/money';
import { getAisleArtwork } from '../../domain/meals/artwork';
import { formatQuantity } from '../../domain/weekPlan/shoppingSummary';
import type { ShoppingItem } from '../../domain/weekPlan/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { toggleShoppingItem } from '../../store/weekPlans/checklistThunks';

interface ItemControlsProps {
  weekPlanId: string;
  item: ShoppingItem;
  currency: string;
  onEdit: (item: ShoppingItem) => void;
}

function ItemControls({ weekPlanId, item, currency, onEdit }: ItemControlsProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const color = item.checked ? 'secondaryText' : 'primaryText';
  const details = [formatQuantity(item), item.manual && 'Manual'].filter(Boolean).join(' · ');

  function toggleItem() {
    haptics.play('selection');
    dispatch(toggleShoppingItem(weekPlanId, item.id));
  }

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked={item.checked}
        onPress={toggleItem}
        style={styles.row}
      >
        <CheckCircle isChecked={item.checked} />
        <Row fill wrap gap={0}>
          <Column style={styles.name}>
            <AppText variant="label" color={color} style={item.checked && styles.checkedName}>
              {item.name}
            </AppText>
            {details !== '' && (
              <AppText variant="small" color="secondaryText">
                {details}
              </AppText>
            )}
          </Column>
          {item.price === null ? (
            <AppText variant="small" color="secondaryText">
              No price
            </AppText>
          ) : (
            <AppText variant="label" color={color}>
              {formatMoney(item.price, currency)}
            </AppText>
          )}
        </Row>
      </Touchable>
      {item.manual && (
        <IconButton
          plain
          icon="create-outline"
          color="brand"
          label={`Edit ${item.name}`}
          onPress={() => onEdit(item)}
          style={styles.editButton}
        />
      )}
    </Row>
  );
}

interface ShoppingRowProps extends ItemControlsProps {
  aisle: string;
  /** The first row of an aisle also shows the aisle's heading. */
  isFirst: boolean;
  isLast: boolean;
}

export const ShoppingRow = memo(function ShoppingRowView(props: ShoppingRowProps) {
  const { aisle, isFirst, isLast, ...controlProps } = props;
  return (
    <>
      {isFirst && (
        <SectionHeader
          title={aisle}
          leading={<Artwork name={toImageName(getAisleArtwork(aisle))} size={26} />}
        />
      )}
      <ListCardRow isFirst={isFirst} isLast={isLast}>
        <ItemControls {...controlProps} />
      </ListCardRow>
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.betweenCards,
    paddingVertical: SPACING.small,
  },
  // A price that needs more than the remaining width moves below the name.
  name: { flexGrow: 1, flexBasis: '55%', marginRight: SPACING.betweenCards },
  checkedName: { textDecorationLine: 'line-through' },
  editButton: { marginRight: -SPACING.betweenCards },
});
