import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import {
  selectCurrentSession,
  selectDayStatus,
  selectLatestLog,
} from '../../store/training/selectors';
import { BetweenSessions } from './BetweenSessions';
import { FinishedYear } from './FinishedYear';
import { ProgramOverview } from './ProgramOverview';
import { RestTimer } from './RestTimer';
import { SessionLogger } from './SessionLogger';
import { SessionSummarySheet } from './SessionSummarySheet';
import { TrainHeader } from './TrainHeader';

export function TrainScreen() {
  const { clock, haptics } = useServices();
  const status = useAppSelector(selectDayStatus);
  const session = useAppSelector(selectCurrentSession);
  const latestLog = useAppSelector(selectLatestLog);
  const [restEndTime, setRestEndTime] = useState<number | null>(null);
  const [finishedSessionId, setFinishedSessionId] = useState<string | null>(null);
  const isLogging = status === 'due' || status === 'inProgress';
  const isResting = status === 'inProgress' && restEndTime !== null;

  const setRestSeconds = useCallback(
    (seconds: number) =>
      setRestEndTime(seconds > 0 ? clock.getNow().getTime() + seconds * 1000 : null),
    [clock],
  );

  function showSummary(sessionId: string) {
    haptics.play('success');
    setRestEndTime(null);
    setFinishedSessionId(sessionId);
  }

  // A new key resets the scroll offset and the expanded exercise.
  const contentKey = isLogging ? session?.name : status;
  return (
    <Column fill>
      <Screen key={contentKey} header={<TrainHeader />}>
        {!session && <FinishedYear />}
        {session && !isLogging && <BetweenSessions nextSession={session} />}
        {session && isLogging && (
          <SessionLogger session={session} onRest={setRestSeconds} onFinished={showSummary} />
        )}
        <ProgramOverview />
        {isResting && <View style={styles.timerClearance} />}
      </Screen>
      {isResting && <RestTimer endTime={restEndTime} onChange={setRestSeconds} />}
      {latestLog?.id === finishedSessionId && (
        <SessionSummarySheet log={latestLog} onClose={() => setFinishedSessionId(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  timerClearance: { height: TOUCH_TARGET_SIZE },
});
