import type { LocalDate } from '../src/domain/common/dates';
import type { WeekPlan } from '../src/domain/weekPlan/types';
import { saveWeekPlan } from '../src/store/weekPlans/thunks';
import { createOnboardedStore } from './createOnboardedStore';

/** Returns the store of an onboarded lifter who has saved `plans` in order. */
export function createWeekPlanStore(plans: WeekPlan[], today?: LocalDate) {
  const { store } = createOnboardedStore(today);
  plans.forEach(plan => store.dispatch(saveWeekPlan(plan)));
  return store;
}
