import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { PortionRow } from '../../components/weekPlan/PortionRow';
import { ServingsStepper } from '../../components/weekPlan/ServingsStepper';
import type { LocalDate } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import type { ResolvedMeal } from '../../domain/weekPlan/plannedMeals';
import { useAppDispatch } from '../../hooks/useAppStore';
import { changeMealServings } from '../../store/weekPlans/mealThunks';

interface ServingsSheetProps {
  weekPlanId: string;
  meal: ResolvedMeal;
  date: LocalDate;
  onClose: () => void;
}

export function ServingsSheet({ weekPlanId, meal, date, onClose }: ServingsSheetProps) {
  const dispatch = useAppDispatch();
  const [servings, setServings] = useState(meal.servings);

  function saveServings() {
    dispatch(changeMealServings({ weekPlanId, plannedMealId: meal.id }, servings));
    onClose();
  }

  return (
    <Sheet
      title="Planned servings"
      footer={<Button fill label="Save" onPress={saveServings} />}
      onClose={onClose}
    >
      <ListCard>
        <PortionRow
          overline={formatDate(date, 'weekdayDayMonth')}
          recipe={meal.recipe}
          servings={servings}
        />
      </ListCard>
      <ServingsStepper servings={servings} onChange={setServings} />
    </Sheet>
  );
}
