import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { MealBrowser } from '../../components/meals/MealBrowser';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { formatCount } from '../../domain/common/formatNumber';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAllMeals } from '../../store/meals/selectors';

export function MealsScreen() {
  const navigation = useNavigation();
  const mealCount = useAppSelector(state => selectAllMeals(state).length);
  const header = (
    <TabHeader
      overline={formatCount(mealCount, 'recipe')}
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
        header={header}
        onPressMeal={meal => navigation.navigate('MealDetail', { mealId: meal.id })}
      />
    </Screen>
  );
}
