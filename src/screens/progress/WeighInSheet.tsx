import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButtons, DISCARD_QUESTION } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { formatDate, formatNearDate } from '../../domain/common/formatDate';
import { parseNumberInput } from '../../domain/common/parseNumberInput';
import { WEIGHT_RULE } from '../../domain/route/limits';
import type { WeighIn } from '../../domain/route/types';
import { findJumpReference } from '../../domain/weight/findJump';
import { formatWeight, formatWeightInput } from '../../domain/weight/formatWeight';
import { countWeighIns, findLatestWeighIn } from '../../domain/weight/weighIns';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectWeighIns } from '../../store/weighIns/selectors';
import type { WeighInEntry } from '../../store/weighIns/thunks';
import { useWeighInActions } from './useWeighInActions';
import { WeighInFields, type WeighInDraft } from './WeighInFields';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive: boolean;
  onConfirm: () => void;
}

interface WeighInSheetProps {
  /** The weigh-in to edit. When absent, the sheet adds one. */
  original?: WeighIn;
  onClose: () => void;
}

export function WeighInSheet({ original, onClose }: WeighInSheetProps) {
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const { saveEntry, deleteEntry } = useWeighInActions();
  const [initialDraft] = useState<WeighInDraft>(() => {
    const source = original ?? findLatestWeighIn(weighIns, today);
    return {
      weightText: source ? formatWeightInput(source.weightKg) : '',
      date: original?.date ?? today,
    };
  });
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<string>();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function changeDraft(nextDraft: WeighInDraft) {
    setDraft(nextDraft);
    setError(undefined);
  }

  function saveAndClose(entry: WeighInEntry) {
    saveEntry(entry, original?.date);
    onClose();
  }

  function submitDraft() {
    const weight = parseNumberInput(draft.weightText, WEIGHT_RULE);
    if (!weight.ok) {
      setError(weight.message);
      return;
    }
    const entry = { date: draft.date, weightKg: weight.value };
    const reference = findJumpReference(weighIns, entry, original?.date);
    if (!reference) {
      saveAndClose(entry);
      return;
    }
    const difference = formatWeight(Math.abs(entry.weightKg - reference.weightKg));
    const direction = entry.weightKg > reference.weightKg ? 'more' : 'less';
    setConfirmation({
      title: `Is ${formatWeight(entry.weightKg)} right?`,
      message: `That’s ${difference} ${direction} than the ${formatWeight(reference.weightKg)} saved for ${formatNearDate(reference.date, today)}. Your targets follow your weight, so it’s worth a second look.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Keep editing',
      isDestructive: false,
      onConfirm: () => saveAndClose(entry),
    });
  }

  function requestDeletion({ date, weightKg }: WeighIn) {
    setConfirmation({
      title: 'Delete this weigh-in?',
      message: `${formatWeight(weightKg)} on ${formatDate(date, 'dayMonthYear')} will no longer count towards your average or your targets.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm() {
        deleteEntry(date);
        onClose();
      },
    });
  }

  function requestClose() {
    if (shallowEqual(draft, initialDraft)) {
      onClose();
      return;
    }
    setConfirmation({ ...DISCARD_QUESTION, onConfirm: onClose });
  }

  if (confirmation) {
    // `ConfirmSheet` is another element type, so it would close this modal and present a new one.
    const { title, message, ...buttonProps } = confirmation;
    const returnToForm = () => setConfirmation(null);
    return (
      <Sheet
        title={title}
        footer={<ConfirmButtons {...buttonProps} onCancel={returnToForm} />}
        onClose={returnToForm}
      >
        <AppText color="secondaryText">{message}</AppText>
      </Sheet>
    );
  }

  const isDeletable = countWeighIns(weighIns) > 1;
  const footer = (
    <>
      {original && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete"
          disabled={!isDeletable}
          onPress={() => requestDeletion(original)}
        />
      )}
      <Button fill label="Save" onPress={submitDraft} />
    </>
  );
  return (
    <Sheet title={original ? 'Edit weigh-in' : 'Weigh in'} footer={footer} onClose={requestClose}>
      <WeighInFields
        draft={draft}
        originalDate={original?.date}
        error={error}
        onChange={changeDraft}
        onSubmit={submitDraft}
      />
      {original && !isDeletable && (
        <AppText variant="small" color="secondaryText">
          Your only weigh-in can be changed but not deleted, because your targets rest on it.
        </AppText>
      )}
    </Sheet>
  );
}
