import { formatKcal, formatNumber } from '../../domain/common/formatNumber';
import type { RoutePreview } from '../../domain/profile/previewFirstRoute';
import { AppText } from '../AppText';
import { SummaryCard } from '../Card';
import { MacroTiles } from '../MacroTiles';
import { RouteTimeline } from '../progress/RouteTimeline';
import { Column } from '../Stack';

interface RoutePreviewCardsProps {
  preview: RoutePreview;
  /** Shown for comparison when it differs from the previewed target. */
  previousKcal?: number;
}

export function RoutePreviewCards({ preview, previousKcal }: RoutePreviewCardsProps) {
  const { targets, phases } = preview;
  const hasKcalChanged = previousKcal !== undefined && previousKcal !== targets.kcal;
  return (
    <>
      <SummaryCard>
        <Column accessible>
          <AppText variant="small" color="summarySecondaryText">
            Eat every day{hasKcalChanged && ` (was ${formatKcal(previousKcal)})`}
          </AppText>
          <AppText variant="figure" color="summaryText">
            {formatNumber(targets.kcal)}
            <AppText color="summarySecondaryText"> kcal</AppText>
          </AppText>
        </Column>
        <MacroTiles targets={targets} />
      </SummaryCard>
      <RouteTimeline phases={phases} />
    </>
  );
}
