import { SPACING } from '../../constants/layout';
import type { Weekday } from '../../domain/common/dates';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { PickerField } from '../PickerField';
import { Column, Row } from '../Stack';
import { NumberField, TextField } from '../TextField';
import { CURRENCY_OPTIONS, WEEKDAY_OPTIONS } from './profileOptions';
import type { ProfileFormProps } from './useProfileForm';

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="small" color="errorText">
      {message}
    </AppText>
  ) : null;
}

export function AgeField({ form }: ProfileFormProps) {
  return (
    <NumberField label="Age" unit="years" inputMode="numeric" {...form.getTextFieldProps('age')} />
  );
}

export function WeekdaysField({ form }: ProfileFormProps) {
  const { trainingWeekdays } = form.values;

  function toggleWeekday(weekday: Weekday) {
    const weekdays = trainingWeekdays.includes(weekday)
      ? trainingWeekdays.filter(selected => selected !== weekday)
      : [...trainingWeekdays, weekday];
    form.updateValues({ trainingWeekdays: weekdays.sort((first, second) => first - second) });
    form.validateFields(['trainingWeekdays']);
  }

  return (
    <Column gap={SPACING.tiny}>
      <AppText variant="smallLabel" color="secondaryText">
        Which days?
      </AppText>
      <Row wrap role="group" aria-label="Training weekdays">
        {WEEKDAY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={trainingWeekdays.includes(value)}
            onPress={() => toggleWeekday(value)}
          />
        ))}
      </Row>
      <FieldError message={form.getError('trainingWeekdays')} />
    </Column>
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
