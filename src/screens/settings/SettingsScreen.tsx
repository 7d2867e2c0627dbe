import { RemindersSection } from '../../components/reminders/RemindersSection';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { DataSection } from '../../components/storage/DataSection';
import { AboutSection } from './AboutSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ProfileSection />
      <RemindersSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
