import { useServices } from '../hooks/useServices';
import type { DateTimeInputProps } from '../services/types';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

type DateFieldProps = FieldProps & Omit<DateTimeInputProps, 'mode'>;

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DateTimeInput } = useServices();
  return (
    <Field {...fieldProps}>
      <Icon name="calendar-outline" color="secondaryText" />
      <DateTimeInput
        mode="date"
        label={fieldProps.label}
        {...{ value, onChange, minimumDate, maximumDate }}
      />
    </Field>
  );
}
