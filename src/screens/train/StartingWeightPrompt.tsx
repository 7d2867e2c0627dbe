import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatLoad } from '../../domain/training/formatTraining';
import { SET_WEIGHT_RULE } from '../../domain/training/sets';
import type { ExerciseLog } from '../../domain/training/types';
import { createThemedStyles } from '../../hooks/useTheme';

interface StartingWeightPromptProps {
  exercise: ExerciseLog;
  onChange: (setIndex: number, weightKg: number) => void;
}

/** The stepper changes the first set that is not done, and the later sets follow it. */
export function StartingWeightPrompt({ exercise, onChange }: StartingWeightPromptProps) {
  const styles = useStyles();
  const setIndex = exercise.sets.findIndex(set => !set.done);
  const set = exercise.sets[setIndex];
  if (!set) {
    return null;
  }
  return (
    <Column gap={SPACING.small} align="center" style={styles.prompt}>
      <Column>
        <AppText variant="label" align="center">
          What’s your starting weight?
        </AppText>
        <AppText variant="small" color="secondaryText" align="center">
          We suggest {formatLoad(exercise.targetKg, exercise)}. Keep it light, with about three reps
          to spare.
        </AppText>
      </Column>
      <Stepper
        name="kilograms"
        value={set.weightKg}
        step={exercise.incrementKg}
        minimum={SET_WEIGHT_RULE.minimum}
        maximum={SET_WEIGHT_RULE.maximum}
        formatValue={weightKg => formatLoad(weightKg, exercise)}
        onChange={weightKg => onChange(setIndex, weightKg)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  prompt: {
    padding: SPACING.betweenCards,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.brandTint,
  },
}));
