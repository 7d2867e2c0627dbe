import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { DEFAULT_BROWSER_FILTERS } from '../../components/meals/useMealResults';
import { Column, Row } from '../../components/Stack';
import { StepTitle } from '../../components/StepFrame';
import { useShowToast } from '../../components/Toast';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../domain/common/formatDate';
import type { Meal } from '../../domain/meals/types';
import { MAXIMUM_SELECTION_SIZE, MINIMUM_SELECTION_SIZE } from '../../domain/wizard/mealSelection';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectSelectedMealIds, selectWizardWeekStart } from '../../store/wizard/selectors';
import { replaceSelectionWithBalancedMeals, toggleSelectedMeal } from '../../store/wizard/thunks';
import { selectionChanged, stepChanged, weekStartChanged } from '../../store/wizard/wizardSlice';
import { WeekStartButton } from './WeekStartButton';
import { WizardFrame } from './WizardFrame';

/** `onReplaced` receives true after “Pick for me” and false after “Clear picks”. */
function PickHeader({ onReplaced }: { onReplaced: (hasPicks: boolean) => void }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const weekStart = useAppSelector(selectWizardWeekStart);
  const selectedMealIds = useAppSelector(selectSelectedMealIds);

  function offerUndo(message: string) {
    showToast({
      message,
      action: { label: 'Undo', onPress: () => dispatch(selectionChanged(selectedMealIds)) },
    });
  }

  function pickBalancedMeals() {
    dispatch(replaceSelectionWithBalancedMeals());
    onReplaced(true);
    offerUndo('Picked two meals of each kind');
  }

  function clearSelection() {
    dispatch(selectionChanged([]));
    onReplaced(false);
    offerUndo('Cleared your picks');
  }

  return (
    <Column gap={SPACING.betweenCards}>
      <StepTitle title="Pick your meals">
        <Row wrap gap={SPACING.tiny}>
          <AppText color="secondaryText">For the week of</AppText>
          <WeekStartButton
            text={formatDate(weekStart, 'dayMonth')}
            weekStart={weekStart}
            onChange={date => dispatch(weekStartChanged(date))}
          />
        </Row>
      </StepTitle>
      <Row gap={SPACING.betweenCards}>
        <Button
          fill
          compact
          variant="secondary"
          icon="sparkles"
          label="Pick for me"
          onPress={pickBalancedMeals}
        />
        <Button
          variant="text"
          label="Clear picks"
          disabled={selectedMealIds.length === 0}
          onPress={clearSelection}
        />
      </Row>
    </Column>
  );
}

export function PickStep() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const selectedMealIds = useAppSelector(selectSelectedMealIds);
  const [filters, setFilters] = useState(DEFAULT_BROWSER_FILTERS);

  function toggleMeal(meal: Meal) {
    const isToggled = dispatch(toggleSelectedMeal(meal.id));
    haptics.play(isToggled ? 'selection' : 'warning');
    if (!isToggled) {
      showToast({ message: `${MAXIMUM_SELECTION_SIZE} is the most. Untick a meal first.` });
    }
  }

  const footer = (
    <>
      <Column fill accessible justify="center" aria-live="polite">
        <AppText variant="label">{selectedMealIds.length} picked</AppText>
        <AppText variant="small" color="secondaryText">
          Choose {MINIMUM_SELECTION_SIZE} to {MAXIMUM_SELECTION_SIZE}
        </AppText>
      </Column>
      <Column fill>
        <Button
          label="Continue"
          disabled={selectedMealIds.length < MINIMUM_SELECTION_SIZE}
          onPress={() => dispatch(stepChanged('prompt'))}
        />
      </Column>
    </>
  );

  return (
    <WizardFrame step="pick" footer={footer} isScrollable={false}>
      <MealBrowser
        header={
          <PickHeader
            onReplaced={isPickedOnly => setFilters({ ...DEFAULT_BROWSER_FILTERS, isPickedOnly })}
          />
        }
        filters={filters}
        onFiltersChange={setFilters}
        selectedIds={selectedMealIds}
        onPressMeal={toggleMeal}
      />
    </WizardFrame>
  );
}
