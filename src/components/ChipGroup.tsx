import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Column, Row } from './Stack';

interface ChipGroupProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice whose chips wrap. */
export function ChipGroup<Value>({ label, hint, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Column gap={SPACING.tiny}>
      <AppText variant="smallLabel" color="secondaryText">
        {label}
      </AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {!!hint && (
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
