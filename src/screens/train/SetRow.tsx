import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { SET_REPS_RULE, SET_WEIGHT_RULE, type SetEdit } from '../../domain/training/sets';
import type { SetLog } from '../../domain/training/types';
import { useServices } from '../../hooks/useServices';
import { SetInput } from './SetInput';
import { SET_TABLE_FONT_SCALE, setTableStyles } from './setTableLayout';
import { useSetInput } from './useSetInput';

interface SetRowProps {
  exerciseName: string;
  exerciseIndex: number;
  setIndex: number;
  set: SetLog;
  referenceText: string;
  onEdit: (edit: SetEdit) => void;
}

export const SetRow = memo(function SetRowContent(props: SetRowProps) {
  const { exerciseName, exerciseIndex, setIndex, set, referenceText, onEdit } = props;
  const { haptics } = useServices();
  const editSet = (changes: Partial<SetLog>) => onEdit({ exerciseIndex, setIndex, changes });
  const weight = useSetInput(set.weightKg, SET_WEIGHT_RULE, weightKg => editSet({ weightKg }));
  const repCount = useSetInput(set.reps, SET_REPS_RULE, reps => editSet({ reps }));
  const error = weight.error ?? repCount.error;
  const label = `${exerciseName} set ${setIndex + 1}`;

  function toggleDone() {
    if (error && !set.done) {
      haptics.play('warning');
      return;
    }
    haptics.play('selection');
    editSet({ done: !set.done });
  }

  return (
    <Column gap={SPACING.tiny}>
      <Row style={setTableStyles.row}>
        <AppText
          variant="label"
          align="center"
          maxFontSizeMultiplier={SET_TABLE_FONT_SCALE}
          style={setTableStyles.setNumber}
        >
          {setIndex + 1}
        </AppText>
        <AppText
          variant="small"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={SET_TABLE_FONT_SCALE}
          style={setTableStyles.reference}
        >
          {referenceText}
        </AppText>
        <View style={setTableStyles.weight}>
          <SetInput label={`${label} kg`} inputMode="decimal" isDone={set.done} field={weight} />
        </View>
        <View style={setTableStyles.reps}>
          <SetInput
            label={`${label} reps`}
            inputMode="numeric"
            isDone={set.done}
            field={repCount}
          />
        </View>
        <View style={setTableStyles.checkbox}>
          <Checkbox label={`${label} done`} isChecked={set.done} onPress={toggleDone} />
        </View>
      </Row>
      {!!error && (
        <AppText role="alert" variant="small" color="errorText" align="center">
          {error}
        </AppText>
      )}
    </Column>
  );
});
