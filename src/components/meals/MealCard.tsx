import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatKcal, formatMinutes, formatNumber } from '../../domain/common/formatNumber';
import type { Meal } from '../../domain/meals/types';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { CheckCircle } from '../Checkbox';
import { MACRO_FIELDS } from '../MacroTiles';
import { MealPicture } from '../MealArtwork';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { FavouriteButton } from './FavouriteButton';
import { SOURCE_LABELS } from './mealLabels';

const PICTURE_HEIGHT = 106;

interface MealCardProps {
  meal: Meal;
  /** Makes the card a checkbox. When absent, the card is a button with a favourite toggle. */
  isSelected?: boolean;
  onPress: (meal: Meal) => void;
}

/** Returns `P 41 · C 96 · F 19 g`, which can wrap only between the figures. */
function formatMacros(meal: Meal): string {
  const figures = MACRO_FIELDS.map(
    ({ key, label }) => `${label[0]}\u00A0${formatNumber(meal[key])}`,
  );
  return `${figures.join(' · ')}\u00A0g`;
}

function describeMeal(meal: Meal): string {
  const macros = MACRO_FIELDS.map(({ key, label }) => `${label} ${formatNumber(meal[key])} grams`);
  return [meal.type, formatKcal(meal.kcal), ...macros, SOURCE_LABELS[meal.source]].join(', ');
}

export const MealCard = memo(function MealCardView({ meal, isSelected, onPress }: MealCardProps) {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  return (
    <View style={styles.container}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={meal.name}
        aria-checked={isSelected}
        accessibilityHint={describeMeal(meal)}
        onPress={() => onPress(meal)}
        style={styles.card}
      >
        <MealPicture recipe={meal} height={PICTURE_HEIGHT} borderRadius={0} />
        <Column gap={2} justify="space-between" style={styles.details}>
          <AppText variant="label" numberOfLines={3}>
            {meal.name}
          </AppText>
          <View>
            <Row wrap gap={0} justify="space-between">
              <AppText variant="smallLabel" color="brand">
                {formatKcal(meal.kcal)}
              </AppText>
              {!!meal.cookTimeMinutes && (
                <AppText variant="caption" color="secondaryText">
                  {formatMinutes(meal.cookTimeMinutes)}
                </AppText>
              )}
            </Row>
            <AppText variant="caption" color="secondaryText">
              {formatMacros(meal)}
            </AppText>
          </View>
        </Column>
        <View style={[styles.outline, isSelected && styles.selectedOutline]} />
        {meal.source !== 'catalogue' && (
          <View style={styles.tag}>
            <AppText variant="caption">{SOURCE_LABELS[meal.source]}</AppText>
          </View>
        )}
        {isCheckbox && (
          <View style={styles.check}>
            <CheckCircle isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isCheckbox && <FavouriteButton plain meal={meal} style={styles.favourite} />}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.cardBackground,
  },
  details: { flexGrow: 1, padding: SPACING.betweenCards, paddingTop: 10 },
  // An overlay, so that the wider border of a selected card does not move its content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selectedOutline: { borderWidth: 2, borderColor: colors.brand },
  tag: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardBackground,
  },
  check: { position: 'absolute', top: SPACING.small, right: SPACING.small },
  favourite: { position: 'absolute', top: 0, right: 0 },
}));
