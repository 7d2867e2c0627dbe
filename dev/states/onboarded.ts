import { createOnboardedStore } from '../../test/createOnboardedStore';
import type { SampleStates } from '../sampleStates';

export const sampleStates: SampleStates = {
  onboarded: today => createOnboardedStore(today).store.getState(),
};
