import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RecipeView } from '../../components/meals/RecipeView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { LOCKED_REASON } from '../../components/weekPlan/mealText';
import { SwapSheet } from '../../components/weekPlan/SwapSheet';
import { useToggleMealEaten } from '../../components/weekPlan/useToggleMealEaten';
import { formatDate } from '../../domain/common/formatDate';
import { formatServings } from '../../domain/common/formatNumber';
import { getMealAccess, getMealDate } from '../../domain/weekPlan/mealEdits';
import { isEaten, resolveMeal, type ResolvedMeal } from '../../domain/weekPlan/plannedMeals';
import type { WeekPlan } from '../../domain/weekPlan/types';
import { useAppSelector } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/today/todaySlice';
import { selectPlannedMeal, selectWeekPlan } from '../../store/weekPlans/selectors';
import { ServingsSheet } from './ServingsSheet';

function PlannedMealDetail({ plan, meal }: { plan: WeekPlan; meal: ResolvedMeal }) {
  const [openSheet, setOpenSheet] = useState<'swap' | 'servings' | null>(null);
  const toggleEaten = useToggleMealEaten(plan.id, meal);
  const access = getMealAccess(plan, meal, useAppSelector(selectToday));
  const date = getMealDate(plan, meal);
  const isMealEaten = isEaten(meal);
  const closeSheet = () => setOpenSheet(null);

  const footer =
    access === 'locked' ? (
      <Column fill>
        <Banner
          tone="neutral"
          icon="lock-closed"
          title="This day is locked"
          message={LOCKED_REASON}
        />
      </Column>
    ) : (
      <Row fill wrap>
        {!isMealEaten && (
          <Button
            fill
            variant={access === 'open' ? 'secondary' : 'primary'}
            icon="swap-horizontal"
            label="Swap"
            onPress={() => setOpenSheet('swap')}
          />
        )}
        {access === 'open' && (
          <Button
            fill
            variant={isMealEaten ? 'secondary' : 'primary'}
            icon={isMealEaten ? 'arrow-undo' : 'checkmark'}
            label={isMealEaten ? 'Mark as not eaten' : 'Mark as eaten'}
            onPress={toggleEaten}
          />
        )}
      </Row>
    );

  return (
    <Screen footer={footer}>
      <RecipeView
        // The key returns the ingredient amounts to the planned servings after a change.
        key={`${meal.recipe.mealId} ${meal.servings}`}
        recipe={meal.recipe}
        initialServings={meal.servings}
        badges={isMealEaten && <Badge icon="checkmark-circle" label="Eaten" />}
      >
        <ListCard>
          <ListRow
            title={`${formatServings(meal.servings)} planned`}
            subtitle={formatDate(date, 'weekdayDayMonth')}
            leading={<Icon name="calendar-outline" color="brand" />}
            onPress={access === 'locked' ? undefined : () => setOpenSheet('servings')}
          />
        </ListCard>
      </RecipeView>
      {openSheet === 'swap' && (
        <SwapSheet weekPlanId={plan.id} currentMeal={meal} onClose={closeSheet} />
      )}
      {openSheet === 'servings' && (
        <ServingsSheet weekPlanId={plan.id} meal={meal} date={date} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function PlannedMealDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PlannedMealDetail'>) {
  const plan = useAppSelector(state => selectWeekPlan(state, route.params.weekPlanId));
  const meal = useAppSelector(state => selectPlannedMeal(state, route.params));
  if (plan && meal) {
    return <PlannedMealDetail plan={plan} meal={resolveMeal(plan, meal)} />;
  }
  // The plan moves to the history if the app resumes on this screen weeks later.
  return (
    <Screen header={<StackHeader title="Meal" />}>
      <EmptyState
        images={['tear-off-calendar', 'spaghetti', 'banana']}
        title="That week is over"
        message="Go back to see what’s on your plan now."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
