import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestWeekStart,
  getMondayOnOrBefore,
  getWeekEnd,
  type LocalDate,
} from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';

interface WeekStartProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
}

function WeekStartSheet({
  weekStart,
  onChange,
  onClose,
}: WeekStartProps & { onClose: () => void }) {
  const today = useAppSelector(selectToday);
  const shortcuts = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'Next Monday', date: addDays(getMondayOnOrBefore(today), DAYS_PER_WEEK) },
  ];
  return (
    <Sheet
      title="When does the week start?"
      onClose={onClose}
      footer={<Button fill label="Done" onPress={onClose} />}
    >
      <Row wrap>
        {shortcuts.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === weekStart}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
      <DateField
        label="First day"
        hint={`The plan runs until ${formatDate(getWeekEnd(weekStart), 'weekdayDayMonth')}.`}
        value={weekStart}
        minimumDate={getEarliestWeekStart(today)}
        onChange={onChange}
      />
    </Sheet>
  );
}

/** A date inside a step's subtitle, which opens a sheet to change the week's first day. */
export function WeekStartButton({ text, ...sheetProps }: WeekStartProps & { text: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${text}, change the first day`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" color="brand">
          {text}
        </AppText>
        <Icon name="caret-down" size={12} color="brand" />
      </Touchable>
      {isSheetOpen && <WeekStartSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target on one line of text.
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
});
