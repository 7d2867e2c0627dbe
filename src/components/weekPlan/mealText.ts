import { formatKcal, formatNumber, formatServings } from '../../domain/common/formatNumber';
import type { Macros } from '../../domain/common/macros';
import { capitalizeText } from '../../domain/common/text';
import type { Portion } from '../../domain/weekPlan/plannedMeals';
import { EDIT_WINDOW_DAYS } from '../../domain/weekPlan/schedule';

export const LOCKED_REASON = `Meals can be changed for ${EDIT_WINDOW_DAYS} days after their day.`;

/** Returns `Lunch`, or `Lunch · ¾ serving` unless the portion is 1 serving. */
export function formatPortionType({ recipe, servings }: Portion): string {
  const type = capitalizeText(recipe.type);
  return servings === 1 ? type : `${type} · ${formatServings(servings)}`;
}

/** Returns `845 kcal · 52 g protein`, breakable only between the two figures. */
export function formatKcalAndProtein({ kcal, proteinG }: Macros): string {
  return [formatKcal(kcal), `${formatNumber(proteinG)} g protein`]
    .map(figure => figure.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
}
