import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { StepFrame, StepTitle } from '../../components/StepFrame';
import {
  INITIAL_PROFILE_FORM,
  suggestGoal,
  type ProfileField,
} from '../../domain/profile/profileForm';
import { useServices } from '../../hooks/useServices';
import { QUESTION_STEPS, STEP_COUNT } from './questionSteps';
import { RouteStep } from './RouteStep';
import { WelcomeStep } from './WelcomeStep';

const WELCOME_STEP_INDEX = -1;

export function OnboardingScreen() {
  const { haptics } = useServices();
  const form = useProfileForm(INITIAL_PROFILE_FORM);
  const [stepIndex, setStepIndex] = useState(WELCOME_STEP_INDEX);
  const [suggestedGoal, setSuggestedGoal] = useState(INITIAL_PROFILE_FORM.goalWeightKg);
  const step = QUESTION_STEPS[stepIndex];

  function showStep(nextStepIndex: number) {
    Keyboard.dismiss();
    setStepIndex(nextStepIndex);
  }

  /** Keeps a goal that the user has changed. */
  function updateSuggestedGoal() {
    if (form.values.goalWeightKg === suggestedGoal) {
      const goalWeightKg = suggestGoal(form.values);
      setSuggestedGoal(goalWeightKg);
      form.updateValues({ goalWeightKg });
    }
  }

  function submitStep(fields: readonly ProfileField[]) {
    if (!form.validateFields(fields)) {
      haptics.play('warning');
      return;
    }
    if (fields.includes('weightKg')) {
      updateSuggestedGoal();
    }
    showStep(stepIndex + 1);
  }

  if (stepIndex === QUESTION_STEPS.length && form.answers) {
    return <RouteStep answers={form.answers} onBack={() => showStep(stepIndex - 1)} />;
  }
  if (!step) {
    return <WelcomeStep onStart={() => showStep(0)} />;
  }
  return (
    <StepFrame
      stepIndex={stepIndex}
      stepCount={STEP_COUNT}
      onBack={() => showStep(stepIndex - 1)}
      footer={<Button fill label="Continue" onPress={() => submitStep(step.fields)} />}
    >
      <StepTitle title={step.title}>{step.subtitle}</StepTitle>
      <step.Question form={form} />
    </StepFrame>
  );
}
