import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { SPACING } from '../../constants/layout';
import { formatKg, formatNumber, formatSignedKg } from '../../domain/common/formatNumber';
import { PROGRAM_WEEK_COUNT } from '../../domain/training/programs';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectYearSummary } from '../../store/training/selectors';
import { nextYearStarted } from '../../store/training/trainingSlice';

export function FinishedYear() {
  const dispatch = useAppDispatch();
  const { sessionCount, volumeKg, mainLifts } = useAppSelector(selectYearSummary);
  return (
    <>
      <EmptyState
        images={['trophy', 'party-popper', 'flexed-biceps']}
        tint="breakfastTint"
        title={`You finished all ${PROGRAM_WEEK_COUNT} weeks`}
        message="That’s a whole year of training. The next one starts from the loads you lift now."
      >
        <Button label="Start a new year" onPress={() => dispatch(nextYearStarted())} />
      </EmptyState>
      <Row wrap align="stretch" gap={SPACING.betweenCards}>
        <StatTile value={formatNumber(sessionCount)} caption="sessions" />
        <StatTile value={formatNumber(volumeKg)} caption="kg lifted" />
      </Row>
      {mainLifts.length > 0 && (
        <>
          <SectionHeader title="Your main lifts" />
          <ListCard>
            {mainLifts.map(({ name, firstKg, bestKg }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`From ${formatKg(firstKg)} to ${formatKg(bestKg)}`}
                trailing={<Badge label={formatSignedKg(bestKg - firstKg)} />}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
