import { StyleSheet } from 'react-native';
import { DateField } from '../../components/DateField';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/TextField';
import { TEXT_STYLES } from '../../constants/typography';
import type { LocalDate } from '../../domain/common/dates';
import { clamp, roundToStep } from '../../domain/common/numbers';
import { parseNumberInput } from '../../domain/common/parseNumberInput';
import { WEIGHT_RULE } from '../../domain/route/limits';
import { formatWeight, formatWeightValue } from '../../domain/weight/formatWeight';
import { findWeighIn } from '../../domain/weight/weighIns';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectToday } from '../../store/today/todaySlice';
import { selectWeighIns } from '../../store/weighIns/selectors';

const STEP_KG = 0.1;

export interface WeighInDraft {
  weightText: string;
  date: LocalDate;
}

interface WeighInFieldsProps {
  draft: WeighInDraft;
  /** The date of the weigh-in that is being edited. */
  originalDate?: LocalDate;
  error?: string;
  onChange: (draft: WeighInDraft) => void;
  onSubmit: () => void;
}

export function WeighInFields({
  draft,
  originalDate,
  error,
  onChange,
  onSubmit,
}: WeighInFieldsProps) {
  const today = useAppSelector(selectToday);
  const { birthYear } = useAppSelector(selectProfile);
  const weighIns = useAppSelector(selectWeighIns);
  const replaced = draft.date === originalDate ? undefined : findWeighIn(weighIns, draft.date);
  const weight = parseNumberInput(draft.weightText, WEIGHT_RULE);

  function stepWeight(stepKg: number) {
    if (weight.ok) {
      const weightKg = clamp(
        roundToStep(weight.value + stepKg, STEP_KG),
        WEIGHT_RULE.minimum,
        WEIGHT_RULE.maximum,
      );
      onChange({ ...draft, weightText: formatWeightValue(weightKg) });
    }
  }

  return (
    <>
      <NumberField
        label="Weight (kg)"
        value={draft.weightText}
        error={error}
        maxFontSizeMultiplier={1.3}
        style={styles.weightInput}
        leading={
          <IconButton
            icon="remove"
            label={`${STEP_KG} kg less`}
            disabled={!weight.ok}
            onPress={() => stepWeight(-STEP_KG)}
          />
        }
        trailing={
          <IconButton
            icon="add"
            label={`${STEP_KG} kg more`}
            disabled={!weight.ok}
            onPress={() => stepWeight(STEP_KG)}
          />
        }
        onChangeText={weightText => onChange({ ...draft, weightText })}
        onSubmitEditing={onSubmit}
      />
      <DateField
        label="Date"
        value={draft.date}
        minimumDate={`${birthYear}-01-01`}
        maximumDate={today}
        hint={
          replaced
            ? `Replaces the ${formatWeight(replaced.weightKg)} saved for this day.`
            : 'Weigh before breakfast for a steady trend.'
        }
        onChange={date => onChange({ ...draft, date })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weightInput: {
    fontFamily: TEXT_STYLES.figure.fontFamily,
    fontSize: TEXT_STYLES.figure.fontSize,
    textAlign: 'center',
  },
});
