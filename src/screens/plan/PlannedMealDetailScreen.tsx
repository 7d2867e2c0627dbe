import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function PlannedMealDetailScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="PlannedMealDetail" />
    </Screen>
  );
}
