import { PickerField } from '../PickerField';
import { NumberField, TextField } from '../TextField';
import { CURRENCY_OPTIONS } from './profileOptions';
import type { ProfileFormProps } from './useProfileForm';

export function AgeField({ form }: ProfileFormProps) {
  return (
    <NumberField label="Age" unit="years" inputMode="numeric" {...form.getTextFieldProps('age')} />
  );
}

export function StoreFields({ form }: ProfileFormProps) {
  return (
    <>
      <TextField
        label="Store"
        placeholder="Aldi, Tesco, Walmart…"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getTextFieldProps('storeName')}
      />
      <PickerField
        label="Currency"
        options={CURRENCY_OPTIONS}
        value={form.values.currency}
        onChange={currency => form.updateValues({ currency })}
      />
    </>
  );
}
