import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen, useScreenContentStyle } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/common/formatDate';
import { formatCount, formatNumber } from '../../domain/common/formatNumber';
import { calculateVolumeKg, countDoneSets, hasDoneSets } from '../../domain/training/sets';
import type { SessionLog } from '../../domain/training/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectHistoryMonths } from '../../store/training/selectors';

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
      title={`${log.name} · week ${log.position.week}`}
      subtitle={isSkipped ? 'Skipped' : `${log.isDeload ? 'Deload · ' : ''}${totals}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: log.id })}
    />
  );
});

/** `logs` is one month of the history: not empty, and oldest first. */
const MonthSection = memo(function MonthSectionContent({ logs }: { logs: SessionLog[] }) {
  return (
    <Column gap={SPACING.small}>
      <SectionHeader
        title={formatDate(logs[0]!.date, 'monthYear')}
        trailing={<Badge label={formatCount(logs.filter(hasDoneSets).length, 'session')} />}
      />
      <ListCard>{logs.map(log => <SessionRow key={log.id} log={log} />).reverse()}</ListCard>
    </Column>
  );
});

const renderMonth = ({ item }: ListRenderItemInfo<SessionLog[]>) => <MonthSection logs={item} />;
const getMonthKey = (logs: SessionLog[]) => logs[0]!.id;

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
  const months = useAppSelector(selectHistoryMonths);
  const contentStyle = useScreenContentStyle();
  return (
    <Screen header={<StackHeader title="Past sessions" />} isScrollable={false}>
      <FlatList
        data={months}
        renderItem={renderMonth}
        keyExtractor={getMonthKey}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={5}
        ListEmptyComponent={EmptyHistory}
        contentContainerStyle={contentStyle}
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
