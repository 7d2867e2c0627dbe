import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function MealFormScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="MealForm" />
    </Screen>
  );
}
