import type { MealSort } from '../../domain/meals/searchMeals';
import type { Meal } from '../../domain/meals/types';

export const SOURCE_LABELS: Record<Meal['source'], string> = {
  catalogue: 'Catalogue',
  user: 'Your own',
  imported: 'Imported',
};

export const SORT_LABELS: Record<MealSort, string> = {
  suggested: 'Suggested',
  name: 'A to Z',
  kcal: 'Most kcal',
  protein: 'Most protein',
  density: 'Densest',
  cookTime: 'Quickest',
};
