import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RepeatWeekButton } from '../../components/weekPlan/RepeatWeekButton';
import { addDays } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabParamList } from '../../navigation/routes';
import { selectToday } from '../../store/today/todaySlice';
import { selectLastStartedPlan, selectNextPlanDay } from '../../store/weekPlans/selectors';

export function NoPlanToday() {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const nextDay = useAppSelector(selectNextPlanDay);
  const lastPlan = useAppSelector(selectLastStartedPlan);
  const repeatButton = lastPlan && <RepeatWeekButton source={lastPlan} />;
  const openPlan = (params: TabParamList['Plan']) =>
    navigation.navigate('Tabs', { screen: 'Plan', params });

  if (!nextDay) {
    return (
      <EmptyState
        images={['spiral-calendar', 'avocado', 'poultry-leg']}
        title="No plan this week — build one"
        message="Pick meals you like and your AI assistant turns them into a week, a shopping list and one prep session."
      >
        <Button label="Go to Plan" onPress={() => openPlan({})} />
        {repeatButton}
      </EmptyState>
    );
  }

  const { date, plan } = nextDay;
  const startText = date === addDays(today, 1) ? 'tomorrow' : `on ${formatDate(date)}`;
  return (
    <EmptyState
      images={['shopping-cart', 'broccoli', 'baguette-bread']}
      tint="breakfastTint"
      title={`Your plan starts ${startText}`}
      message="Shop and prep now, and the food is ready when your week begins."
    >
      <Button
        label="Open shopping list"
        onPress={() => openPlan({ weekPlanId: plan.id, section: 'shopping' })}
      />
      <Button
        variant="secondary"
        label="Go to Plan"
        onPress={() => openPlan({ weekPlanId: plan.id })}
      />
      {repeatButton}
    </EmptyState>
  );
}
