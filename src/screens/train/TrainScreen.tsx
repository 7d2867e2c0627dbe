import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function TrainScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Train" />
    </Screen>
  );
}
