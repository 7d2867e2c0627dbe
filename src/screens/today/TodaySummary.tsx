import { MacroTiles } from '../../components/MacroTiles';
import { ProgressSummary } from '../../components/weekPlan/ProgressSummary';
import { formatKcal, formatNumber } from '../../domain/common/formatNumber';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentTargets } from '../../store/route/selectors';
import { selectTodayEatenMacros } from '../../store/weekPlans/selectors';

function formatRemainingKcal(remainingKcal: number): string {
  if (remainingKcal === 0) {
    return 'On target';
  }
  return `${formatNumber(Math.abs(remainingKcal))} ${remainingKcal > 0 ? 'to go' : 'over'}`;
}

export function TodaySummary() {
  const targets = useAppSelector(selectCurrentTargets);
  const eaten = useAppSelector(selectTodayEatenMacros);
  const eatenKcal = Math.round(eaten.kcal);
  return (
    <ProgressSummary
      figure={formatNumber(eatenKcal)}
      suffix={`/ ${formatKcal(targets.kcal)}`}
      stackedSuffix={`of ${formatKcal(targets.kcal)}`}
      status={formatRemainingKcal(targets.kcal - eatenKcal)}
      progress={{ label: 'Calories', value: eatenKcal, maximum: targets.kcal }}
    >
      <MacroTiles targets={targets} eaten={eaten} />
    </ProgressSummary>
  );
}
