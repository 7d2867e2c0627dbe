import { Badge } from '../../components/Badge';
import { formatLoad } from '../../domain/training/formatTraining';
import type { LoadChange } from '../../domain/training/loadChanges';

const OUTCOME_BADGES = {
  increase: { tone: 'brand', icon: 'arrow-up' },
  repeat: { tone: 'neutral', icon: 'repeat' },
  reset: { tone: 'warning', icon: 'arrow-down' },
} as const;

export function LoadChangeBadge({ change, prefix = '' }: { change: LoadChange; prefix?: string }) {
  const label = `${prefix}${formatLoad(change.nextKg, change.exercise)}`;
  return <Badge {...OUTCOME_BADGES[change.outcome]} label={label} />;
}
