import fc from 'fast-check';
import { buildProfile } from '../../../test/buildProfile';
import { createOnboardedStore } from '../../../test/createOnboardedStore';
import { createFakeServices } from '../../../test/fakeServices';
import { previewFirstRoute } from '../../domain/profile/previewFirstRoute';
import { createAppStore } from '../createAppStore';
import { selectCurrentTargets, selectPhases } from '../route/selectors';
import { createProfile, previewRouteChange } from './thunks';

test('createProfile stores the targets and phases that previewFirstRoute showed', () => {
  const weights = fc.integer({ min: 6000, max: 12000 }).map(hundredths => hundredths / 100);
  fc.assert(
    fc.property(weights, weights, (weightKg, goalWeightKg) => {
      const store = createAppStore(createFakeServices('2027-01-11T09:00'));
      const answers = { profile: buildProfile({ goalWeightKg }), weightKg };
      const preview = previewFirstRoute(answers, '2027-01-11');

      store.dispatch(createProfile(answers));

      expect(selectPhases(store.getState())).toEqual(preview.phases);
      expect(selectCurrentTargets(store.getState())).toMatchObject(preview.targets);
    }),
  );
});

describe('previewRouteChange', () => {
  function previewEdit(overrides) {
    return createOnboardedStore().store.dispatch(previewRouteChange(buildProfile(overrides)));
  }

  test('returns null when only the store, currency and training days change', () => {
    expect(previewEdit({ storeName: 'Lidl', currency: 'EUR', trainingDays: 3 })).toBeNull();
  });

  test('returns the new targets when the activity changes', () => {
    expect(previewEdit({ activity: 1.725 }).targets.kcal).toBe(3150);
  });

  test('returns the new phases when only the goal changes', () => {
    expect(previewEdit({ goalWeightKg: 80 }).phases.at(-1).targetWeightKg).toBe(80);
  });
});
