import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { FavouriteButton } from '../../components/meals/FavouriteButton';
import { SOURCE_LABELS } from '../../components/meals/mealLabels';
import { RecipeView } from '../../components/meals/RecipeView';
import { Screen } from '../../components/Screen';
import { SwapIntoPlanButton } from '../../components/weekPlan/SwapIntoPlanButton';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectMealById } from '../../store/meals/selectors';
import { DeleteMealButton } from './DeleteMealButton';

export function MealDetailScreen({ navigation, route }: RootScreenProps<'MealDetail'>) {
  const { mealId } = route.params;
  const storedMeal = useAppSelector(state => selectMealById(state, mealId));
  // A deleted meal stays on screen during the closing transition.
  const [meal, setMeal] = useState(storedMeal);
  if (storedMeal && storedMeal !== meal) {
    setMeal(storedMeal);
  }
  if (!meal) {
    throw new Error(`mealId "${mealId}" is neither stored nor in the catalogue`);
  }

  const isCatalogueMeal = meal.source === 'catalogue';
  return (
    <Screen key={meal.id} footer={<SwapIntoPlanButton meal={meal} />}>
      <RecipeView
        recipe={meal}
        initialServings={1}
        pictureAction={<FavouriteButton meal={meal} />}
        titleAction={
          <IconButton
            icon="create-outline"
            label="Edit meal"
            onPress={() => navigation.navigate('MealForm', { mealId })}
          />
        }
        badges={
          <>
            {meal.servings > 1 && <Badge label={`Batch of ${meal.servings}`} />}
            {!isCatalogueMeal && <Badge tone="neutral" label={SOURCE_LABELS[meal.source]} />}
          </>
        }
      />
      {!isCatalogueMeal && <DeleteMealButton meal={meal} />}
    </Screen>
  );
}
