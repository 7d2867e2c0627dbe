import { useState } from 'react';
import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { formatDate } from '../../domain/common/formatDate';
import { capitalizeText } from '../../domain/common/text';
import type { Meal } from '../../domain/meals/types';
import { findMatchingSlot, suggestSwapDay, type SwappableDay } from '../../domain/weekPlan/swap';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../store/today/todaySlice';
import { selectSwappableDays, selectTodayPlanDay } from '../../store/weekPlans/selectors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { ConfirmSwapButton, SwapReview } from './SwapReview';

interface SwapIntoPlanSheetProps {
  meal: Meal;
  days: SwappableDay[];
  suggestedDay: SwappableDay;
  onClose: () => void;
}

function SwapIntoPlanSheet({ meal, days, suggestedDay, onClose }: SwapIntoPlanSheetProps) {
  const today = useAppSelector(selectToday);
  const [choice, setChoice] = useState<{ date: LocalDate; plannedMealId?: string } | null>(null);
  const [servings, setServings] = useState(1);
  const day = days.find(({ date }) => date === choice?.date) ?? suggestedDay;
  const currentMeal =
    day.meals.find(({ id }) => id === choice?.plannedMealId) ??
    findMatchingSlot(day, meal) ??
    day.meals[0]!;
  const draft = { weekPlanId: day.weekPlanId, currentMeal, nextMeal: meal, servings };

  return (
    <Sheet
      title="Swap into plan"
      footer={<ConfirmSwapButton draft={draft} onDone={onClose} />}
      onClose={onClose}
    >
      <PickerField
        label="Day"
        options={days.map(({ date }) => ({
          value: date,
          label: date === today ? 'Today' : formatDate(date, 'weekdayDayMonth'),
        }))}
        value={day.date}
        onChange={date => setChoice({ date })}
      />
      <PickerField
        label="Slot"
        options={day.meals.map(({ id, recipe }) => ({
          value: id,
          label: `${capitalizeText(recipe.type)} · ${recipe.name}`,
        }))}
        value={currentMeal.id}
        onChange={plannedMealId => setChoice({ date: day.date, plannedMealId })}
      />
      <SwapReview draft={draft} onChangeServings={setServings} />
    </Sheet>
  );
}

/** Fills a screen's footer. Explains itself when no slot can be swapped. */
export function SwapIntoPlanButton({ meal }: { meal: Meal }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const days = useAppSelector(selectSwappableDays);
  const today = useAppSelector(selectToday);
  const isTodayPlanned = useAppSelector(state => selectTodayPlanDay(state) !== undefined);
  const suggestedDay = suggestSwapDay(days, meal, today);

  return (
    <Column fill gap={SPACING.small}>
      {!suggestedDay && (
        <AppText variant="small" color="secondaryText" align="center">
          {isTodayPlanned
            ? 'You’ve eaten every meal that could be swapped.'
            : 'Build a week in Plan to swap this meal in.'}
        </AppText>
      )}
      <Button
        icon="swap-horizontal"
        label="Swap into plan"
        disabled={!suggestedDay}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && suggestedDay && (
        <SwapIntoPlanSheet
          meal={meal}
          days={days}
          suggestedDay={suggestedDay}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
