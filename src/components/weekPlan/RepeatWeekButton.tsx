import { useState } from 'react';
import { formatWeekRange } from '../../domain/common/formatDate';
import { formatList } from '../../domain/common/formatNumber';
import { getWeekPlanStatus } from '../../domain/weekPlan/schedule';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import {
  selectConflictingWeekPlans,
  selectFirstUnplannedDate,
} from '../../store/weekPlans/selectors';
import { saveRepeatedWeekPlan } from '../../store/weekPlans/thunks';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { useShowToast } from '../Toast';

interface RepeatWeekButtonProps {
  source: WeekPlan;
  compact?: boolean;
  onRepeated?: (weekPlanId: string) => void;
}

interface RepeatWeekSheetProps extends RepeatWeekButtonProps {
  title: string;
  onClose: () => void;
}

function RepeatWeekSheet({ source, title, onRepeated, onClose }: RepeatWeekSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const weekStart = useAppSelector(selectFirstUnplannedDate);
  const conflictingPlans = useAppSelector(state => selectConflictingWeekPlans(state, weekStart));
  const weekRange = formatWeekRange(weekStart);
  const conflictingRanges = conflictingPlans.map(plan => formatWeekRange(plan.weekStart));
  const conflictNote =
    conflictingRanges.length > 0
      ? ` This replaces the days it shares with your plan for ${formatList(conflictingRanges)}.`
      : '';

  function repeatWeek() {
    const weekPlanId = dispatch(saveRepeatedWeekPlan(source, weekStart));
    onClose();
    showToast({ message: `${weekRange} is planned` });
    onRepeated?.(weekPlanId);
  }

  return (
    <ConfirmSheet
      title={title}
      message={`You’ll get the same meals, shopping list and prep for ${weekRange}.${conflictNote}`}
      confirmLabel={conflictNote ? 'Replace days' : 'Repeat'}
      isDestructive={!!conflictNote}
      onConfirm={repeatWeek}
      onCancel={onClose}
    />
  );
}

/** Copies `source` to the first date without a plan, after a confirmation. */
export function RepeatWeekButton({ compact, ...sheetProps }: RepeatWeekButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getWeekPlanStatus(sheetProps.source, useAppSelector(selectToday));
  const label = status === 'archived' ? 'Repeat last week' : 'Repeat this week';
  return (
    <>
      <Button
        fill={compact}
        compact={compact}
        variant="secondary"
        icon={compact ? undefined : 'repeat'}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RepeatWeekSheet
          {...sheetProps}
          title={`${label}?`}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
