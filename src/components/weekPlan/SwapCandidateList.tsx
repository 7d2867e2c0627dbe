import { memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatKcal, formatSignedNumber } from '../../domain/common/formatNumber';
import { capitalizeText } from '../../domain/common/text';
import { DEFAULT_MEAL_FILTERS, searchMeals } from '../../domain/meals/searchMeals';
import type { Meal } from '../../domain/meals/types';
import { calculatePortionMacros, type Portion } from '../../domain/weekPlan/plannedMeals';
import { compareSwapKcal, rankSwapCandidates } from '../../domain/weekPlan/swap';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAllMeals, selectFavouriteIds } from '../../store/meals/selectors';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Divider } from '../Card';
import { Icon } from '../Icon';
import { NoMealResults } from '../meals/NoMealResults';
import { DEFAULT_BROWSER_FILTERS } from '../meals/useMealResults';
import { Column } from '../Stack';
import { TextField } from '../TextField';
import { PortionRow } from './PortionRow';

interface CandidateRowProps {
  meal: Meal;
  currentKcal: number;
  isFavourite: boolean;
  onSelect: (meal: Meal) => void;
}

const CandidateRow = memo(function CandidateRowView(props: CandidateRowProps) {
  const { meal, currentKcal, isFavourite, onSelect } = props;
  const { kcalDifference, isOutsideTolerance } = compareSwapKcal(currentKcal, meal.kcal);
  return (
    <PortionRow
      overline={`${capitalizeText(meal.type)}${isFavourite ? ' · Favourite' : ''}`}
      recipe={meal}
      servings={1}
      trailing={
        <Badge
          label={`${formatSignedNumber(kcalDifference)} kcal`}
          tone={isOutsideTolerance ? 'warning' : 'brand'}
        />
      }
      onPress={() => onSelect(meal)}
    />
  );
});

interface SwapCandidateListProps extends Portion {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (meal: Meal) => void;
}

/** The meals that can replace the portion of `recipe` and `servings`, best match first. */
export function SwapCandidateList(props: SwapCandidateListProps) {
  const { recipe, servings, query, onChangeQuery, onSelect } = props;
  const meals = useAppSelector(selectAllMeals);
  const favouriteIds = useAppSelector(selectFavouriteIds);
  const currentKcal = calculatePortionMacros({ recipe, servings }).kcal;
  const candidates = useMemo(() => {
    const matches = query
      ? searchMeals(meals, { ...DEFAULT_MEAL_FILTERS, query }, favouriteIds)
      : meals;
    return rankSwapCandidates(matches, { recipe, servings });
  }, [meals, query, favouriteIds, recipe, servings]);

  return (
    <>
      <Column gap={SPACING.small} style={styles.content}>
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          Instead of {recipe.name} · {formatKcal(currentKcal)}
        </AppText>
        <TextField
          isLabelHidden
          label="Search for a swap"
          placeholder="Search meals or ingredients"
          value={query}
          onChangeText={onChangeQuery}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="search" color="secondaryText" />}
        />
      </Column>
      <FlatList
        data={candidates}
        keyExtractor={meal => meal.id}
        renderItem={({ item }) => (
          <CandidateRow
            meal={item}
            currentKcal={currentKcal}
            isFavourite={favouriteIds.has(item.id)}
            onSelect={onSelect}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <NoMealResults
            filters={{ ...DEFAULT_BROWSER_FILTERS, query }}
            onClear={() => onChangeQuery('')}
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.small },
});
