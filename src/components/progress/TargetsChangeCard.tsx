import { SPACING } from '../../constants/layout';
import { formatKcal, formatNumber } from '../../domain/common/formatNumber';
import type { TargetsChange } from '../../domain/targets/describeTargetsChange';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { targetChangesSeen } from '../../store/route/routeSlice';
import { AppText } from '../AppText';
import { ArtworkTile } from '../Artwork';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

export function TargetsChangeCard({ change }: { change: TargetsChange }) {
  const dispatch = useAppDispatch();
  const isTextLarge = useIsTextLarge();
  const { previousKcal, kcal, reasonLines, macroChanges, advice } = change;
  return (
    <Card>
      <Row gap={SPACING.betweenCards}>
        {!isTextLarge && <ArtworkTile name="bullseye" size={52} />}
        <Column fill accessible aria-live="polite">
          <AppText variant="small" color="secondaryText">
            New daily targets
          </AppText>
          <AppText variant="button">
            {kcal === previousKcal
              ? `Still ${formatKcal(kcal)}`
              : `${formatNumber(previousKcal)} → ${formatKcal(kcal)}`}
          </AppText>
        </Column>
        <IconButton
          plain
          icon="close"
          color="secondaryText"
          label="Dismiss new targets"
          onPress={() => dispatch(targetChangesSeen())}
        />
      </Row>
      <Column gap={SPACING.tiny}>
        {reasonLines.map((line, lineIndex) => (
          <AppText key={lineIndex} variant="smallLabel">
            {line}
          </AppText>
        ))}
        {!!macroChanges && (
          <AppText variant="small" color="secondaryText">
            {macroChanges}
          </AppText>
        )}
      </Column>
      {!!advice && (
        <Banner
          tone="warning"
          icon="restaurant"
          title="Eat the planned meals first"
          message={advice}
        />
      )}
    </Card>
  );
}
