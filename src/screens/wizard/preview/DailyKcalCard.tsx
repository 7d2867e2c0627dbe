import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { SummaryCard } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';
import { addDays, type LocalDate } from '../../../domain/common/dates';
import { formatDate } from '../../../domain/common/formatDate';
import { formatKcal, formatNumber } from '../../../domain/common/formatNumber';
import type { Macros } from '../../../domain/common/macros';
import type { DayCheck } from '../../../domain/import/checkWeek';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';

const CHART_HEIGHT = 88;
/** Seven columns leave no room for larger text. Screen readers get each day as a sentence. */
const COLUMN_TEXT_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: 1.1,
  numberOfLines: 1,
} as const;

function DayColumn({
  check,
  date,
  barHeight,
}: {
  check: DayCheck;
  date: LocalDate;
  barHeight: number;
}) {
  const styles = useStyles();
  const { totals, isKcalOff } = check;
  const protein = `${formatNumber(totals.proteinG)} g`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${formatKcal(totals.kcal)}, ${protein} protein`}
      style={styles.column}
    >
      <View style={styles.barArea}>
        <View style={[styles.bar, isKcalOff && styles.offBar, { height: barHeight }]} />
      </View>
      <AppText {...COLUMN_TEXT_PROPS} color={isKcalOff ? 'carbs' : 'summaryText'}>
        {formatNumber(totals.kcal)}
      </AppText>
      <AppText {...COLUMN_TEXT_PROPS} color="summarySecondaryText">
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <AppText {...COLUMN_TEXT_PROPS} color="protein">
        {protein}
      </AppText>
    </View>
  );
}

interface DailyKcalCardProps {
  weekStart: LocalDate;
  dayChecks: DayCheck[];
  targets: Macros;
}

export function DailyKcalCard({ weekStart, dayChecks, targets }: DailyKcalCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const highestKcal = Math.max(targets.kcal, ...dayChecks.map(check => check.totals.kcal));
  const toHeight = (kcal: number) => (kcal / highestKcal) * (CHART_HEIGHT - 1);
  const targetY = CHART_HEIGHT - toHeight(targets.kcal);
  return (
    <SummaryCard>
      <Row wrap gap={SPACING.tiny} justify="space-between">
        <AppText variant="label" color="summaryText">
          Daily kcal
        </AppText>
        <AppText variant="caption" color="summarySecondaryText">
          Target {formatNumber(targets.kcal)} · {formatNumber(targets.proteinG)} g protein
        </AppText>
      </Row>
      <Column style={styles.chart}>
        <View aria-hidden style={styles.targetLine}>
          <Svg width="100%" height={CHART_HEIGHT}>
            <Line
              x1="0"
              x2="100%"
              y1={targetY}
              y2={targetY}
              stroke={colors.summarySecondaryText}
              strokeDasharray="3 3"
            />
          </Svg>
        </View>
        <Row gap={0}>
          {dayChecks.map(check => (
            <DayColumn
              key={check.dayIndex}
              check={check}
              date={addDays(weekStart, check.dayIndex)}
              barHeight={toHeight(check.totals.kcal)}
            />
          ))}
        </Row>
      </Column>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { marginHorizontal: -SPACING.small },
  targetLine: { position: 'absolute', left: SPACING.small, right: SPACING.small },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  barArea: { width: '62%', height: CHART_HEIGHT, justifyContent: 'flex-end', marginBottom: 2 },
  bar: { borderRadius: 8, backgroundColor: colors.kcal },
  offBar: { backgroundColor: colors.carbs },
}));
