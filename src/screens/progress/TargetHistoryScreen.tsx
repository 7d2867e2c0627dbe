import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function TargetHistoryScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="TargetHistory" />
    </Screen>
  );
}
