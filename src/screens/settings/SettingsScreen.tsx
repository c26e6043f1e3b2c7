import { StackScreen } from '@/components/StackScreen';

import { AboutSection } from './AboutSection';
import { GalaxySection } from './GalaxySection';
import { NotificationSection } from './NotificationSection';

export function SettingsScreen() {
  return (
    <StackScreen title="Settings">
      <NotificationSection />
      <GalaxySection />
      <AboutSection />
    </StackScreen>
  );
}
