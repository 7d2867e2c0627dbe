import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="Onboarding" />
    </Screen>
  );
}
