import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useShowToast } from '../../components/Toast';
import { formatList } from '../../domain/common/formatNumber';
import { listUncountedNames } from '../../domain/meals/mealFormMacros';
import type { MealContent } from '../../domain/meals/parseMealForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { selectMealById } from '../../store/meals/selectors';
import { addMeal, editMeal } from '../../store/meals/thunks';
import { MealDetailsFields } from './MealDetailsFields';
import { NutritionSection } from './NutritionSection';
import { IngredientsSection, StepsSection } from './RecipeRowSections';
import { useMealForm } from './useMealForm';

export function MealFormScreen({ navigation, route }: RootScreenProps<'MealForm'>) {
  const { mealId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const originalMeal = useAppSelector(state =>
    mealId ? selectMealById(state, mealId) : undefined,
  );
  const form = useMealForm(originalMeal);
  const [unconfirmedContent, setUnconfirmedContent] = useState<MealContent | null>(null);
  const [savedMealId, setSavedMealId] = useState<string | null>(null);
  const uncountedNames = listUncountedNames(form.values);
  const isCopy = originalMeal?.source === 'catalogue';

  // Navigates after the render that disables the guard, which would otherwise ask to discard.
  useEffect(() => {
    if (savedMealId) {
      navigation.popTo('MealDetail', { mealId: savedMealId });
    }
  }, [navigation, savedMealId]);

  function saveContent(content: MealContent) {
    const meal = dispatch(originalMeal ? editMeal(originalMeal, content) : addMeal(content));
    setUnconfirmedContent(null);
    setSavedMealId(meal.id);
    haptics.play('success');
    showToast({ message: isCopy ? 'Saved as your own copy' : 'Meal saved' });
  }

  function submitForm() {
    const content = form.validate();
    if (!content) {
      haptics.play('warning');
      return;
    }
    Keyboard.dismiss();
    if (originalMeal && !form.isDirty) {
      navigation.goBack();
    } else if (uncountedNames.length > 0) {
      setUnconfirmedContent(content);
    } else {
      saveContent(content);
    }
  }

  return (
    <Screen
      header={<StackHeader title={originalMeal ? 'Edit meal' : 'New meal'} />}
      footer={
        <Button
          fill
          label={isCopy ? 'Save my copy' : 'Save meal'}
          onPress={savedMealId ? undefined : submitForm}
        />
      }
    >
      {isCopy && (
        <Banner
          tone="neutral"
          title="Make it your own"
          message="Your changes are saved as a copy, and the original stays in the catalogue."
        />
      )}
      <MealDetailsFields form={form} />
      <IngredientsSection form={form} />
      <NutritionSection form={form} />
      <StepsSection form={form} />
      <DiscardChangesGuard hasChanges={form.isDirty && !savedMealId} />
      {unconfirmedContent && (
        <ConfirmSheet
          title="Some of it isn’t counted"
          message={`Helpings has no figures for ${formatList(uncountedNames)}, so the nutrition may be too low. You can type the totals yourself.`}
          confirmLabel="Save anyway"
          cancelLabel="Keep editing"
          onConfirm={() => saveContent(unconfirmedContent)}
          onCancel={() => setUnconfirmedContent(null)}
        />
      )}
    </Screen>
  );
}
