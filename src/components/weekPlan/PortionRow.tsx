import type { ReactNode } from 'react';
import { scaleMacros } from '../../domain/common/macros';
import type { Recipe } from '../../domain/meals/types';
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
  return (
    <ListRow
      title={recipe.name}
      subtitle={formatKcalAndProtein(scaleMacros(recipe, servings))}
      leading={<MealThumbnail recipe={recipe} size={48} />}
      {...rowProps}
    />
  );
}
