import { Banner } from '../../../components/Banner';
import { addDays, DAYS_PER_WEEK } from '../../../domain/common/dates';
import { formatDate } from '../../../domain/common/formatDate';
import {
  formatCount,
  formatKcal,
  formatList,
  formatNumber,
} from '../../../domain/common/formatNumber';
import { calculateKcalFromMacros } from '../../../domain/common/macros';
import type { WeekPreview } from './useWeekPreview';

const LISTED_NAME_COUNT = 4;

interface WarningProps {
  preview: WeekPreview;
}

/** Returns `Friday is`, `Monday and Friday are` or `Every day is`. */
function formatDaysSubject({ weekImport }: WeekPreview, dayIndexes: number[]): string {
  if (dayIndexes.length === DAYS_PER_WEEK) {
    return 'Every day is';
  }
  const weekdays = dayIndexes.map(dayIndex =>
    formatDate(addDays(weekImport.weekStart, dayIndex), 'weekday'),
  );
  return `${formatList(weekdays)} ${weekdays.length > 1 ? 'are' : 'is'}`;
}

function formatNames(items: readonly { name: string }[]): string {
  const names = items.slice(0, LISTED_NAME_COUNT).map(item => item.name);
  const remainingCount = items.length - names.length;
  return [...names, ...(remainingCount > 0 ? [`${remainingCount} more`] : [])].join(' · ');
}

function FittedBanner({ preview }: WarningProps) {
  const extraCount = preview.extraIngredients.length;
  return (
    <Banner
      tone="brand"
      title={`Portions changed on ${formatCount(preview.fittedDayCount, 'day')}`}
      message={
        extraCount > 0
          ? `The extra goes on your shopping list as ${formatCount(extraCount, 'item')}.`
          : undefined
      }
      action={{ label: 'Undo', onPress: () => preview.setIsFitted(false) }}
    />
  );
}

function KcalWarning({ preview }: WarningProps) {
  const offDays = preview.dayChecks.filter(check => check.isKcalOff);
  if (offDays.length === 0) {
    return null;
  }
  const percentage = formatNumber(
    Math.max(...offDays.map(check => Math.abs(check.kcalDeviation))) * 100,
  );
  const directions = new Set(offDays.map(check => (check.kcalDeviation < 0 ? 'under' : 'over')));
  const subject = formatDaysSubject(
    preview,
    offDays.map(check => check.dayIndex),
  );
  const canFit = !preview.isFitted && preview.fittedDayCount > 0;
  return (
    <Banner
      tone="warning"
      title={`${subject} ${offDays.length > 1 ? 'up to ' : ''}${percentage}% ${[...directions].join(' or ')} your target`}
      message="You can still import it."
      action={
        canFit ? { label: 'Fit portions', onPress: () => preview.setIsFitted(true) } : undefined
      }
    />
  );
}

function ProteinWarning({ preview }: WarningProps) {
  const shortDays = preview.dayChecks.filter(check => check.isProteinShort);
  if (shortDays.length === 0) {
    return null;
  }
  const lowestProteinG = Math.min(...shortDays.map(check => check.totals.proteinG));
  return (
    <Banner
      tone="warning"
      title={`${formatDaysSubject(
        preview,
        shortDays.map(check => check.dayIndex),
      )} short of protein`}
      message={`As little as ${formatNumber(lowestProteinG)} g of your ${formatNumber(preview.targets.proteinG)} g. You can swap in a shake later.`}
    />
  );
}

function MacroWarning({ preview: { inconsistentRecipes } }: WarningProps) {
  const [recipe, ...otherRecipes] = inconsistentRecipes;
  if (!recipe) {
    return null;
  }
  const others = otherRecipes.length > 0 ? ` Also check: ${formatNames(otherRecipes)}.` : '';
  return (
    <Banner
      tone="warning"
      title={`The figures for ${recipe.name} don’t add up`}
      message={`It says ${formatKcal(recipe.kcal)}, but its protein, carbs and fat make ${formatKcal(calculateKcalFromMacros(recipe))}.${others}`}
    />
  );
}

function ShoppingWarning({ preview }: WarningProps) {
  const { uncoveredIngredients, isListCompleted, setIsListCompleted } = preview;
  if (uncoveredIngredients.length === 0) {
    return null;
  }
  const ingredientCount = formatCount(uncoveredIngredients.length, 'ingredient');
  return (
    <Banner
      tone={isListCompleted ? 'brand' : 'warning'}
      title={
        isListCompleted
          ? `Added ${ingredientCount} to the shopping list`
          : `The shopping list may be missing ${ingredientCount}`
      }
      message={formatNames(uncoveredIngredients)}
      action={{
        label: isListCompleted ? 'Undo' : 'Add to list',
        onPress: () => setIsListCompleted(!isListCompleted),
      }}
    />
  );
}

/** None of these blocks the import. */
export function PreviewWarnings({ preview }: WarningProps) {
  return (
    <>
      {preview.isFitted && <FittedBanner preview={preview} />}
      <KcalWarning preview={preview} />
      <ProteinWarning preview={preview} />
      <MacroWarning preview={preview} />
      <ShoppingWarning preview={preview} />
    </>
  );
}
