import type { ReactNode } from 'react';
import { scaleMacros } from '../../domain/common/macros';
import type { Recipe } from '../../domain/meals/types';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { ListRow } from '../ListRow';
import { MealThumbnail } from '../MealArtwork';
import { formatKcalAndProtein } from './mealText';

interface PortionRowProps {
  overline: string;
  recipe: Recipe;
  servings: number;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PortionRow({ recipe, servings, ...rowProps }: PortionRowProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      title={recipe.name}
      subtitle={formatKcalAndProtein(scaleMacros(recipe, servings))}
      leading={!isTextLarge && <MealThumbnail recipe={recipe} size={48} />}
      {...rowProps}
    />
  );
}
