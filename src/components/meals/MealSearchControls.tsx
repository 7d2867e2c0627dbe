import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/common/formatNumber';
import { capitalizeText } from '../../domain/common/text';
import { MEAL_TYPES } from '../../domain/meals/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { TextField } from '../TextField';
import { MealFilterSheet } from './MealFilterSheet';
import { SORT_LABELS, SOURCE_LABELS } from './mealLabels';
import { DEFAULT_BROWSER_FILTERS, type BrowserFilters } from './useMealResults';

const MAXIMUM_QUERY_LENGTH = 80;

interface MealSearchControlsProps {
  filters: BrowserFilters;
  resultCount: number;
  hasPickedChip: boolean;
  onChange: (changes: Partial<BrowserFilters>) => void;
}

/** Returns the labels of the sheet's options that differ from their defaults. */
function listSheetOptionLabels({ minimumDensity, source, sort }: BrowserFilters): string[] {
  return [
    minimumDensity !== null && `${minimumDensity}+ kcal per 100 g`,
    source !== null && SOURCE_LABELS[source],
    sort !== DEFAULT_BROWSER_FILTERS.sort && SORT_LABELS[sort],
  ].filter(label => label !== false);
}

export function MealSearchControls(props: MealSearchControlsProps) {
  const { filters, resultCount, hasPickedChip, onChange } = props;
  const { query, type, isFavouritesOnly, isPickedOnly } = filters;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetOptionLabels = listSheetOptionLabels(filters);
  const hasSheetOptions = sheetOptionLabels.length > 0;

  const fieldButtons = (
    <Row gap={0} style={styles.fieldButtons}>
      {query !== '' && (
        <IconButton
          plain
          icon="close-circle"
          color="secondaryText"
          label="Clear search"
          onPress={() => onChange({ query: '' })}
        />
      )}
      <IconButton
        plain
        icon={hasSheetOptions ? 'options' : 'options-outline'}
        color={hasSheetOptions ? 'brand' : 'primaryText'}
        label="Sort and filter"
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
    </Row>
  );

  return (
    <>
      <TextField
        isLabelHidden
        label="Search meals or ingredients"
        placeholder="Search meals or ingredients"
        maxLength={MAXIMUM_QUERY_LENGTH}
        value={query}
        onChangeText={text => onChange({ query: text })}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        leading={<Icon name="search" color="secondaryText" />}
        trailing={fieldButtons}
      />
      <ChipRow>
        <Chip
          label="All"
          isSelected={type === null && !isFavouritesOnly && !isPickedOnly}
          onPress={() => onChange({ type: null, isFavouritesOnly: false, isPickedOnly: false })}
        />
        {hasPickedChip && (
          <Chip
            role="checkbox"
            label="Picked"
            isSelected={isPickedOnly}
            // The other filters are cleared so that they hide none of the picked meals.
            onPress={() => onChange({ ...DEFAULT_BROWSER_FILTERS, isPickedOnly: !isPickedOnly })}
          />
        )}
        <Chip
          role="checkbox"
          label="Favourites"
          isSelected={isFavouritesOnly}
          onPress={() => onChange({ isFavouritesOnly: !isFavouritesOnly })}
        />
        {MEAL_TYPES.map(mealType => (
          <Chip
            key={mealType}
            label={capitalizeText(mealType)}
            isSelected={mealType === type}
            onPress={() => onChange({ type: mealType === type ? null : mealType })}
          />
        ))}
      </ChipRow>
      {(hasSheetOptions || query.trim() !== '') && resultCount > 0 && (
        <Row style={styles.summary}>
          <AppText aria-live="polite" variant="small" color="secondaryText" style={styles.count}>
            {[formatCount(resultCount, 'meal'), ...sheetOptionLabels].join(' · ')}
          </AppText>
          <Button variant="text" label="Clear" onPress={() => onChange(DEFAULT_BROWSER_FILTERS)} />
        </Row>
      )}
      {isSheetOpen && (
        <MealFilterSheet
          filters={filters}
          resultCount={resultCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fieldButtons: { marginLeft: -SPACING.small, marginRight: -SPACING.betweenCards },
  summary: { marginVertical: -SPACING.small },
  count: { flex: 1 },
});
