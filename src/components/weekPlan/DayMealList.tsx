import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { getRecipe, listDayMeals, resolveMeal } from '../../domain/weekPlan/plannedMeals';
import type { DayAccess } from '../../domain/weekPlan/schedule';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { Divider } from '../Card';
import { PlannedMealRow } from './PlannedMealRow';
import { SwapSheet } from './SwapSheet';

interface DayMealListProps {
  plan: WeekPlan;
  dayIndex: number;
  access: DayAccess;
}

/** The meals of one day, with the sheet that swaps one of them. */
export function DayMealList({ plan, dayIndex, access }: DayMealListProps) {
  const [swapMealId, setSwapMealId] = useState<string | null>(null);
  const meals = listDayMeals(plan, dayIndex);
  const swapMeal = meals.find(meal => meal.id === swapMealId);
  return (
    <View>
      {meals.map((meal, index) => (
        <Fragment key={meal.id}>
          {index > 0 && <Divider />}
          <PlannedMealRow
            weekPlanId={plan.id}
            meal={meal}
            recipe={getRecipe(plan, meal)}
            access={access}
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
