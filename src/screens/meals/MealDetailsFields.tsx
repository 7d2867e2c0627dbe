import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { NumberField, TextField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';
import { MAXIMUM_NAME_LENGTH } from '../../domain/meals/mealFormValues';
import { MealTypeField } from './MealTypeField';
import type { MealForm } from './useMealForm';

export function MealDetailsFields({ form }: { form: MealForm }) {
  const { values, errors, dispatch, registerInput } = form;
  const getFieldProps = (field: 'name' | 'servings' | 'cookTimeMinutes') => ({
    ref: registerInput(field),
    value: values[field],
    error: errors[field],
    onChangeText: (text: string) =>
      dispatch({ type: 'detailsChanged', changes: { [field]: text } }),
  });

  return (
    <>
      <TextField
        label="Name"
        placeholder="What do you call it?"
        maxLength={MAXIMUM_NAME_LENGTH}
        {...getFieldProps('name')}
      />
      <MealTypeField
        value={values.type}
        onChange={type => dispatch({ type: 'detailsChanged', changes: { type } })}
      />
      <Row gap={SPACING.betweenCards} align="flex-start">
        <NumberField
          label="Servings in a batch"
          inputMode="numeric"
          containerStyle={styles.half}
          {...getFieldProps('servings')}
        />
        <NumberField
          label="Time (optional)"
          unit="min"
          inputMode="numeric"
          containerStyle={styles.half}
          {...getFieldProps('cookTimeMinutes')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
