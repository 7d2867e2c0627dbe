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

const THUMBNAIL_COUNT = 4;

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
        <Column fill>
          <AppText variant="label">{weekday}</AppText>
          <AppText variant="caption" color="secondaryText">
            {mealCount}
          </AppText>
        </Column>
        {!isExpanded && (
          <Row gap={SPACING.tiny}>
            {portions.slice(0, THUMBNAIL_COUNT).map(({ recipe }, slot) => (
              <MealThumbnail key={slot} recipe={recipe} size={32} />
            ))}
          </Row>
        )}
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
});
