import { isEaten } from '../../domain/weekPlan/plannedMeals';
import type { PlannedMeal } from '../../domain/weekPlan/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { toggleMealEaten } from '../../store/weekPlans/mealThunks';

export function useToggleMealEaten(weekPlanId: string, meal: PlannedMeal): () => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return () => {
    haptics.play(isEaten(meal) ? 'selection' : 'success');
    dispatch(toggleMealEaten({ weekPlanId, plannedMealId: meal.id }));
  };
}
