import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function MealDetailScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="MealDetail" />
    </Screen>
  );
}
