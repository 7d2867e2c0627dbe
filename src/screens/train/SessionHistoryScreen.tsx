import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function SessionHistoryScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="SessionHistory" />
    </Screen>
  );
}
