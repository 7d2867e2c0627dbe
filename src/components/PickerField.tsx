import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { BUTTON_HEIGHT } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { createThemedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

// The iOS picker is a tall wheel, so it stays collapsed behind a row that shows the selection.
const IS_WHEEL = Platform.OS === 'ios';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string | number>(props: PickerFieldProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <Field {...fieldProps} isFocused={isExpanded}>
      <Column fill>
        {IS_WHEEL && (
          <Touchable
            aria-label={`${fieldProps.label}, ${selectedLabel}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.row}
          >
            <AppText style={styles.selection}>{selectedLabel}</AppText>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="secondaryText"
            />
          </Touchable>
        )}
        {(isExpanded || !IS_WHEEL) && (
          <Picker
            accessibilityLabel={fieldProps.label}
            prompt={fieldProps.label}
            selectedValue={value}
            onValueChange={(_, optionIndex) => onChange(options[optionIndex]!.value)}
            style={!IS_WHEEL && [styles.text, styles.dropdown]}
            itemStyle={styles.text}
            {...Platform.select({ android: { dropdownIconColor: colors.secondaryText } })}
          >
            {options.map(option => (
              <Picker.Item key={option.value} {...option} style={styles.text} />
            ))}
          </Picker>
        )}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  selection: { flex: 1 },
  dropdown: { minHeight: BUTTON_HEIGHT, borderWidth: 0, backgroundColor: colors.cardBackground },
  text: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.primaryText,
  },
}));
