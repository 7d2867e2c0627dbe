import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { calculatePortionMacros, isEaten } from '../../domain/weekPlan/plannedMeals';
import type { DayAccess } from '../../domain/weekPlan/schedule';
import type { PlannedMeal, PlannedRecipe } from '../../domain/weekPlan/types';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MealThumbnail } from '../MealArtwork';
import { Column, Row } from '../Stack';
import { useShowToast } from '../Toast';
import { Touchable } from '../Touchable';
import { formatKcalAndProtein, formatPortionType, LOCKED_REASON } from './mealText';
import { useToggleMealEaten } from './useToggleMealEaten';

interface PlannedMealRowProps {
  weekPlanId: string;
  meal: PlannedMeal;
  recipe: PlannedRecipe;
  access: DayAccess;
  /** Without it, the recipe screen's Swap button is the visible alternative to a long press. */
  hasSwapButton: boolean;
  onSwap: (plannedMealId: string) => void;
}

function LockedMark({ isMealEaten }: { isMealEaten: boolean }) {
  return (
    <View accessible role="img" aria-label={isMealEaten ? 'Eaten' : 'Not eaten'}>
      <Icon
        name={isMealEaten ? 'checkmark-circle' : 'remove-circle-outline'}
        size={24}
        color={isMealEaten ? 'brand' : 'controlOutline'}
      />
    </View>
  );
}

export const PlannedMealRow = memo(function PlannedMealRowView(props: PlannedMealRowProps) {
  const { weekPlanId, meal, recipe, access, hasSwapButton, onSwap } = props;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const isTextLarge = useIsTextLarge();
  const toggleEaten = useToggleMealEaten(weekPlanId, meal);
  const portion = { recipe, servings: meal.servings };

  function requestSwap() {
    haptics.play('selection');
    if (access === 'locked') {
      showToast({ message: LOCKED_REASON });
    } else if (isEaten(meal)) {
      showToast({ message: 'Untick this meal to swap it.' });
    } else {
      onSwap(meal.id);
    }
  }

  return (
    <Row>
      <Touchable
        accessibilityHint="Opens the recipe"
        onPress={() =>
          navigation.navigate('PlannedMealDetail', { weekPlanId, plannedMealId: meal.id })
        }
        onLongPress={requestSwap}
        style={styles.content}
      >
        {!isTextLarge && <MealThumbnail recipe={recipe} size={48} />}
        <Column fill>
          <AppText variant="caption" color="secondaryText">
            {formatPortionType(portion)}
          </AppText>
          <AppText variant="label" numberOfLines={3}>
            {recipe.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatKcalAndProtein(calculatePortionMacros(portion))}
          </AppText>
        </Column>
      </Touchable>
      {access === 'locked' && <LockedMark isMealEaten={isEaten(meal)} />}
      {hasSwapButton && (
        // The width stays reserved for an eaten meal, so that a tick does not rewrap the name.
        <View style={styles.swapArea}>
          {!isEaten(meal) && (
            <IconButton
              plain
              icon="swap-horizontal"
              color="secondaryText"
              label={`Swap ${recipe.name}`}
              onPress={requestSwap}
            />
          )}
        </View>
      )}
      {access === 'open' && (
        <Checkbox label={recipe.name} isChecked={isEaten(meal)} onPress={toggleEaten} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10 },
  swapArea: { width: TOUCH_TARGET_SIZE, marginLeft: -SPACING.betweenCards },
});
