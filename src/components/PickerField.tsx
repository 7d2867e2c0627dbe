import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { BUTTON_HEIGHT } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

// The iOS picker is a wheel that expands under the row. Elsewhere the picker opens its own
// list, so it lies transparent over the row and receives the tap.
const IS_WHEEL = Platform.OS === 'ios';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>(props: PickerFieldProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  const selectionRow = (
    <Row aria-hidden style={styles.row}>
      <AppText style={styles.selection}>{selectedLabel}</AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
    </Row>
  );
  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(_, optionIndex) => onChange(options[optionIndex]!.value)}
      style={IS_WHEEL ? undefined : styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps} isFocused={isExpanded}>
      <Column fill>
        {IS_WHEEL ? (
          <Touchable
            aria-label={`${fieldProps.label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            {selectionRow}
          </Touchable>
        ) : (
          selectionRow
        )}
        {(isExpanded || !IS_WHEEL) && picker}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: BUTTON_HEIGHT - 3 },
  selection: { flex: 1 },
  // Android hides a view with opacity 0 from screen readers.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 18, color: colors.primaryText },
}));
