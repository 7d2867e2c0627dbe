import { Fragment, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getRecipe, listDayMeals, resolveMeal } from '../../domain/weekPlan/plannedMeals';
import type { DayAccess } from '../../domain/weekPlan/schedule';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { Divider } from '../Card';
import { PlannedMealRow } from './PlannedMealRow';
import { SwapSheet } from './SwapSheet';

/** The least width, at the default text size, that fits a name beside two controls. */
const TWO_CONTROLS_WIDTH = 275;

interface DayMealListProps {
  plan: WeekPlan;
  dayIndex: number;
  access: DayAccess;
}

/** The meals of one day, with the sheet that swaps one of them. */
export function DayMealList({ plan, dayIndex, access }: DayMealListProps) {
  const [swapMealId, setSwapMealId] = useState<string | null>(null);
  const [width, handleLayout] = useLayoutWidth();
  const fontScale = useWindowDimensions().fontScale;
  const isNarrow = width > 0 && width < TWO_CONTROLS_WIDTH * fontScale;
  const meals = listDayMeals(plan, dayIndex);
  const swapMeal = meals.find(meal => meal.id === swapMealId);
  return (
    <View onLayout={handleLayout}>
      {meals.map((meal, index) => (
        <Fragment key={meal.id}>
          {index > 0 && <Divider />}
          <PlannedMealRow
            weekPlanId={plan.id}
            meal={meal}
            recipe={getRecipe(plan, meal)}
            access={access}
            hasSwapButton={access === 'upcoming' || (access === 'open' && !isNarrow)}
            onSwap={setSwapMealId}
          />
        </Fragment>
      ))}
      {swapMeal && (
        <SwapSheet
          weekPlanId={plan.id}
          currentMeal={resolveMeal(plan, swapMeal)}
          onClose={() => setSwapMealId(null)}
        />
      )}
    </View>
  );
}
