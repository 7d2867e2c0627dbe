import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RoutePreviewCards } from '../../components/profile/RoutePreviewCards';
import { StepFrame, StepTitle } from '../../components/StepFrame';
import { formatDate } from '../../domain/common/formatDate';
import { formatNumber } from '../../domain/common/formatNumber';
import { previewFirstRoute } from '../../domain/profile/previewFirstRoute';
import type { ProfileAnswers } from '../../domain/profile/profileForm';
import { getCurrentPhase, getGoalDate } from '../../domain/route/phases';
import type { PhaseType } from '../../domain/route/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { createProfile } from '../../store/profile/thunks';
import { selectToday } from '../../store/today/todaySlice';
import { STEP_COUNT } from './questionSteps';

const START_LABELS: Record<PhaseType, string> = {
  bulk: 'Start my bulk',
  cut: 'Start my cut',
  maintain: 'Start maintaining',
};

export function RouteStep({ answers, onBack }: { answers: ProfileAnswers; onBack: () => void }) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const preview = previewFirstRoute(answers, useAppSelector(selectToday));
  const phaseType = getCurrentPhase(preview.phases).type;
  const goal = `${formatNumber(answers.profile.goalWeightKg, 2)}\u00A0kg`;

  function handleStart() {
    haptics.play('success');
    dispatch(createProfile(answers));
  }

  return (
    <StepFrame
      stepIndex={STEP_COUNT - 1}
      stepCount={STEP_COUNT}
      onBack={onBack}
      footer={<Button fill label={START_LABELS[phaseType]} onPress={handleStart} />}
    >
      {phaseType === 'maintain' ? (
        <StepTitle title={`Holding at ${goal}`}>You’re already at your goal.</StepTitle>
      ) : (
        <StepTitle title={`Your route to ${goal}`}>
          <AppText color="secondaryText">
            You should get there around{' '}
            <AppText variant="label">
              {formatDate(getGoalDate(preview.phases), 'monthYear')}
            </AppText>
            .
          </AppText>
        </StepTitle>
      )}
      <RoutePreviewCards preview={preview} />
      <AppText variant="small" color="secondaryText" align="center">
        These are estimates, not medical advice. They adjust as you weigh in.
      </AppText>
    </StepFrame>
  );
}
