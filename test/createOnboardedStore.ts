import type { LocalDate } from '../src/domain/common/dates';
import type { Profile } from '../src/domain/profile/types';
import { createAppStore } from '../src/store/createAppStore';
import { completeOnboarding } from '../src/store/route/thunks';
import { refreshDay } from '../src/store/today/refreshDay';
import { buildProfile } from './buildProfile';
import { createFakeServices } from './fakeServices';

/** Returns a store on fake services whose user finished onboarding on `date`. */
export function createOnboardedStore(
  date: LocalDate = '2027-01-11',
  profileOverrides: Partial<Profile> = {},
  weightKg = 65,
) {
  const services = createFakeServices(`${date}T09:00`);
  const store = createAppStore(services);
  store.dispatch(completeOnboarding(buildProfile(profileOverrides), weightKg));

  function advanceToDate(nextDate: LocalDate) {
    services.clock.setNow(`${nextDate}T09:00`);
    store.dispatch(refreshDay());
  }

  return { store, services, advanceToDate };
}
