import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Stack';
import { StatTile } from '../../../components/StatTile';
import { StepTitle } from '../../../components/StepFrame';
import { useShowToast } from '../../../components/Toast';
import { SPACING } from '../../../constants/layout';
import { addDays } from '../../../domain/common/dates';
import { formatWeekRange } from '../../../domain/common/formatDate';
import { formatCount, formatList, formatMinutes } from '../../../domain/common/formatNumber';
import { formatMoney, sumPrices } from '../../../domain/common/money';
import type { AcceptedReply, ImportedWeek } from '../../../domain/reply/types';
import { calculatePrepMinutes } from '../../../domain/weekPlan/prep';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectProfile } from '../../../store/profile/profileSlice';
import { selectConflictingWeekPlans } from '../../../store/weekPlans/selectors';
import { selectReplyResult } from '../../../store/wizard/selectors';
import { importWeek } from '../../../store/wizard/thunks';
import { stepChanged } from '../../../store/wizard/wizardSlice';
import { PasteStep } from '../paste/PasteStep';
import { WeekStartButton } from '../WeekStartButton';
import { WizardFrame } from '../WizardFrame';
import { DailyKcalCard } from './DailyKcalCard';
import { PreviewDay } from './PreviewDay';
import { PreviewNotices } from './PreviewNotices';
import { PreviewWarnings } from './PreviewWarnings';
import { useWeekPreview } from './useWeekPreview';

function PreviewTotals({ week: { shopping, prep } }: { week: ImportedWeek }) {
  const { currency, storeName } = useAppSelector(selectProfile);
  const total = sumPrices(
    shopping.map(item => item.price),
    currency,
  );
  return (
    <Row wrap gap={SPACING.betweenCards} align="stretch">
      <StatTile
        image="shopping-cart"
        value={formatMoney(total, currency)}
        caption={`${formatCount(shopping.length, 'item')}${storeName && ` at ${storeName}`}`}
      />
      <StatTile
        image="stopwatch"
        value={formatMinutes(calculatePrepMinutes(prep))}
        caption={prep.length > 0 ? 'one prep session' : 'no prep steps'}
      />
    </Row>
  );
}

function ValidReplyPreview({ reply }: { reply: AcceptedReply }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const preview = useWeekPreview(reply);
  const { id, weekStart, days } = preview.weekImport;
  const conflictingPlans = useAppSelector(state => selectConflictingWeekPlans(state, weekStart));
  const [isConfirming, setIsConfirming] = useState(false);
  const isSameWeek = conflictingPlans.some(plan => plan.weekStart === weekStart);
  const conflictingRanges = formatList(
    conflictingPlans.map(plan => formatWeekRange(plan.weekStart)),
  );

  function finishImport() {
    dispatch(importWeek(preview.weekImport));
    haptics.play('success');
    showToast({ message: 'Your week is ready' });
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Plan', params: { weekPlanId: id, section: 'week' } }),
    );
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label="Back"
        onPress={() => dispatch(stepChanged('paste'))}
        style={styles.backButton}
      />
      <Button
        fill
        label="Import"
        onPress={conflictingPlans.length > 0 ? () => setIsConfirming(true) : finishImport}
      />
    </>
  );

  return (
    <WizardFrame step="preview" footer={footer}>
      <StepTitle title="Your week">
        <Row wrap>
          <WeekStartButton
            text={formatWeekRange(weekStart)}
            weekStart={weekStart}
            onChange={preview.setChosenDate}
          />
          <AppText color="secondaryText">{formatCount(days.flat().length, 'meal')}</AppText>
        </Row>
      </StepTitle>
      <DailyKcalCard
        weekStart={weekStart}
        dayChecks={preview.dayChecks}
        targets={preview.targets}
      />
      <PreviewWarnings preview={preview} />
      <PreviewTotals week={reply.week} />
      {preview.notices.length > 0 && <PreviewNotices notices={preview.notices} />}
      <ListCard>
        {days.map((portions, dayIndex) => (
          <PreviewDay key={dayIndex} date={addDays(weekStart, dayIndex)} portions={portions} />
        ))}
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={isSameWeek ? 'Replace this week?' : 'Replace the days that overlap?'}
          message={`You already have meals planned for ${conflictingRanges}. The new week takes over the days it covers. Meals you’ve ticked stay, and so do shopping items you added and still need.`}
          confirmLabel="Replace"
          onConfirm={finishImport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </WizardFrame>
  );
}

export function PreviewStep() {
  const result = useAppSelector(selectReplyResult);
  // A currency change can invalidate the prices of a reply that was valid.
  return result.ok ? <ValidReplyPreview reply={result} /> : <PasteStep />;
}

const styles = StyleSheet.create({
  backButton: { minWidth: 104 },
});
