import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useScrollToOffset } from '../../hooks/useScrollToOffset';
import { useServices } from '../../hooks/useServices';
import {
  selectCurrentSession,
  selectDayStatus,
  selectLatestLog,
} from '../../store/training/selectors';
import { endSession } from '../../store/training/thunks';
import { BetweenSessions } from './BetweenSessions';
import { ExerciseList } from './ExerciseList';
import { FinishedYear } from './FinishedYear';
import { ProgramOverview } from './ProgramOverview';
import { SessionBar } from './SessionBar';
import { SessionNotices } from './SessionNotices';
import { SessionSummarySheet } from './SessionSummarySheet';
import { TrainHeader } from './TrainHeader';
import { WeekCard } from './WeekCard';

export function TrainScreen() {
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const status = useAppSelector(selectDayStatus);
  const session = useAppSelector(selectCurrentSession);
  const latestLog = useAppSelector(selectLatestLog);
  const [restEndTime, setRestEndTime] = useState<number | null>(null);
  const [finishedSessionId, setFinishedSessionId] = useState<string | null>(null);
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  const isLogging = status === 'due' || status === 'inProgress';

  const setRestSeconds = useCallback(
    (seconds: number) =>
      setRestEndTime(seconds > 0 ? clock.getNow().getTime() + seconds * 1000 : null),
    [clock],
  );

  function finishSession() {
    haptics.play('success');
    setRestEndTime(null);
    setFinishedSessionId(dispatch(endSession()));
  }

  // A new key resets the scroll offset and the expanded exercise.
  const contentKey = isLogging ? session?.name : status;
  return (
    <Column fill>
      <Screen key={contentKey} header={<TrainHeader />} scrollViewRef={scrollViewRef}>
        {!session && <FinishedYear />}
        {session && !isLogging && <BetweenSessions nextSession={session} />}
        {session && isLogging && (
          <>
            <WeekCard title={session.name} week={session.position.week} />
            <SessionNotices session={session} />
            <ExerciseList session={session} onRest={setRestSeconds} onExpanded={scrollToOffset} />
          </>
        )}
        {status === 'due' && (
          <Button
            variant="text"
            icon="play-skip-forward-outline"
            label="Skip this session"
            onPress={() => dispatch(endSession())}
          />
        )}
        <ProgramOverview />
      </Screen>
      {session && status === 'inProgress' && (
        <SessionBar
          session={session}
          restEndTime={restEndTime}
          onRest={setRestSeconds}
          onFinish={finishSession}
        />
      )}
      {latestLog?.id === finishedSessionId && (
        <SessionSummarySheet log={latestLog} onClose={() => setFinishedSessionId(null)} />
      )}
    </Column>
  );
}
