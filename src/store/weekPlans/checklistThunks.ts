import { updateById } from '../../domain/weekPlan/plannedMeals';
import {
  addManualItem,
  editManualItem,
  restoreItem,
  type ShoppingItemFields,
} from '../../domain/weekPlan/shopping';
import type { ShoppingItem, WeekPlan } from '../../domain/weekPlan/types';
import type { AppThunk } from '../createAppStore';
import { selectWeekPlan } from './selectors';
import { weekPlanUpdated } from './weekPlansSlice';

/** Does nothing if the plan has left `recent` since the screen rendered. */
function updateChecklist<Field extends 'shopping' | 'prep'>(
  weekPlanId: string,
  field: Field,
  update: (entries: WeekPlan[Field]) => WeekPlan[Field],
): AppThunk {
  return (dispatch, getState) => {
    const plan = selectWeekPlan(getState(), weekPlanId);
    if (plan) {
      dispatch(weekPlanUpdated({ ...plan, [field]: update(plan[field]) }));
    }
  };
}

export function togglePrepStep(weekPlanId: string, stepId: string): AppThunk {
  return updateChecklist(weekPlanId, 'prep', steps =>
    updateById(steps, stepId, step => ({ ...step, done: !step.done })),
  );
}

export function toggleShoppingItem(weekPlanId: string, itemId: string): AppThunk {
  return updateChecklist(weekPlanId, 'shopping', items =>
    updateById(items, itemId, item => ({ ...item, checked: !item.checked })),
  );
}

export function addShoppingItem(weekPlanId: string, fields: ShoppingItemFields): AppThunk {
  return updateChecklist(weekPlanId, 'shopping', items => addManualItem(items, fields));
}

export function editShoppingItem(
  weekPlanId: string,
  itemId: string,
  fields: ShoppingItemFields,
): AppThunk {
  return updateChecklist(weekPlanId, 'shopping', items =>
    updateById(items, itemId, item => editManualItem(item, fields)),
  );
}

export function removeShoppingItem(weekPlanId: string, itemId: string): AppThunk {
  return updateChecklist(weekPlanId, 'shopping', items => items.filter(item => item.id !== itemId));
}

export function restoreShoppingItem(
  weekPlanId: string,
  item: ShoppingItem,
  index: number,
): AppThunk {
  return updateChecklist(weekPlanId, 'shopping', items => restoreItem(items, item, index));
}
