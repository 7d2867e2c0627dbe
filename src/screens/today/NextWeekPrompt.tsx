import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { RepeatWeekButton } from '../../components/weekPlan/RepeatWeekButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectImminentPlanEnd, selectTodayPlanDay } from '../../store/weekPlans/selectors';

/** Shows in a plan's last two days, unless the next week is planned. */
export function NextWeekPrompt() {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const endDate = useAppSelector(selectImminentPlanEnd);
  const plan = useAppSelector(state => endDate && selectTodayPlanDay(state)?.plan);
  if (!plan) {
    return null;
  }
  return (
    <NoticeCard
      image="spiral-calendar"
      title={`Your plan ends ${endDate === today ? 'today' : 'tomorrow'}`}
      message="Plan the next week now, so there’s time to shop and prep."
    >
      <RepeatWeekButton compact source={plan} />
      <Button compact fill label="Build next week" onPress={() => navigation.navigate('Wizard')} />
    </NoticeCard>
  );
}
