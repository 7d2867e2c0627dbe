import { useEffect, type ComponentType } from 'react';
import type { WizardStep } from '../../domain/wizard/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectWizardStep } from '../../store/wizard/selectors';
import { wizardClosed, wizardOpened } from '../../store/wizard/wizardSlice';
import { PasteStep } from './paste/PasteStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './preview/PreviewStep';
import { PromptStep } from './PromptStep';

const STEP_COMPONENTS: Record<WizardStep, ComponentType> = {
  pick: PickStep,
  prompt: PromptStep,
  paste: PasteStep,
  preview: PreviewStep,
};

export function WizardScreen() {
  const dispatch = useAppDispatch();
  const Step = STEP_COMPONENTS[useAppSelector(selectWizardStep)];

  useEffect(() => {
    dispatch(wizardOpened());
    return () => {
      dispatch(wizardClosed());
    };
  }, [dispatch]);

  return <Step />;
}
