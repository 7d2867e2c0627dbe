import { useState } from 'react';
import { normalizeText } from '../../domain/common/text';
import { useAppDispatch } from '../../hooks/useAppStore';
import { eraseEverything } from '../../store/storage/eraseEverything';
import { AppText } from '../AppText';
import { TextField } from '../TextField';
import { useShowToast } from '../Toast';
import { ActionSheet } from './ActionSheet';

const CONFIRMATION_WORD = 'ERASE';
const ERASE_FAILURE = {
  title: 'Could not erase',
  message: 'Your data is still here. Try again in a moment.',
};

/** A successful erase unmounts the sheet, because the app returns to onboarding. */
export function EraseSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [typedText, setTypedText] = useState('');

  async function erase() {
    const { isComplete } = await dispatch(eraseEverything());
    showToast({
      position: 'top',
      message: isComplete
        ? 'Everything has been erased'
        : 'Your data is erased, but a reminder or an export may remain. Uninstall to remove it.',
    });
  }

  const action = {
    label: 'Erase',
    run: erase,
    isDestructive: true,
    isDisabled: normalizeText(typedText) !== normalizeText(CONFIRMATION_WORD),
    failure: ERASE_FAILURE,
  };
  return (
    <ActionSheet title="Erase everything?" action={action} onClose={onClose}>
      <AppText color="secondaryText">
        Your profile, plans, meals, weigh-ins, workouts and reminders will be deleted from this
        phone for good. Backups you saved outside the app are not affected.
      </AppText>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ActionSheet>
  );
}
