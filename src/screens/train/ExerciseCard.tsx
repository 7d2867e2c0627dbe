import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { formatSignedKg } from '../../domain/common/formatNumber';
import { findExercise, MAIN_LIFTS } from '../../domain/training/exercises';
import { formatSeconds } from '../../domain/training/formatTraining';
import { calculateChangeSinceLastKg } from '../../domain/training/loadChanges';
import type { SetEdit } from '../../domain/training/sets';
import type { ExerciseLog } from '../../domain/training/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLifts } from '../../store/training/selectors';
import { ExerciseHeader } from './ExerciseHeader';
import { SetTable } from './SetTable';
import { StartingWeightPrompt } from './StartingWeightPrompt';

function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} color="brand" />
      <AppText variant="small" color="secondaryText" style={styles.noteText}>
        {text}
      </AppText>
    </Row>
  );
}

function ExerciseNotes({ exerciseId }: { exerciseId: string }) {
  const exercise = findExercise(exerciseId);
  if (!exercise) {
    return null;
  }
  const rest = `${formatSeconds(exercise.restSeconds)} between sets.`;
  return (
    <>
      <Divider />
      <Column gap={SPACING.tiny}>
        <Note icon="bulb-outline" text={exercise.cue} />
        <Note
          icon="timer-outline"
          text={
            MAIN_LIFTS.includes(exercise)
              ? `Warm up with two lighter sets, then rest ${rest}`
              : `Rest ${rest}`
          }
        />
        {exercise.equipment === 'dumbbell' && (
          <Note icon="barbell-outline" text="Log the weight of one dumbbell." />
        )}
      </Column>
    </>
  );
}

interface ExerciseCardProps {
  exercise: ExerciseLog;
  exerciseIndex: number;
  isDeload: boolean;
  onEdit: (edit: SetEdit) => void;
}

/** The expanded exercise of the current session. */
export function ExerciseCard({ exercise, exerciseIndex, isDeload, onEdit }: ExerciseCardProps) {
  const lift = useAppSelector(selectLifts)[exercise.exerciseId];
  const changeKg = isDeload ? 0 : calculateChangeSinceLastKg(exercise, lift);
  const badge = changeKg !== 0 && (
    <Badge
      tone={changeKg > 0 ? 'brand' : 'warning'}
      icon={changeKg > 0 ? 'trending-up' : 'trending-down'}
      label={formatSignedKg(changeKg)}
    />
  );

  function getLastSet(setIndex: number) {
    const set = lift?.lastSession.sets[setIndex];
    return set?.done ? set : undefined;
  }

  return (
    <Card>
      <ExerciseHeader exercise={exercise} badge={badge} />
      {!lift?.workingLoad && (
        <StartingWeightPrompt
          exercise={exercise}
          onChange={(setIndex, weightKg) =>
            onEdit({ exerciseIndex, setIndex, changes: { weightKg } })
          }
        />
      )}
      <SetTable
        exercise={exercise}
        exerciseIndex={exerciseIndex}
        referenceTitle="Last time"
        getReferenceSet={getLastSet}
        onEdit={onEdit}
      />
      <ExerciseNotes exerciseId={exercise.exerciseId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  noteText: { flex: 1 },
});
