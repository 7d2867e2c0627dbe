import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../components/Screen';
import { StepFrame } from '../../components/StepFrame';
import { WIZARD_STEPS, type WizardStep } from '../../domain/wizard/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { stepChanged } from '../../store/wizard/wizardSlice';

interface WizardFrameProps extends Omit<ScreenProps, 'header'> {
  step: WizardStep;
}

/** Closing keeps the draft, so it asks no question. */
export function WizardFrame({ step, ...frameProps }: WizardFrameProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const previousStep = WIZARD_STEPS[stepIndex - 1];
  const closeWizard = () => navigation.goBack();
  return (
    <StepFrame
      stepIndex={stepIndex}
      stepCount={WIZARD_STEPS.length}
      onBack={previousStep ? () => dispatch(stepChanged(previousStep)) : closeWizard}
      onClose={previousStep && closeWizard}
      {...frameProps}
    />
  );
}
