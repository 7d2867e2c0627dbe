import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MealThumbnail } from '../../../components/MealArtwork';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { BUTTON_HEIGHT, SPACING } from '../../../constants/layout';
import type { LocalDate } from '../../../domain/common/dates';
import { formatDate } from '../../../domain/common/formatDate';
import {
  formatCount,
  formatKcal,
  formatNumber,
  formatServings,
} from '../../../domain/common/formatNumber';
import { capitalizeText } from '../../../domain/common/text';
import { calculatePortionMacros, type Portion } from '../../../domain/weekPlan/plannedMeals';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';

const THUMBNAIL_SIZE = 30;
const THUMBNAIL_GAP = SPACING.tiny;
/** Fits “Wednesday”, so that every day has room for the same number of thumbnails. */
const WEEKDAY_MINIMUM_WIDTH = 88;

/** Shows the thumbnails that fit the width. On overflow, the last cell counts the hidden ones. */
function ThumbnailRow({ portions }: { portions: Portion[] }) {
  const [width, handleLayout] = useLayoutWidth();
  const cellCount = Math.floor((width + THUMBNAIL_GAP) / (THUMBNAIL_SIZE + THUMBNAIL_GAP));
  const visibleCount = portions.length > cellCount ? Math.max(cellCount - 1, 0) : portions.length;
  const hiddenCount = portions.length - visibleCount;
  return (
    <Row fill gap={THUMBNAIL_GAP} justify="flex-end" onLayout={handleLayout}>
      {portions.slice(0, visibleCount).map(({ recipe }, slot) => (
        <MealThumbnail key={slot} recipe={recipe} size={THUMBNAIL_SIZE} />
      ))}
      {visibleCount > 0 && hiddenCount > 0 && (
        <AppText variant="smallLabel" color="secondaryText" style={styles.hiddenCount}>
          +{hiddenCount}
        </AppText>
      )}
    </Row>
  );
}

function PortionRow({ portion }: { portion: Portion }) {
  const { kcal, proteinG } = calculatePortionMacros(portion);
  return (
    <ListRow
      leading={<MealThumbnail recipe={portion.recipe} />}
      overline={`${capitalizeText(portion.recipe.type)} · ${formatServings(portion.servings)}`}
      title={portion.recipe.name}
      subtitle={`${formatKcal(kcal)} · ${formatNumber(proteinG)} g protein`}
    />
  );
}

export function PreviewDay({ date, portions }: { date: LocalDate; portions: Portion[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const weekday = formatDate(date, 'weekday');
  const mealCount = formatCount(portions.length, 'meal');
  return (
    <Column>
      <Touchable
        aria-label={`${weekday}, ${mealCount}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column fill={isExpanded} style={styles.weekday}>
          <AppText variant="label">{weekday}</AppText>
          <AppText variant="caption" color="secondaryText">
            {mealCount}
          </AppText>
        </Column>
        {!isExpanded && <ThumbnailRow portions={portions} />}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
      </Touchable>
      {isExpanded && portions.map((portion, slot) => <PortionRow key={slot} portion={portion} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  weekday: { minWidth: WEEKDAY_MINIMUM_WIDTH },
  hiddenCount: { minWidth: THUMBNAIL_SIZE, textAlign: 'center' },
});
