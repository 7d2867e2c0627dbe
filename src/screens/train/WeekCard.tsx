import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/common/formatDate';
import { formatBlockProgress } from '../../domain/training/formatTraining';
import type { CalendarDay } from '../../domain/training/schedule';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectToday } from '../../store/today/todaySlice';
import { selectCalendarDays } from '../../store/training/selectors';

const DAY_KINDS: Record<CalendarDay['kind'], { icon: IconName; color: ColorName; label: string }> =
  {
    trained: { icon: 'checkmark-circle', color: 'kcal', label: 'trained' },
    training: { icon: 'barbell', color: 'summaryText', label: 'training day' },
    rest: { icon: 'moon-outline', color: 'summarySecondaryText', label: 'rest day' },
  };

const WeekStrip = memo(function WeekStripContent() {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const days = useAppSelector(selectCalendarDays);
  return (
    <Row gap={SPACING.tiny}>
      {days.map(({ date, kind }) => {
        const isToday = date === today;
        const { icon, color, label } = DAY_KINDS[kind];
        return (
          <Column
            key={date}
            fill
            accessible
            role="img"
            aria-label={`${isToday ? 'Today' : formatDate(date, 'weekday')}: ${label}`}
            style={[styles.day, isToday && styles.today]}
          >
            <AppText
              variant="caption"
              color={isToday ? 'kcalContrastText' : 'summarySecondaryText'}
              maxFontSizeMultiplier={1.1}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
            <Icon name={icon} size={18} color={isToday ? 'kcalContrastText' : color} />
          </Column>
        );
      })}
    </Row>
  );
});

export function WeekCard({ title, week }: { title: string; week: number }) {
  const styles = useStyles();
  return (
    <SummaryCard>
      <Row wrap justify="space-between" align="baseline" gap={0}>
        <AppText role="heading" variant="heading" color="summaryText" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="small" color="summarySecondaryText">
          {formatBlockProgress(week)}
        </AppText>
      </Row>
      <WeekStrip />
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: { marginRight: SPACING.small },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.small,
    borderRadius: 12,
    backgroundColor: colors.summaryTile,
  },
  today: { backgroundColor: colors.kcal },
}));
