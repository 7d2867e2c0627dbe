import { useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButtons, DISCARD_QUESTION } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../components/Toast';
import {
  EMPTY_SHOPPING_FORM,
  parseShoppingForm,
  toShoppingForm,
} from '../../domain/weekPlan/shoppingForm';
import type { ShoppingItem } from '../../domain/weekPlan/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { RootState } from '../../store/rootReducer';
import {
  addShoppingItem,
  editShoppingItem,
  removeShoppingItem,
  restoreShoppingItem,
} from '../../store/weekPlans/checklistThunks';
import { selectWeekPlan } from '../../store/weekPlans/selectors';
import { ShoppingItemForm } from './ShoppingItemForm';

export interface ShoppingItemTarget {
  weekPlanId: string;
  /** The manual item to edit. The sheet adds one when absent. */
  item?: ShoppingItem;
}

interface ShoppingItemSheetProps extends ShoppingItemTarget {
  onClose: () => void;
}

export function ShoppingItemSheet({ weekPlanId, item, onClose }: ShoppingItemSheetProps) {
  const store = useStore<RootState>();
  // Read once, because the plan can leave `recent` while the sheet is open.
  const [plan] = useState(() => selectWeekPlan(store.getState(), weekPlanId)!);
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const initialForm = item ? toShoppingForm(item) : EMPTY_SHOPPING_FORM;
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const result = parseShoppingForm(form, plan.currency);

  function saveItem() {
    setIsSubmitted(true);
    if (!result.ok) {
      return;
    }
    const { fields } = result;
    if (item) {
      dispatch(editShoppingItem(plan.id, item.id, fields));
    } else {
      dispatch(addShoppingItem(plan.id, fields));
      showToast({ message: `Added ${fields.name} to ${fields.aisle}` });
    }
    onClose();
  }

  function removeItem(removedItem: ShoppingItem) {
    const index = plan.shopping.findIndex(({ id }) => id === removedItem.id);
    dispatch(removeShoppingItem(plan.id, removedItem.id));
    onClose();
    showToast({
      message: `Removed ${removedItem.name}`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(restoreShoppingItem(plan.id, removedItem, index)),
      },
    });
  }

  if (isConfirmingDiscard) {
    const { title, message, ...buttonProps } = DISCARD_QUESTION;
    const resumeEditing = () => setIsConfirmingDiscard(false);
    const footer = <ConfirmButtons {...buttonProps} onConfirm={onClose} onCancel={resumeEditing} />;
    return (
      <Sheet title={title} footer={footer} onClose={resumeEditing}>
        <AppText color="secondaryText">{message}</AppText>
      </Sheet>
    );
  }

  const footer = (
    <>
      {item && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove"
          onPress={() => removeItem(item)}
        />
      )}
      <Button fill label={item ? 'Save' : 'Add to list'} onPress={saveItem} />
    </>
  );
  return (
    <Sheet
      title={item ? 'Edit item' : 'Add item'}
      footer={footer}
      onClose={shallowEqual(form, initialForm) ? onClose : () => setIsConfirmingDiscard(true)}
    >
      <ShoppingItemForm
        plan={plan}
        form={form}
        errors={isSubmitted && !result.ok ? result.errors : {}}
        onChange={setForm}
        onSubmit={saveItem}
      />
    </Sheet>
  );
}
