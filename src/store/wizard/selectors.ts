import { createSelector } from '@reduxjs/toolkit';
import { calculateAge, getEarliestWeekStart, type LocalDate } from '../../domain/common/dates';
import { buildPrompt } from '../../domain/prompt/buildPrompt';
import { parseReply } from '../../domain/reply/parseReply';
import { selectAllMeals } from '../meals/selectors';
import { selectProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';
import {
  selectCurrentPhase,
  selectCurrentTargets,
  selectCurrentWeightKg,
} from '../route/selectors';
import { selectToday } from '../today/todaySlice';
import { selectProposedWeekStart } from '../weekPlans/selectors';

export const selectWizardStep = (state: RootState) => state.wizard.step;
export const selectReplyText = (state: RootState) => state.wizard.replyText;

const selectMealsById = createSelector(
  [selectAllMeals],
  meals => new Map(meals.map(meal => [meal.id, meal])),
);

/** In selection order, without the meals that have been deleted since. */
export const selectSelectedMeals = createSelector(
  [(state: RootState) => state.wizard.selectedMealIds, selectMealsById],
  (mealIds, mealsById) => mealIds.flatMap(mealId => mealsById.get(mealId) ?? []),
);

export const selectSelectedMealIds = createSelector([selectSelectedMeals], meals =>
  meals.map(meal => meal.id),
);

/** The draft's date, unless that week is already over. */
export function selectWizardWeekStart(state: RootState): LocalDate {
  const { weekStart } = state.wizard;
  return weekStart && weekStart >= getEarliestWeekStart(selectToday(state))
    ? weekStart
    : selectProposedWeekStart(state);
}

export const selectPrompt = createSelector(
  [
    selectProfile,
    selectToday,
    selectCurrentWeightKg,
    selectCurrentPhase,
    selectCurrentTargets,
    selectWizardWeekStart,
    selectSelectedMeals,
  ],
  (profile, today, weightKg, phase, targets, weekStart, meals) =>
    buildPrompt({
      profile,
      age: calculateAge(profile.birthYear, today),
      weightKg,
      phaseType: phase.type,
      targets,
      weekStart,
      meals,
    }),
);

export const selectReplyOptions = createSelector(
  [(state: RootState) => selectProfile(state).currency, selectWizardWeekStart],
  (currency, weekStart) => ({ currency, weekStart }),
);

export const selectReplyResult = createSelector([selectReplyText, selectReplyOptions], parseReply);
