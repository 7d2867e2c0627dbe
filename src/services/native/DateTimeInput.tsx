import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { toLocalDate, toLocalNoon } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { useColors } from '../../hooks/useTheme';
import type { DateTimeInputProps } from '../types';

/** Time mode needs a date. No time zone changes its clocks on this one, so every time exists. */
const TIME_MODE_DATE = '2001-01-10';

function getPickerOptions({ mode, value, onChange, minimumDate, maximumDate }: DateTimeInputProps) {
  const isDateMode = mode === 'date';
  return {
    mode,
    value: isDateMode ? toLocalNoon(value) : new Date(`${TIME_MODE_DATE}T${value}:00`),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(isDateMode ? toLocalDate(picked) : format(picked, 'HH:mm')),
  };
}

/** iOS has a compact picker view. Android has only dialogs, so a button opens one. */
export function DateTimeInput(props: DateTimeInputProps) {
  const colors = useColors();
  const { mode, label, value } = props;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...getPickerOptions(props)}
        display="compact"
        accentColor={colors.brand}
        accessibilityLabel={label}
        style={styles.compactPicker}
      />
    );
  }
  const displayedValue = mode === 'date' ? formatDate(value) : value;
  return (
    <Touchable
      aria-label={`${label}, ${displayedValue}`}
      onPress={() => DateTimePickerAndroid.open(getPickerOptions(props))}
      style={styles.button}
    >
      <AppText variant="label" color="brand">
        {displayedValue}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactPicker: { minHeight: TOUCH_TARGET_SIZE },
  button: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
});
