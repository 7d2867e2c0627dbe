import type { WeekPlan } from '../src/domain/weekPlan/types';
import { createAppStore } from '../src/store/createAppStore';
import { completeOnboarding } from '../src/store/route/thunks';
import { saveWeekPlan } from '../src/store/weekPlans/thunks';
import { buildProfile } from './buildProfile';
import { createFakeServices } from './fakeServices';

/** Returns the store of an onboarded lifter who has saved `plans` in order. */
export function createWeekPlanStore(plans: WeekPlan[], localDateTime?: string) {
  const store = createAppStore(createFakeServices(localDateTime));
  store.dispatch(completeOnboarding(buildProfile(), 65));
  plans.forEach(plan => store.dispatch(saveWeekPlan(plan)));
  return store;
}
