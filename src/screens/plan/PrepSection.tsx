import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { CheckCircle } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { NoticeCard } from '../../components/NoticeCard';
import { ProgressSummary } from '../../components/weekPlan/ProgressSummary';
import { SPACING } from '../../constants/layout';
import { formatMinutes } from '../../domain/common/formatNumber';
import { calculatePrepMinutes, isParallelStep } from '../../domain/weekPlan/prep';
import type { PrepStep, WeekPlan } from '../../domain/weekPlan/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { togglePrepStep } from '../../store/weekPlans/checklistThunks';

interface PrepRowProps {
  weekPlanId: string;
  step: PrepStep;
  stepIndex: number;
}

const PrepRow = memo(function PrepRowView({ weekPlanId, step, stepIndex }: PrepRowProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  function toggleStep() {
    haptics.play('selection');
    dispatch(togglePrepStep(weekPlanId, step.id));
  }

  return (
    <Touchable role="checkbox" aria-checked={step.done} onPress={toggleStep} style={styles.row}>
      <CheckCircle isChecked={step.done} />
      <Column fill gap={2}>
        <Row wrap gap={SPACING.tiny}>
          <AppText variant="small" color="secondaryText" style={styles.stepNumber}>
            Step {stepIndex + 1}
            {step.minutes > 0 && ` · ${formatMinutes(step.minutes)}`}
          </AppText>
          {isParallelStep(step, stepIndex) && (
            <Badge icon="git-branch-outline" label={`While step ${stepIndex} cooks`} />
          )}
        </Row>
        <AppText color={step.done ? 'secondaryText' : 'primaryText'}>{step.text}</AppText>
      </Column>
    </Touchable>
  );
});

export function PrepSection({ plan }: { plan: WeekPlan }) {
  const { prep } = plan;
  if (prep.length === 0) {
    return (
      <EmptyState
        images={['cook', 'timer-clock', 'carrot']}
        tint="dinnerTint"
        title="No prep this week"
        message="This plan came without a prep session. Open a meal under Week to cook it fresh."
      />
    );
  }
  const doneCount = prep.filter(step => step.done).length;
  const isFinished = doneCount === prep.length;
  return (
    <>
      <ProgressSummary
        figure={formatMinutes(calculatePrepMinutes(prep))}
        suffix="in total"
        status={isFinished ? 'All done' : `${doneCount} of ${prep.length}`}
        progress={{ label: 'Prep steps', value: doneCount, maximum: prep.length }}
      />
      <ListCard>
        {prep.map((step, stepIndex) => (
          <PrepRow key={step.id} weekPlanId={plan.id} step={step} stepIndex={stepIndex} />
        ))}
      </ListCard>
      {isFinished && (
        <NoticeCard
          image="party-popper"
          title="Prep is finished"
          message="The week’s cooking is behind you. All that’s left is eating it."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.betweenCards, paddingVertical: SPACING.betweenCards },
  stepNumber: { marginRight: SPACING.tiny },
});
