import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function EditProfileScreen() {
  return (
    <Screen>
      <TabHeader overline="Helpings" title="EditProfile" />
    </Screen>
  );
}
