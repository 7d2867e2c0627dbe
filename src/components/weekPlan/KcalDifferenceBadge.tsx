import { formatSignedNumber } from '../../domain/common/formatNumber';
import type { SwapComparison } from '../../domain/weekPlan/swap';
import { Badge } from '../Badge';

export function KcalDifferenceBadge({ kcalDifference, isOutsideTolerance }: SwapComparison) {
  return (
    <Badge
      label={`${formatSignedNumber(kcalDifference)} kcal`}
      tone={isOutsideTolerance ? 'warning' : 'brand'}
      icon={isOutsideTolerance ? 'warning' : undefined}
    />
  );
}
