import { reminderChanged } from '../../src/store/reminders/remindersSlice';
import { createOnboardedStore } from '../../test/createOnboardedStore';
import type { SampleStates } from '../sampleStates';

export const sampleStates: SampleStates = {
  'reminders-on': today => {
    const { store } = createOnboardedStore(today, {
      sex: 'female',
      activity: 1.375,
      trainingDays: 5,
      storeName: 'Sainsbury’s Local, Upper Richmond Road',
      currency: 'GBP',
    });
    store.dispatch(reminderChanged({ kind: 'meal', enabled: true }));
    store.dispatch(reminderChanged({ kind: 'workout', enabled: true }));
    return store.getState();
  },
};
