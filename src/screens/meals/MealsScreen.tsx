import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function MealsScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Meals" />
    </Screen>
  );
}
