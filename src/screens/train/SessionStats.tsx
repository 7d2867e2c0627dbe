import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { SPACING } from '../../constants/layout';
import { formatNumber } from '../../domain/common/formatNumber';
import { calculateVolumeKg, countDoneSets, countSets } from '../../domain/training/sets';
import type { Session } from '../../domain/training/types';

export function SessionStats({ session: { exercises } }: { session: Session }) {
  return (
    <Row wrap align="stretch" gap={SPACING.betweenCards}>
      <StatTile
        image="flexed-biceps"
        value={`${countDoneSets(exercises)} of ${countSets(exercises)}`}
        caption="sets done"
      />
      <StatTile
        image="person-lifting-weights"
        value={formatNumber(calculateVolumeKg(exercises))}
        caption="kg lifted"
      />
    </Row>
  );
}
