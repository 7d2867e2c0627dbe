import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { DataSection } from '../../components/storage/DataSection';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Settings" />
      <DataSection />
    </Screen>
  );
}
