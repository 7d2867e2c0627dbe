import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function WizardScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Wizard" />
    </Screen>
  );
}
