import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function LicencesScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Licences" />
    </Screen>
  );
}
