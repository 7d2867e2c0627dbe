import { memo, useCallback, useRef, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { findExercise } from '../../domain/training/exercises';
import { formatPrescription } from '../../domain/training/formatTraining';
import {
  countDoneSets,
  findUnfinishedExerciseIndex,
  type SetEdit,
} from '../../domain/training/sets';
import type { ExerciseLog, Session } from '../../domain/training/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { editSet } from '../../store/training/thunks';
import { ExerciseCard } from './ExerciseCard';

interface CollapsedExerciseProps {
  exercise: ExerciseLog;
  exerciseIndex: number;
  onExpand: (exerciseIndex: number) => void;
}

const CollapsedExercise = memo(function CollapsedExerciseContent(props: CollapsedExerciseProps) {
  const { exercise, exerciseIndex, onExpand } = props;
  const doneCount = countDoneSets([exercise]);
  const isFinished = doneCount === exercise.sets.length;
  return (
    <ListRow
      title={exercise.name}
      subtitle={formatPrescription(exercise)}
      onPress={() => onExpand(exerciseIndex)}
      trailing={
        <Row>
          <AppText variant="small" color={isFinished ? 'brand' : 'secondaryText'}>
            {doneCount} of {exercise.sets.length}
          </AppText>
          <Icon
            name={isFinished ? 'checkmark-circle' : 'chevron-down'}
            color={isFinished ? 'brand' : 'secondaryText'}
          />
        </Row>
      }
    />
  );
});

interface ExerciseListProps {
  session: Session;
  /** Called after a set is ticked. `restSeconds` is 0 after the session's last set. */
  onRest: (restSeconds: number) => void;
  /** Called with the offset of a newly expanded exercise in the parent view. */
  onExpanded: (offsetY: number) => void;
}

/** One exercise is expanded at a time. Ticking its last set expands the next unfinished one. */
export function ExerciseList({ session, onRest, onExpanded }: ExerciseListProps) {
  const dispatch = useAppDispatch();
  const [expandedIndex, setExpandedIndex] = useState(() =>
    findUnfinishedExerciseIndex(session.exercises),
  );
  const reportedIndexRef = useRef(expandedIndex);

  function handleCardLayout({ nativeEvent }: LayoutChangeEvent) {
    if (reportedIndexRef.current !== expandedIndex) {
      reportedIndexRef.current = expandedIndex;
      onExpanded(nativeEvent.layout.y);
    }
  }

  const handleEdit = useCallback(
    (edit: SetEdit) => {
      const { exercises } = dispatch(editSet(edit));
      if (edit.changes.done) {
        const nextIndex = findUnfinishedExerciseIndex(exercises, edit.exerciseIndex);
        const restSeconds = findExercise(exercises[edit.exerciseIndex]!.exerciseId)?.restSeconds;
        setExpandedIndex(nextIndex);
        onRest(nextIndex === null ? 0 : (restSeconds ?? 0));
      }
    },
    [dispatch, onRest],
  );

  const rows = session.exercises.map((exercise, index) => (
    <CollapsedExercise
      key={exercise.exerciseId}
      exercise={exercise}
      exerciseIndex={index}
      onExpand={setExpandedIndex}
    />
  ));
  if (expandedIndex === null) {
    return <ListCard>{rows}</ListCard>;
  }
  return (
    <>
      {expandedIndex > 0 && <ListCard>{rows.slice(0, expandedIndex)}</ListCard>}
      <View key={expandedIndex} onLayout={handleCardLayout}>
        <ExerciseCard
          exercise={session.exercises[expandedIndex]!}
          exerciseIndex={expandedIndex}
          isDeload={session.isDeload}
          onEdit={handleEdit}
        />
      </View>
      {expandedIndex < rows.length - 1 && <ListCard>{rows.slice(expandedIndex + 1)}</ListCard>}
    </>
  );
}
