import { nanoid } from '@reduxjs/toolkit';
import type { MealContent } from '../../domain/meals/parseMealForm';
import type { Meal } from '../../domain/meals/types';
import type { AppThunk } from '../createAppStore';
import { updatePlannedRecipes } from '../weekPlans/thunks';
import { mealEdited, mealsAdded } from './mealsSlice';

function createUserMeal(content: MealContent, now: Date): Meal {
  return { ...content, id: nanoid(), source: 'user', createdAt: now.toISOString() };
}

/** Stores a new meal of the user's own and returns it. */
export function addMeal(content: MealContent): AppThunk<Meal> {
  return (dispatch, _getState, { clock }) => {
    const meal = createUserMeal(content, clock.getNow());
    dispatch(mealsAdded([meal]));
    return meal;
  };
}

/**
 * Applies `content` to `originalMeal`, or to a new copy of it if it is a catalogue meal, and to its
 * planned meals that can still change. Returns the stored meal.
 */
export function editMeal(originalMeal: Meal, content: MealContent): AppThunk<Meal> {
  return (dispatch, _getState, { clock }) => {
    const meal =
      originalMeal.source === 'catalogue'
        ? createUserMeal(content, clock.getNow())
        : { ...originalMeal, ...content };
    dispatch(mealEdited({ previousMealId: originalMeal.id, meal }));
    dispatch(updatePlannedRecipes(originalMeal.id, meal));
    return meal;
  };
}
