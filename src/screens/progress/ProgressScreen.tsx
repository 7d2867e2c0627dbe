import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function ProgressScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Progress" />
    </Screen>
  );
}
