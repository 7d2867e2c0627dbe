import { StyleSheet } from 'react-native';
import { clamp } from '../domain/common/numbers';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface StepperProps {
  /** The quantity's name in the buttons' labels: `servings` gives “More servings”. */
  name: string;
  value: number;
  step: number;
  minimum: number;
  maximum: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Moves `value` to the next multiple of `step` in either direction. */
export function Stepper({
  name,
  value,
  step,
  minimum,
  maximum,
  formatValue,
  onChange,
}: StepperProps) {
  const changeToStepCount = (stepCount: number) =>
    onChange(clamp(stepCount * step, minimum, maximum));
  return (
    <Row>
      <IconButton
        icon="remove"
        label={`Fewer ${name}`}
        disabled={value <= minimum}
        onPress={() => changeToStepCount(Math.ceil(value / step) - 1)}
      />
      <AppText aria-live="polite" variant="label" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="add"
        label={`More ${name}`}
        disabled={value >= maximum}
        onPress={() => changeToStepCount(Math.floor(value / step) + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 88, flexShrink: 1 },
});
