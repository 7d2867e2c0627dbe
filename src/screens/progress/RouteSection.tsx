import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RouteTimeline } from '../../components/progress/RouteTimeline';
import { SectionHeader } from '../../components/SectionHeader';
import { canSkipCut } from '../../domain/route/editRoute';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectCurrentPhase, selectPhases } from '../../store/route/selectors';
import { skipCut } from '../../store/route/thunks';

export function RouteSection() {
  const dispatch = useAppDispatch();
  const phases = useAppSelector(selectPhases);
  const phase = useAppSelector(selectCurrentPhase);
  const { goalWeightKg } = useAppSelector(selectProfile);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSkip() {
    setIsConfirming(false);
    dispatch(skipCut());
  }

  return (
    <>
      <SectionHeader title="Your route" />
      <RouteTimeline phases={phases}>
        {phase.type === 'cut' && canSkipCut(phases, goalWeightKg) && (
          <Button
            compact
            variant="secondary"
            label="Skip this cut"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RouteTimeline>
      {isConfirming && (
        <ConfirmSheet
          title="Skip this cut?"
          message="Your route will head straight for your goal from today, with new daily targets."
          confirmLabel="Skip cut"
          onConfirm={confirmSkip}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
