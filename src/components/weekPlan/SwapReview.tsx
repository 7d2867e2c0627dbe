import { formatKcal, formatNumber } from '../../domain/common/formatNumber';
import type { Meal } from '../../domain/meals/types';
import {
  calculatePortionMacros,
  toPlannedRecipe,
  type ResolvedMeal,
} from '../../domain/weekPlan/plannedMeals';
import { compareSwapKcal, SWAP_TOLERANCE } from '../../domain/weekPlan/swap';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { restoreSlotContent, swapMeal } from '../../store/weekPlans/mealThunks';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { useShowToast } from '../Toast';
import { LOCKED_REASON } from './mealText';
import { PortionRow } from './PortionRow';
import { ServingsStepper } from './ServingsStepper';

/** A swap that the user has not confirmed yet. */
interface SwapDraft {
  weekPlanId: string;
  currentMeal: ResolvedMeal;
  nextMeal: Meal;
  servings: number;
}

function compareDraft({ currentMeal, nextMeal, servings }: SwapDraft) {
  return compareSwapKcal(calculatePortionMacros(currentMeal).kcal, nextMeal.kcal * servings);
}

/** Such a swap would only put the slot's ingredients on the shopping list a second time. */
function isSameMeal({ currentMeal, nextMeal }: SwapDraft): boolean {
  return currentMeal.recipe.mealId === nextMeal.id;
}

function formatKcalDifference(kcalDifference: number): string {
  if (kcalDifference === 0) {
    return 'The same kcal as planned';
  }
  return `${formatKcal(Math.abs(kcalDifference))} ${kcalDifference < 0 ? 'less' : 'more'} than planned`;
}

interface SwapReviewProps {
  draft: SwapDraft;
  onChangeServings: (servings: number) => void;
}

/** The content of a sheet that confirms a swap. Its footer holds a `ConfirmSwapButton`. */
export function SwapReview({ draft, onChangeServings }: SwapReviewProps) {
  if (isSameMeal(draft)) {
    return (
      <Banner tone="neutral" title="It’s already there" message="Choose another day or slot." />
    );
  }
  const { currentMeal, nextMeal, servings } = draft;
  const { kcalDifference, isOutsideTolerance } = compareDraft(draft);
  const title = formatKcalDifference(Math.round(kcalDifference));
  return (
    <>
      {isOutsideTolerance ? (
        <Banner
          tone="warning"
          title={title}
          message={`That’s more than ${formatNumber(SWAP_TOLERANCE * 100)}% off. Change the amount to get closer.`}
        />
      ) : (
        <Banner tone="brand" title={title} message="A good match for this meal." />
      )}
      <ListCard>
        <PortionRow overline="Out" recipe={currentMeal.recipe} servings={currentMeal.servings} />
        <PortionRow overline="In" recipe={nextMeal} servings={servings} />
      </ListCard>
      <ServingsStepper servings={servings} onChange={onChangeServings} />
      <AppText variant="small" color="secondaryText">
        {nextMeal.ingredients.length > 0
          ? 'Its ingredients go on your shopping list, without prices.'
          : 'This meal has no ingredients to add to your shopping list.'}
      </AppText>
    </>
  );
}

/** Applies `draft`, calls `onDone` and offers Undo. */
export function ConfirmSwapButton({ draft, onDone }: { draft: SwapDraft; onDone: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();

  function confirmSwap() {
    const { weekPlanId, currentMeal, nextMeal, servings } = draft;
    const key = { weekPlanId, plannedMealId: currentMeal.id };
    const previousContent = dispatch(
      swapMeal(key, { recipe: toPlannedRecipe(nextMeal), servings }),
    );
    onDone();
    if (!previousContent) {
      showToast({ message: LOCKED_REASON });
      return;
    }
    haptics.play('success');
    showToast({
      message: `Swapped in ${nextMeal.name}`,
      action: { label: 'Undo', onPress: () => dispatch(restoreSlotContent(key, previousContent)) },
    });
  }

  const label = compareDraft(draft).isOutsideTolerance ? 'Swap anyway' : 'Confirm swap';
  return <Button fill label={label} disabled={isSameMeal(draft)} onPress={confirmSwap} />;
}
