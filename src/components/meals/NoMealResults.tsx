import type { ComponentProps } from 'react';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { BrowserFilters } from './useMealResults';

function getContent(filters: BrowserFilters): ComponentProps<typeof EmptyState> {
  const { type, source, minimumDensity, isFavouritesOnly, isPickedOnly } = filters;
  const query = filters.query.trim();
  const filterCount = [type, source, minimumDensity, isFavouritesOnly, isPickedOnly].filter(
    Boolean,
  ).length;
  const hasOneFilter = filterCount === 1 && query === '';

  if (hasOneFilter && isFavouritesOnly) {
    return {
      images: ['red-heart', 'pancakes', 'burrito'],
      tint: 'dinnerTint',
      title: 'No favourites yet',
      message: 'Tap a meal’s heart to keep it here.',
    };
  }
  if (hasOneFilter && isPickedOnly) {
    return {
      images: ['basket', 'banana', 'bread'],
      title: 'Nothing picked yet',
      message: 'Tap the meals that you’d like to eat this week.',
    };
  }
  if (hasOneFilter && source === 'user') {
    return {
      images: ['memo', 'cooking', 'kitchen-knife'],
      title: 'No meals of your own yet',
      message: 'Add a meal, or edit a catalogue one to make it yours.',
    };
  }
  if (hasOneFilter && source === 'imported') {
    return {
      images: ['inbox-tray', 'sparkles', 'spaghetti'],
      title: 'No imported meals yet',
      message: 'New meals from an imported week are kept here.',
    };
  }
  return {
    images: ['magnifying-glass-tilted-left', 'carrot', 'cheese-wedge'],
    tint: 'breakfastTint',
    title: query === '' ? 'No meals match' : `No meals match “${query}”`,
    message:
      filterCount > 0 ? 'Try removing a filter.' : 'Check the spelling, or try one ingredient.',
  };
}

interface NoMealResultsProps {
  filters: BrowserFilters;
  onClear: () => void;
}

export function NoMealResults({ filters, onClear }: NoMealResultsProps) {
  return (
    <EmptyState {...getContent(filters)}>
      <Button variant="secondary" label="Show all meals" onPress={onClear} />
    </EmptyState>
  );
}
