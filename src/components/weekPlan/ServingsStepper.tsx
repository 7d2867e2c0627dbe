import { formatServings } from '../../domain/common/formatNumber';
import { MAXIMUM_SERVINGS } from '../../domain/reply/limits';
import { SERVINGS_STEP } from '../../domain/weekPlan/plannedMeals';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Stepper } from '../Stepper';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
}

/** Sets the servings of one slot. */
export function ServingsStepper({ servings, onChange }: ServingsStepperProps) {
  return (
    <Row wrap justify="space-between">
      <AppText variant="label">Amount</AppText>
      <Stepper
        name="servings"
        value={servings}
        step={SERVINGS_STEP}
        minimum={SERVINGS_STEP}
        maximum={MAXIMUM_SERVINGS}
        formatValue={formatServings}
        onChange={onChange}
      />
    </Row>
  );
}
