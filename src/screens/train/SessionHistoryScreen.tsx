import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { MonthlyList } from '../../components/MonthlyList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/common/formatDate';
import { formatCount, formatNumber } from '../../domain/common/formatNumber';
import { calculateVolumeKg, countDoneSets, hasDoneSets } from '../../domain/training/sets';
import type { SessionLog } from '../../domain/training/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectSessionLogs } from '../../store/training/selectors';

const SessionRow = memo(function SessionRowContent({ log }: { log: SessionLog }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSkipped = !hasDoneSets(log);
  const dateColor = isSkipped ? 'secondaryText' : 'brand';
  const setCount = formatCount(countDoneSets(log.exercises), 'set');
  const totals = `${setCount} · ${formatNumber(calculateVolumeKg(log.exercises))} kg`;
  return (
    <ListRow
      leading={
        <Column align="center" style={[styles.date, isSkipped && styles.skippedDate]}>
          <AppText variant="caption" color={dateColor}>
            {formatDate(log.date, 'shortWeekday')}
          </AppText>
          <AppText variant="button" color={dateColor}>
            {formatDate(log.date, 'day')}
          </AppText>
        </Column>
      }
      title={`${log.name} · week\u00A0${log.position.week}`}
      subtitle={isSkipped ? 'Skipped' : `${log.isDeload ? 'Deload · ' : ''}${totals}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: log.id })}
    />
  );
});

function EmptyHistory() {
  const navigation = useNavigation();
  return (
    <EmptyState
      images={['spiral-calendar', 'flexed-biceps', 'stopwatch']}
      title="No sessions yet"
      message="Each session you finish is kept here, set by set."
    >
      <Button label="Back to Train" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function SessionHistoryScreen() {
  const logs = useAppSelector(selectSessionLogs);
  return (
    <Screen header={<StackHeader title="Past sessions" />} isScrollable={false}>
      <MonthlyList
        items={logs}
        getDate={log => log.date}
        renderRow={log => <SessionRow log={log} />}
        emptyState={<EmptyHistory />}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  date: {
    minWidth: 46,
    padding: SPACING.tiny,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.brandTint,
  },
  skippedDate: { backgroundColor: colors.cardBorder },
}));
