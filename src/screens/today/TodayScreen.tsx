import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function TodayScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Today" />
    </Screen>
  );
}
