import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { capitalizeText } from '../../domain/common/text';
import {
  formatPrescription,
  formatSetProgress,
  formatUpcomingDay,
} from '../../domain/training/formatTraining';
import { hasDoneSets } from '../../domain/training/sets';
import type { Session, SessionLog } from '../../domain/training/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectLatestLog, selectNextTrainingDate } from '../../store/training/selectors';
import { reopenSession, startSession } from '../../store/training/thunks';
import { WeekCard } from './WeekCard';

function EndedSessionState({ log }: { log: SessionLog }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return hasDoneSets(log) ? (
    <EmptyState
      images={['flexed-biceps', 'fire', 'glass-of-milk']}
      title={`${log.name} is done`}
      message={`${formatSetProgress(log)} logged. Now for the other half: eat well and sleep.`}
    >
      <Button
        variant="secondary"
        label="View session"
        onPress={() => navigation.navigate('SessionDetail', { sessionId: log.id })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      images={['tear-off-calendar', 'running-shoe', 'seedling']}
      tint="breakfastTint"
      title={`${log.name} was skipped`}
      message="No harm done. Your loads stay where they were."
    >
      <Button
        variant="secondary"
        label="Undo skip"
        onPress={() => dispatch(reopenSession(log.id))}
      />
    </EmptyState>
  );
}

/** A rest day, or the remainder of a day on which a session was finished or skipped. */
export function BetweenSessions({ nextSession }: { nextSession: Session }) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const nextDate = useAppSelector(selectNextTrainingDate);
  const latestLog = useAppSelector(selectLatestLog);
  const todayLog = latestLog?.date === today ? latestLog : undefined;
  const startButton = (
    <Button
      variant="secondary"
      label={`Do ${nextSession.name} today`}
      onPress={() => dispatch(startSession())}
    />
  );
  return (
    <>
      <WeekCard title={todayLog ? 'This week' : 'Rest day'} week={nextSession.position.week} />
      {todayLog ? (
        <EndedSessionState log={todayLog} />
      ) : (
        <EmptyState
          images={['person-in-lotus-position', 'crescent-moon', 'glass-of-milk']}
          tint="snackTint"
          title="Muscle grows while you rest"
          message="Eat as much as on a training day. If you missed a session, you can catch up today."
        >
          {startButton}
        </EmptyState>
      )}
      <SectionHeader
        title={`Next: ${nextSession.name}`}
        trailing={
          <AppText variant="small" color="secondaryText">
            {capitalizeText(formatUpcomingDay(nextDate, today))}
          </AppText>
        }
      />
      <ListCard>
        {nextSession.exercises.map(exercise => (
          <ListRow
            key={exercise.exerciseId}
            title={exercise.name}
            subtitle={formatPrescription(exercise)}
          />
        ))}
      </ListCard>
      {todayLog && startButton}
    </>
  );
}
