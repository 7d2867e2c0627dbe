import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { NoticeCard } from '../../components/NoticeCard';
import { SectionHeader } from '../../components/SectionHeader';
import { DayMealList } from '../../components/weekPlan/DayMealList';
import { isEaten, listDayMeals } from '../../domain/weekPlan/plannedMeals';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTodayPlanDay } from '../../store/weekPlans/selectors';
import { NoPlanToday } from './NoPlanToday';

export function TodayMeals() {
  const planDay = useAppSelector(selectTodayPlanDay);
  if (!planDay) {
    return <NoPlanToday />;
  }
  const { plan, dayIndex } = planDay;
  const meals = listDayMeals(plan, dayIndex);
  const eatenCount = meals.filter(isEaten).length;
  return (
    <>
      <SectionHeader
        title="Meals"
        trailing={
          <AppText variant="small" color="secondaryText">
            {eatenCount} of {meals.length} eaten
          </AppText>
        }
      />
      <ListCard>
        <DayMealList plan={plan} dayIndex={dayIndex} access="open" />
      </ListCard>
      {eatenCount === meals.length && (
        <NoticeCard
          image="party-popper"
          title="Clean plate!"
          message="You’ve eaten everything on today’s plan."
        />
      )}
    </>
  );
}
