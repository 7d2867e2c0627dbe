import { PhaseBadge } from '../../components/progress/PhaseBadge';
import { RouteCards } from '../../components/progress/RouteCards';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { WorkoutCard } from '../../components/training/WorkoutCard';
import { formatDate } from '../../domain/common/formatDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { NextWeekPrompt } from './NextWeekPrompt';
import { TodayMeals } from './TodayMeals';
import { TodaySummary } from './TodaySummary';

export function TodayScreen() {
  const today = useAppSelector(selectToday);
  const header = (
    <TabHeader
      overline={formatDate(today, 'weekdayDayMonth')}
      title="Today"
      trailing={<PhaseBadge />}
    />
  );
  return (
    <Screen header={header}>
      <TodaySummary />
      <RouteCards />
      {/* The key closes a swap sheet that is still open at midnight. */}
      <TodayMeals key={today} />
      <NextWeekPrompt />
      <WorkoutCard />
    </Screen>
  );
}
