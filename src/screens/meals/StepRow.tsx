import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useShowToast } from '../../components/Toast';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import type { StepInput } from '../../domain/meals/mealFormValues';
import type { MealForm } from './useMealForm';

const MAXIMUM_STEP_LENGTH = 2000;

interface StepRowProps extends Pick<MealForm, 'dispatch'> {
  row: StepInput;
  /** One-based. */
  rowNumber: number;
  /** Focuses the text when the row mounts. */
  autoFocus: boolean;
}

export const StepRow = memo(function StepRowView(props: StepRowProps) {
  const { row, rowNumber, autoFocus, dispatch } = props;
  const showToast = useShowToast();

  function removeRow() {
    dispatch({ type: 'stepRemoved', key: row.key });
    if (row.text.trim() !== '') {
      const restoreRow = () => dispatch({ type: 'stepRestored', index: rowNumber - 1, row });
      showToast({ message: 'Step removed', action: { label: 'Undo', onPress: restoreRow } });
    }
  }

  const buttons = (
    <Column style={styles.buttons}>
      <IconButton
        plain
        icon="close"
        color="secondaryText"
        label={`Remove step ${rowNumber}`}
        onPress={removeRow}
      />
      {rowNumber > 1 && (
        <IconButton
          plain
          icon="arrow-up"
          color="secondaryText"
          label={`Move step ${rowNumber} up`}
          onPress={() => dispatch({ type: 'stepMovedUp', key: row.key })}
        />
      )}
    </Column>
  );
  return (
    <TextField
      multiline
      label={`Step ${rowNumber}`}
      placeholder="What to do, how hot and for how long"
      autoFocus={autoFocus}
      maxLength={MAXIMUM_STEP_LENGTH}
      value={row.text}
      onChangeText={text => dispatch({ type: 'stepChanged', key: row.key, text })}
      trailing={buttons}
      style={styles.input}
    />
  );
});

const styles = StyleSheet.create({
  input: { minHeight: 2 * TOUCH_TARGET_SIZE },
  buttons: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.small,
    marginRight: -SPACING.betweenCards,
  },
});
