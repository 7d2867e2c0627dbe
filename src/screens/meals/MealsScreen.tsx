import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { DEFAULT_BROWSER_FILTERS } from '../../components/meals/useMealResults';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { formatCount } from '../../domain/common/formatNumber';
import type { Meal } from '../../domain/meals/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAllMeals } from '../../store/meals/selectors';

export function MealsScreen() {
  const navigation = useNavigation();
  const mealCount = useAppSelector(state => selectAllMeals(state).length);
  const [filters, setFilters] = useState(DEFAULT_BROWSER_FILTERS);
  const listRef = useRef<FlatList<Meal>>(null);
  useScrollToTop(listRef);

  const header = (
    <TabHeader
      overline={formatCount(mealCount, 'meal')}
      title="Meals"
      trailing={
        <Button
          compact
          icon="add"
          label="Add meal"
          onPress={() => navigation.navigate('MealForm', {})}
        />
      }
    />
  );
  return (
    <Screen isScrollable={false}>
      <MealBrowser
        ref={listRef}
        header={header}
        filters={filters}
        onFiltersChange={setFilters}
        onPressMeal={meal => navigation.navigate('MealDetail', { mealId: meal.id })}
      />
    </Screen>
  );
}
