import { OptionCard } from '../../components/OptionCard';
import { FieldError } from '../../components/Field';
import type { ProfileOption } from '../../components/profile/profileOptions';
import { Column } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';

interface OptionGroupProps<Value> {
  /** The accessibility label. */
  label: string;
  options: readonly ProfileOption<Value>[];
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value>({
  label,
  options,
  value,
  error,
  onChange,
}: OptionGroupProps<Value>) {
  const { haptics } = useServices();
  return (
    <>
      <FieldError message={error} />
      <Column role="radiogroup" aria-label={label} gap={SPACING.betweenCards}>
        {options.map(option => (
          <OptionCard
            key={option.label}
            title={option.label}
            description={option.description}
            image={option.image}
            isSelected={option.value === value}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </>
  );
}
