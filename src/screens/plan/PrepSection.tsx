import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CheckCircle } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { ListCardRow } from '../../components/ListCardRow';
import { NoticeCard } from '../../components/NoticeCard';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ProgressSummary } from '../../components/weekPlan/ProgressSummary';
import { SPACING } from '../../constants/layout';
import { formatMinutes } from '../../domain/common/formatNumber';
import { calculatePrepMinutes, isParallelStep } from '../../domain/weekPlan/prep';
import type { PrepStep, WeekPlan } from '../../domain/weekPlan/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { togglePrepStep } from '../../store/weekPlans/checklistThunks';
import { useChecklistProps } from './useChecklistProps';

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

function PrepSummary({ steps }: { steps: readonly PrepStep[] }) {
  const doneCount = steps.filter(step => step.done).length;
  return (
    <ProgressSummary
      figure={formatMinutes(calculatePrepMinutes(steps))}
      suffix="in total"
      status={doneCount === steps.length ? 'All done' : `${doneCount} of ${steps.length}`}
      progress={{ label: 'Prep steps', value: doneCount, maximum: steps.length }}
    />
  );
}

interface PrepSectionProps {
  plan: WeekPlan;
  /** Scrolls with the list, above the summary. */
  header: ReactNode;
}

export function PrepSection({ plan, header }: PrepSectionProps) {
  const checklistProps = useChecklistProps();
  const { prep } = plan;
  const isEmpty = prep.length === 0;
  const isFinished = !isEmpty && prep.every(step => step.done);
  return (
    <FlatList
      {...checklistProps}
      data={prep}
      renderItem={({ item, index }) => (
        <ListCardRow isFirst={index === 0} isLast={index === prep.length - 1}>
          <PrepRow weekPlanId={plan.id} step={item} stepIndex={index} />
        </ListCardRow>
      )}
      ListHeaderComponent={
        <>
          {header}
          {isEmpty ? (
            <EmptyState
              images={['cook', 'timer-clock', 'carrot']}
              tint="dinnerTint"
              title="No prep this week"
              message="This plan came without a prep session. Open a meal under Week to cook it fresh."
            />
          ) : (
            <PrepSummary steps={prep} />
          )}
        </>
      }
      ListFooterComponent={
        isFinished ? (
          <NoticeCard
            image="party-popper"
            title="Prep is finished"
            message="The week’s cooking is behind you. All that’s left is eating it."
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.betweenCards, paddingVertical: SPACING.betweenCards },
  stepNumber: { marginRight: SPACING.tiny },
});
