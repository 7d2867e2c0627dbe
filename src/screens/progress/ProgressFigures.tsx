import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { SPACING } from '../../constants/layout';
import { formatSignedKg } from '../../domain/common/formatNumber';
import { toWholePercent } from '../../domain/common/numbers';
import { calculatePlannedWeeklyKg, type Pace } from '../../domain/targets/pace';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectCurrentPhase,
  selectCurrentWeightKg,
  selectWeeklyRate,
} from '../../store/route/selectors';
import { selectAdherence } from '../../store/weekPlans/selectors';

const PACE_LABELS: Record<Pace, string> = { slow: 'too slow', onPace: 'on pace', fast: 'too fast' };

function WeeklyRateTile() {
  const rate = useAppSelector(selectWeeklyRate);
  const phase = useAppSelector(selectCurrentPhase);
  const weightKg = useAppSelector(selectCurrentWeightKg);
  const aim =
    phase.type === 'maintain'
      ? 'Aim: hold steady'
      : `Aim: ${formatSignedKg(calculatePlannedWeeklyKg(phase, weightKg))}`;
  if (!rate) {
    return <StatTile value="No rate yet" caption={`Weigh in for a week\n${aim}`} />;
  }
  const pace = rate.pace ? ` · ${PACE_LABELS[rate.pace]}` : ' so far';
  return <StatTile value={formatSignedKg(rate.weeklyKg)} caption={`a week${pace}\n${aim}`} />;
}

function AdherenceTile() {
  const adherence = useAppSelector(selectAdherence);
  return adherence === null ? (
    <StatTile value="No meals yet" caption="Meals you tick are counted here" />
  ) : (
    <StatTile value={`${toWholePercent(adherence)}%`} caption={'of meals eaten\nLast 7 days'} />
  );
}

export function ProgressFigures() {
  return (
    <Row wrap align="stretch" gap={SPACING.betweenCards}>
      <WeeklyRateTile />
      <AdherenceTile />
    </Row>
  );
}
