import { CATALOGUE_MEALS } from '../src/domain/meals/catalogue';
import { toPlannedRecipe } from '../src/domain/weekPlan/plannedMeals';
import { createAppStore } from '../src/store/createAppStore';
import type { RootState } from '../src/store/rootReducer';
import { editSet } from '../src/store/training/thunks';
import { addShoppingItem } from '../src/store/weekPlans/checklistThunks';
import { swapMeal } from '../src/store/weekPlans/mealThunks';
import { selectNextPlanDay } from '../src/store/weekPlans/selectors';
import {
  replyTextChanged,
  selectionChanged,
  weekStartChanged,
} from '../src/store/wizard/wizardSlice';
import { buildHistory } from './buildHistory';
import { createFakeServices } from './fakeServices';

/** Adds to `buildHistory` a swap, a manual item, a session in progress and a wizard draft. */
export function buildFullState(weekCount: number): RootState {
  const store = createAppStore(createFakeServices(), buildHistory(weekCount));
  const { plan, dayIndex } = selectNextPlanDay(store.getState())!;
  const slot = plan.meals.find(meal => meal.dayIndex === dayIndex)!;
  const portion = { recipe: toPlannedRecipe(CATALOGUE_MEALS[0]!), servings: 1.5 };
  store.dispatch(swapMeal({ weekPlanId: plan.id, plannedMealId: slot.id }, portion));
  const item = { name: 'Crème fraîche 🥛', qty: 1, unit: 'pot', aisle: '__proto__', price: 1.29 };
  store.dispatch(addShoppingItem(plan.id, item));
  store.dispatch(editSet({ exerciseIndex: 0, setIndex: 0, changes: { done: true } }));
  store.dispatch(weekStartChanged('2027-01-14'));
  store.dispatch(selectionChanged(['meal-1']));
  store.dispatch(replyTextChanged('Here’s your week:\r\n{"days": ['));
  return store.getState();
}
