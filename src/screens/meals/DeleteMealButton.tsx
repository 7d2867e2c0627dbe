import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useShowToast } from '../../components/Toast';
import type { Meal } from '../../domain/meals/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { mealDeleted } from '../../store/meals/mealsSlice';
import { selectIsMealPlanned } from '../../store/weekPlans/selectors';

/** Deletes `meal` after a confirmation and closes the current screen. */
export function DeleteMealButton({ meal }: { meal: Meal }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPlanned = useAppSelector(state => isConfirming && selectIsMealPlanned(state, meal.id));

  function deleteMeal() {
    setIsConfirming(false);
    navigation.goBack();
    dispatch(mealDeleted(meal.id));
    showToast({ message: 'Meal deleted' });
  }

  return (
    <>
      <Button
        compact
        variant="danger"
        icon="trash-outline"
        label="Delete meal"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this meal?"
          message={
            isPlanned
              ? `“${meal.name}” is in your plan. The plan keeps its recipe, but it will be gone from Meals.`
              : `“${meal.name}” will be gone from Meals. Your past days stay as they are.`
          }
          confirmLabel="Delete"
          onConfirm={deleteMeal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
