import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function WeighInHistoryScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="WeighInHistory" />
    </Screen>
  );
}
