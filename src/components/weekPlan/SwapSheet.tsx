import { useState } from 'react';
import type { Meal } from '../../domain/meals/types';
import type { ResolvedMeal } from '../../domain/weekPlan/plannedMeals';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SwapCandidateList } from './SwapCandidateList';
import { ConfirmSwapButton, SwapReview } from './SwapReview';

interface SwapSheetProps {
  weekPlanId: string;
  currentMeal: ResolvedMeal;
  onClose: () => void;
}

/** Chooses a replacement for `currentMeal`, then confirms it. */
export function SwapSheet({ weekPlanId, currentMeal, onClose }: SwapSheetProps) {
  const [query, setQuery] = useState('');
  const [nextMeal, setNextMeal] = useState<Meal | null>(null);
  const [servings, setServings] = useState(1);
  const title = `Swap ${currentMeal.recipe.type}`;

  function returnToCandidates() {
    setNextMeal(null);
    setServings(1);
  }

  if (!nextMeal) {
    return (
      <Sheet title={title} isScrollable={false} onClose={onClose}>
        <SwapCandidateList
          recipe={currentMeal.recipe}
          servings={currentMeal.servings}
          query={query}
          onChangeQuery={setQuery}
          onSelect={setNextMeal}
        />
      </Sheet>
    );
  }

  const draft = { weekPlanId, currentMeal, nextMeal, servings };
  const footer = (
    <>
      <Button fill variant="secondary" label="Other meals" onPress={returnToCandidates} />
      <ConfirmSwapButton draft={draft} onDone={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <SwapReview draft={draft} onChangeServings={setServings} />
    </Sheet>
  );
}
