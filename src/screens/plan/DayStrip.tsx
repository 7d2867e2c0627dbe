import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { addDays, type LocalDate } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { DAY_INDEXES } from '../../domain/weekPlan/schedule';
import { createThemedStyles } from '../../hooks/useTheme';

const MAXIMUM_FONT_SCALE = 1.2;

interface DayStripProps {
  weekStart: LocalDate;
  today: LocalDate;
  selectedIndex: number;
  onSelect: (dayIndex: number) => void;
}

export const DayStrip = memo(function DayStripView(props: DayStripProps) {
  const { weekStart, today, selectedIndex, onSelect } = props;
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label="Days" align="stretch" gap={SPACING.tiny}>
      {DAY_INDEXES.map(dayIndex => {
        const date = addDays(weekStart, dayIndex);
        const isSelected = dayIndex === selectedIndex;
        const isToday = date === today;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={`${formatDate(date, 'weekdayDayMonth')}${isToday ? ', today' : ''}`}
            aria-selected={isSelected}
            hitSlop={SPACING.tiny}
            onPress={() => onSelect(dayIndex)}
            style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'screenBackground' : 'secondaryText'}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
            <AppText
              variant="button"
              color={isSelected ? 'screenBackground' : 'primaryText'}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            >
              {formatDate(date, 'day')}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
});

const useStyles = createThemedStyles(colors => ({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  },
  today: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  selectedDay: { borderColor: colors.primaryText, backgroundColor: colors.primaryText },
}));
