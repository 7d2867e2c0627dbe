import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { NumberField, TextField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';
import { normalizeText } from '../../domain/common/text';
import { DEFAULT_AISLE } from '../../domain/meals/types';
import type { ShoppingForm, ShoppingFormErrors } from '../../domain/weekPlan/shoppingForm';
import { groupByAisle } from '../../domain/weekPlan/shoppingSummary';
import type { WeekPlan } from '../../domain/weekPlan/types';

const MAXIMUM_TEXT_LENGTH = 120;

interface ShoppingItemFormProps {
  plan: WeekPlan;
  form: ShoppingForm;
  errors: ShoppingFormErrors;
  onChange: (form: ShoppingForm) => void;
  onSubmit: () => void;
}

export function ShoppingItemForm({
  plan,
  form,
  errors,
  onChange,
  onSubmit,
}: ShoppingItemFormProps) {
  const getFieldProps = (field: keyof ShoppingForm) => ({
    value: form[field],
    error: errors[field],
    onChangeText: (text: string) => onChange({ ...form, [field]: text }),
    onSubmitEditing: onSubmit,
  });
  return (
    <>
      <TextField label="Name" maxLength={MAXIMUM_TEXT_LENGTH} {...getFieldProps('name')} />
      <Row align="flex-start" gap={SPACING.betweenCards}>
        <NumberField
          label="Quantity"
          placeholder="1"
          containerStyle={styles.half}
          {...getFieldProps('qty')}
        />
        <TextField
          label="Unit"
          placeholder="g, pack, jar"
          autoCapitalize="none"
          maxLength={MAXIMUM_TEXT_LENGTH}
          containerStyle={styles.half}
          {...getFieldProps('unit')}
        />
      </Row>
      <NumberField
        label="Price"
        placeholder="Optional total"
        unit={plan.currency}
        {...getFieldProps('price')}
      />
      <TextField
        label="Aisle"
        placeholder={DEFAULT_AISLE}
        maxLength={MAXIMUM_TEXT_LENGTH}
        {...getFieldProps('aisle')}
      />
      <ChipRow>
        {groupByAisle(plan.shopping).map(({ aisle }) => (
          <Chip
            key={aisle}
            label={aisle}
            isSelected={normalizeText(aisle) === normalizeText(form.aisle)}
            onPress={() => onChange({ ...form, aisle })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
