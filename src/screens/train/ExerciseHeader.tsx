import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { formatPrescription } from '../../domain/training/formatTraining';
import type { ExerciseLog } from '../../domain/training/types';

export function ExerciseHeader({ exercise, badge }: { exercise: ExerciseLog; badge?: ReactNode }) {
  return (
    <Row wrap justify="space-between">
      <Column style={styles.text}>
        <AppText role="heading" variant="subheading">
          {exercise.name}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {formatPrescription(exercise)}
        </AppText>
      </Column>
      {badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
