import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/common/formatNumber';
import { DEFAULT_MEAL_FILTERS, MEAL_SORTS, type MealFilters } from '../../domain/meals/searchMeals';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';
import { SORT_LABELS, SOURCE_LABELS } from './mealLabels';

const ANY_OPTION = { value: null, label: 'Any' };
const SORT_OPTIONS = MEAL_SORTS.map(value => ({ value, label: SORT_LABELS[value] }));
const DENSITY_OPTIONS = [
  ANY_OPTION,
  ...[150, 200, 250].map(value => ({ value, label: `${value}+` })),
];
const SOURCE_OPTIONS = [
  ANY_OPTION,
  ...(['catalogue', 'user', 'imported'] as const).map(value => ({
    value,
    label: SOURCE_LABELS[value],
  })),
];

interface MealFilterSheetProps {
  filters: MealFilters;
  resultCount: number;
  onChange: (changes: Partial<MealFilters>) => void;
  onClose: () => void;
}

export function MealFilterSheet({ filters, resultCount, onChange, onClose }: MealFilterSheetProps) {
  function resetOptions() {
    const { sort, minimumDensity, source } = DEFAULT_MEAL_FILTERS;
    onChange({ sort, minimumDensity, source });
  }

  const footer = (
    <>
      <Button variant="secondary" label="Reset" onPress={resetOptions} />
      <Button fill label={`Show ${formatCount(resultCount, 'meal')}`} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Sort and filter" onClose={onClose} footer={footer}>
      <Column gap={SPACING.screenMargin}>
        <ChipGroup
          label="Sort by"
          options={SORT_OPTIONS}
          value={filters.sort}
          onChange={sort => onChange({ sort })}
        />
        <ChipGroup
          label="Kcal per 100 g"
          hint="The higher it is, the less there is to get through."
          options={DENSITY_OPTIONS}
          value={filters.minimumDensity}
          onChange={minimumDensity => onChange({ minimumDensity })}
        />
        <ChipGroup
          label="Source"
          options={SOURCE_OPTIONS}
          value={filters.source}
          onChange={source => onChange({ source })}
        />
      </Column>
    </Sheet>
  );
}
