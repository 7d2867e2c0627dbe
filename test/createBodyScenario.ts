import { addDays, type LocalDate } from '../src/domain/common/dates';
import type { Profile } from '../src/domain/profile/types';
import { selectProfile } from '../src/store/profile/profileSlice';
import { selectCurrentPhase, selectCurrentTargets } from '../src/store/route/selectors';
import { saveWeighIn } from '../src/store/weighIns/thunks';
import { createOnboardedStore } from './createOnboardedStore';

export interface BodyScenarioOptions extends Partial<Profile> {
  startDate?: LocalDate;
  weightKg?: number;
}

/** Onboards a user in a real store. A `dayIndex` counts days from `startDate`, a Monday by default. */
export function createBodyScenario(options: BodyScenarioOptions = {}) {
  const { startDate = '2027-01-11', weightKg = 65, ...profileOverrides } = options;
  const { store, advanceToDate } = createOnboardedStore(startDate, profileOverrides, weightKg);
  const getDate = (dayIndex: number) => addDays(startDate, dayIndex);
  const openApp = (dayIndex: number) => advanceToDate(getDate(dayIndex));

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
    profile: selectProfile(store.getState()),
    getDate,
    openApp,
    saveWeight,
    logWeights,
    getRoute: () => store.getState().route,
    getPhase: () => selectCurrentPhase(store.getState()),
    getTargets: () => selectCurrentTargets(store.getState()),
  };
}

/** Returns the integers from `first` to `last`, both inclusive. */
export function listIntegers(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
