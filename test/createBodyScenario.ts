import { addDays, type LocalDate } from '../src/domain/common/dates';
import type { Profile } from '../src/domain/profile/types';
import { createAppStore } from '../src/store/createAppStore';
import { selectActivePhase, selectCurrentTargets } from '../src/store/route/selectors';
import { completeOnboarding } from '../src/store/route/thunks';
import { refreshDay } from '../src/store/today/refreshDay';
import { saveWeighIn } from '../src/store/weighIns/thunks';
import { buildProfile } from './buildProfile';
import { createFakeServices } from './fakeServices';

interface BodyScenarioOptions extends Partial<Profile> {
  startDate?: LocalDate;
  weightKg?: number;
}

/** Onboards a user in a real store. A `dayIndex` counts days from `startDate`, a Monday by default. */
export function createBodyScenario(options: BodyScenarioOptions = {}) {
  const { startDate = '2027-01-11', weightKg = 65, ...profileOverrides } = options;
  const services = createFakeServices(`${startDate}T09:00`);
  const store = createAppStore(services);
  const profile = buildProfile(profileOverrides);
  store.dispatch(completeOnboarding(profile, weightKg));

  const getDate = (dayIndex: number) => addDays(startDate, dayIndex);

  function openApp(dayIndex: number) {
    services.clock.setNow(`${getDate(dayIndex)}T09:00`);
    store.dispatch(refreshDay());
  }

  /** Saves a weigh-in for `dayIndex` without moving the clock. */
  function saveWeight(dayIndex: number, savedWeightKg: number) {
    store.dispatch(saveWeighIn({ date: getDate(dayIndex), weightKg: savedWeightKg }));
  }

  /** Opens the app and weighs in on each of `dayIndexes`. */
  function logWeights(dayIndexes: number[], weight: number | ((dayIndex: number) => number)) {
    for (const dayIndex of dayIndexes) {
      openApp(dayIndex);
      saveWeight(dayIndex, typeof weight === 'number' ? weight : weight(dayIndex));
    }
  }

  return {
    ...store,
    profile,
    getDate,
    openApp,
    saveWeight,
    logWeights,
    getRoute: () => store.getState().route,
    getPhase: () => selectActivePhase(store.getState()),
    getTargets: () => selectCurrentTargets(store.getState()),
  };
}
export type BodyScenario = ReturnType<typeof createBodyScenario>;

/** Returns the integers from `first` to `last`, both inclusive. */
export function listDays(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
