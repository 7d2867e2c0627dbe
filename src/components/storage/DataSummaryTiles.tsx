import { formatNumber } from '../../domain/common/formatNumber';
import type { DataSummary } from '../../storage/summarizeData';
import { Row } from '../Stack';
import { StatTile } from '../StatTile';

const TILES = [
  { field: 'weekPlanCount', image: 'spiral-calendar', noun: 'week plan' },
  { field: 'weighInCount', image: 'balance-scale', noun: 'weigh-in' },
  { field: 'workoutCount', image: 'flexed-biceps', noun: 'workout' },
  { field: 'mealCount', image: 'cook', noun: 'saved meal' },
] as const;

export function DataSummaryTiles({ summary }: { summary: DataSummary }) {
  return (
    <Row wrap align="stretch">
      {TILES.map(({ field, image, noun }) => (
        <StatTile
          key={field}
          image={image}
          value={formatNumber(summary[field])}
          caption={summary[field] === 1 ? noun : `${noun}s`}
        />
      ))}
    </Row>
  );
}
