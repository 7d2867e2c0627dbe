import { AppText } from '../../components/AppText';
import { ProgressSummary } from '../../components/weekPlan/ProgressSummary';
import { formatCount } from '../../domain/common/formatNumber';
import { formatMoney } from '../../domain/common/money';
import { calculateShoppingTotals } from '../../domain/weekPlan/shoppingSummary';
import type { WeekPlan } from '../../domain/weekPlan/types';

export function ShoppingSummary({ plan: { shopping, currency, storeName } }: { plan: WeekPlan }) {
  const totals = calculateShoppingTotals(shopping, currency);
  const { checkedCount, unpricedCount } = totals;
  return (
    <ProgressSummary
      figure={formatMoney(totals.checkedPrice, currency)}
      suffix={`of ${formatMoney(totals.totalPrice, currency)}`}
      status={`${checkedCount} of ${shopping.length}`}
      progress={{ label: 'Shopping items', value: checkedCount, maximum: shopping.length }}
    >
      <AppText variant="caption" color="summarySecondaryText">
        Your assistant’s price estimates{storeName && ` for ${storeName}`}.
        {unpricedCount > 0 && `\n${formatCount(unpricedCount, 'item has', 'items have')} no price.`}
      </AppText>
    </ProgressSummary>
  );
}
