import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { useDailySpeciesState } from '@/hooks/useDailySpecies';

import { NotificationFailureNote } from './NotificationFailureNote';
import { SettingsRow } from './SettingsRow';
import { SwitchIndicator } from './SwitchIndicator';
import { TimeRow } from './TimeRow';

export function NotificationSection() {
  const isEnabled = useDailySpeciesState((state) => state.isNotificationEnabled);
  const failure = useDailySpeciesState((state) => state.failure);
  const setNotificationEnabled = useDailySpeciesState((state) => state.setNotificationEnabled);
  return (
    <Section title="Species of the day" titleSize="small">
      <ListCard>
        <View>
          <SettingsRow
            role="switch"
            aria-label="Daily notification"
            aria-checked={isEnabled}
            icon="notifications-outline"
            title="Daily notification"
            onPress={() => void setNotificationEnabled(!isEnabled)}
          >
            <SwitchIndicator isOn={isEnabled} />
          </SettingsRow>
          {failure && <NotificationFailureNote failure={failure} />}
        </View>
        <TimeRow />
      </ListCard>
      <AppText variant="small" color="textSecondary">
        One species a day, at around this time. It moves on to a new species once you open Cetus.
      </AppText>
    </Section>
  );
}
