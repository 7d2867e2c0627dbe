import { View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import type { Weekday } from '../../domain/common/dates';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { FieldError } from '../Field';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { WEEKDAY_OPTIONS } from './profileOptions';
import type { ProfileFormProps } from './useProfileForm';

/** Half the gap between two days. It is padding, so that it counts towards the touch target. */
const DAY_INSET = 2;

export function WeekdaysField({ form }: ProfileFormProps) {
  const styles = useStyles();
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
      <Row role="group" aria-label="Training weekdays" gap={0} justify="center" style={styles.week}>
        {WEEKDAY_OPTIONS.map(({ value, label }) => {
          const isSelected = trainingWeekdays.includes(value);
          const color = isSelected ? 'brandContrastText' : 'secondaryText';
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(value)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <AppText variant="smallLabel" color={color} maxFontSizeMultiplier={1.3}>
                  {label}
                </AppText>
                <Icon name={isSelected ? 'barbell' : 'remove'} size={16} color={color} />
              </View>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={form.getError('trainingWeekdays')} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  week: { marginHorizontal: -DAY_INSET },
  target: { flex: 1, minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: DAY_INSET },
  day: {
    minHeight: BUTTON_HEIGHT + SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  selectedDay: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
