import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { formatSet } from '../../domain/training/formatTraining';
import type { SetEdit } from '../../domain/training/sets';
import type { ExerciseLog, SetLog } from '../../domain/training/types';
import { SetRow } from './SetRow';
import { SET_TABLE_FONT_SCALE, setTableStyles } from './setTableLayout';

interface SetTableProps {
  exercise: ExerciseLog;
  exerciseIndex: number;
  /** The heading of the read-only column. */
  referenceTitle: string;
  getReferenceSet: (setIndex: number) => Pick<SetLog, 'weightKg' | 'reps'> | undefined;
  onEdit: (edit: SetEdit) => void;
}

export function SetTable(props: SetTableProps) {
  const { exercise, exerciseIndex, referenceTitle, getReferenceSet, onEdit } = props;
  const columns = [
    { title: 'Set', style: setTableStyles.setNumber },
    { title: referenceTitle, style: setTableStyles.reference },
    { title: exercise.isBodyweight ? 'Added kg' : 'kg', style: setTableStyles.weight },
    { title: 'Reps', style: setTableStyles.reps },
  ];
  return (
    <Column gap={6}>
      <Row style={setTableStyles.row}>
        {columns.map(({ title, style }) => (
          <AppText
            key={title}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={SET_TABLE_FONT_SCALE}
            style={style}
          >
            {title}
          </AppText>
        ))}
        <View style={setTableStyles.checkbox} />
      </Row>
      {exercise.sets.map((set, setIndex) => {
        const referenceSet = getReferenceSet(setIndex);
        return (
          <SetRow
            key={setIndex}
            exerciseName={exercise.name}
            exerciseIndex={exerciseIndex}
            setIndex={setIndex}
            set={set}
            referenceText={referenceSet ? formatSet(referenceSet) : '–'}
            onEdit={onEdit}
          />
        );
      })}
    </Column>
  );
}
