import { useCallback } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { formatDate } from '../../domain/common/formatDate';
import { hasDoneSets, type SetEdit } from '../../domain/training/sets';
import type { SessionLog } from '../../domain/training/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import {
  selectCanReopenSession,
  selectLoadChanges,
  selectSessionLogById,
} from '../../store/training/selectors';
import { correctSet, reopenSession } from '../../store/training/thunks';
import { ExerciseHeader } from './ExerciseHeader';
import { LoadChangeBadge } from './LoadChangeBadge';
import { SessionStats } from './SessionStats';
import { SetTable } from './SetTable';

function LoggedExercises({ log }: { log: SessionLog }) {
  const dispatch = useAppDispatch();
  const changes = useAppSelector(state => selectLoadChanges(state, log));
  const handleEdit = useCallback(
    (edit: SetEdit) => dispatch(correctSet(log.id, edit)),
    [dispatch, log.id],
  );
  return log.exercises.map((exercise, exerciseIndex) => {
    const change = changes.find(candidate => candidate.exercise === exercise);
    return (
      <Card key={exercise.exerciseId}>
        <ExerciseHeader
          exercise={exercise}
          badge={change && <LoadChangeBadge change={change} prefix="Next " />}
        />
        <SetTable
          exercise={exercise}
          exerciseIndex={exerciseIndex}
          referenceTitle="Planned"
          getReferenceSet={() => ({ weightKg: exercise.targetKg, reps: exercise.reps })}
          onEdit={handleEdit}
        />
      </Card>
    );
  });
}

export function SessionDetailScreen({ route, navigation }: RootScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const dispatch = useAppDispatch();
  const log = useAppSelector(state => selectSessionLogById(state, sessionId));
  const canReopen = useAppSelector(state => selectCanReopenSession(state, sessionId));
  if (!log) {
    // Reopening removes the log while this screen is still animating out.
    return null;
  }

  function reopenInTrain() {
    navigation.popTo('Tabs', { screen: 'Train' });
    dispatch(reopenSession(sessionId));
  }

  const week = `Week ${log.position.week}${log.isDeload ? ' · deload' : ''}`;
  return (
    <Screen header={<StackHeader title={log.name} trailing={<Badge label={week} />} />}>
      <AppText variant="label" color="secondaryText">
        {formatDate(log.date, 'weekday')}, {formatDate(log.date, 'day')}{' '}
        {formatDate(log.date, 'monthYear')}
      </AppText>
      {hasDoneSets(log) && <SessionStats session={log} />}
      <Banner
        tone="neutral"
        icon="create-outline"
        title={hasDoneSets(log) ? 'Spotted a mistake?' : 'You skipped this session'}
        message="Change or tick any set. It’s saved at once, and your loads follow."
      />
      <LoggedExercises log={log} />
      {canReopen && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label="Reopen session"
          onPress={reopenInTrain}
        />
      )}
    </Screen>
  );
}
