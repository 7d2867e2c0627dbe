import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function SessionDetailScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="SessionDetail" />
    </Screen>
  );
}
