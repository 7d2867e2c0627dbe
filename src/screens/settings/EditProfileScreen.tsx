import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useShowToast } from '../../components/Toast';
import type { RoutePreview } from '../../domain/profile/previewFirstRoute';
import { createProfileForm, PROFILE_FIELDS } from '../../domain/profile/profileForm';
import type { Profile } from '../../domain/profile/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectProfile } from '../../store/profile/profileSlice';
import { previewRouteChange } from '../../store/profile/thunks';
import { selectCurrentWeightKg } from '../../store/route/selectors';
import { updateProfile } from '../../store/route/thunks';
import { selectToday } from '../../store/today/todaySlice';
import { EditProfileFields } from './EditProfileFields';
import { ReviewChangesSheet } from './ReviewChangesSheet';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const savedProfile = useAppSelector(selectProfile);
  const weightKg = useAppSelector(selectCurrentWeightKg);
  const today = useAppSelector(selectToday);
  const form = useProfileForm(createProfileForm(savedProfile, weightKg, today), savedProfile);
  const [review, setReview] = useState<{ profile: Profile; preview: RoutePreview } | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // Leaving in an effect lets the guard below deactivate first.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveProfile(profile: Profile) {
    dispatch(updateProfile(profile));
    showToast({ message: 'Profile saved' });
    setReview(null);
    setIsSaved(true);
  }

  function handleSubmit() {
    Keyboard.dismiss();
    if (!form.answers) {
      form.validateFields(PROFILE_FIELDS);
      showToast({ message: 'Some details need fixing before you can save.' });
      return;
    }
    const profile = { ...savedProfile, ...form.answers.profile };
    const preview = dispatch(previewRouteChange(profile));
    if (preview) {
      setReview({ profile, preview });
    } else {
      saveProfile(profile);
    }
  }

  return (
    <Screen
      header={<StackHeader title="Edit profile" />}
      footer={<Button fill label="Save" disabled={!form.isDirty} onPress={handleSubmit} />}
    >
      <EditProfileFields form={form} savedProfile={savedProfile} weightKg={weightKg} />
      {review && (
        <ReviewChangesSheet
          preview={review.preview}
          onConfirm={() => saveProfile(review.profile)}
          onClose={() => setReview(null)}
        />
      )}
      <DiscardChangesGuard hasChanges={form.isDirty && !isSaved} />
    </Screen>
  );
}
