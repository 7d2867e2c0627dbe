import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ImageName } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import {
  formatExerciseSummary,
  formatSetProgress,
  formatUpcomingDay,
} from '../../domain/training/formatTraining';
import type { DayStatus } from '../../domain/training/schedule';
import type { Session } from '../../domain/training/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { selectToday } from '../../store/today/todaySlice';
import {
  selectCurrentSession,
  selectDayStatus,
  selectLatestLog,
  selectNextTrainingDate,
} from '../../store/training/selectors';
import { ArtworkTile } from '../Artwork';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { SetProgressBar } from './SetProgressBar';

const STATUS_IMAGES: Record<DayStatus, ImageName> = {
  due: 'person-lifting-weights',
  inProgress: 'person-lifting-weights',
  finished: 'flexed-biceps',
  skipped: 'tear-off-calendar',
  rest: 'crescent-moon',
  yearFinished: 'trophy',
};
const ACTION_LABELS: Partial<Record<DayStatus, string>> = { due: 'Start', inProgress: 'Resume' };

function useWorkoutText(status: DayStatus, session: Session | null) {
  const today = useAppSelector(selectToday);
  const nextDate = useAppSelector(selectNextTrainingDate);
  const latestLog = useAppSelector(selectLatestLog);
  if (!session) {
    return { overline: 'Training', title: 'Year complete', subtitle: 'Ready for another?' };
  }
  if (status === 'due') {
    const overline = session.isDeload ? 'Today’s deload' : 'Today’s workout';
    return { overline, title: session.name, subtitle: formatExerciseSummary(session) };
  }
  if (status === 'inProgress') {
    return { overline: 'In progress', title: session.name, subtitle: formatSetProgress(session) };
  }
  const subtitle = `${session.name} is next, ${formatUpcomingDay(nextDate, today)}`;
  if (status === 'rest' || !latestLog) {
    return { overline: 'Training', title: 'Rest day', subtitle };
  }
  const overline = status === 'finished' ? 'Done today' : 'Skipped today';
  return { overline, title: latestLog.name, subtitle };
}

export function WorkoutCard() {
  const navigation = useNavigation();
  const status = useAppSelector(selectDayStatus);
  const session = useAppSelector(selectCurrentSession);
  const text = useWorkoutText(status, session);
  const isTextLarge = useIsTextLarge();
  const actionLabel = ACTION_LABELS[status];
  const openTrainTab = () => navigation.navigate('Tabs', { screen: 'Train' });
  const actionButton = actionLabel ? (
    <Button
      compact
      variant="secondary"
      label={actionLabel}
      aria-label={`${actionLabel} ${text.title}`}
      onPress={openTrainTab}
    />
  ) : undefined;
  return (
    <Card style={styles.card}>
      <ListRow
        {...text}
        leading={
          <ArtworkTile
            name={STATUS_IMAGES[status]}
            size={52}
            tint={status === 'rest' ? 'snackTint' : 'lunchTint'}
          />
        }
        onPress={actionLabel ? undefined : openTrainTab}
        trailing={isTextLarge ? undefined : actionButton}
      />
      {session && status === 'inProgress' && (
        <Column style={styles.footerRow}>
          <SetProgressBar session={session} />
        </Column>
      )}
      {isTextLarge && actionButton && <Column style={styles.footerRow}>{actionButton}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.tiny },
  footerRow: { paddingBottom: 10 },
});
