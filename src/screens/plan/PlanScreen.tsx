import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function PlanScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Plan" />
    </Screen>
  );
}
