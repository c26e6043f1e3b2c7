import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ModalPanel } from '@/components/ModalPanel';
import { Section } from '@/components/Section';
import { regions } from '@/data/guide';
import { spacing } from '@/theme';
import type { Region } from '@/types/species';

const REGION_GROUPS = [...new Set(regions.map((region) => region.group))];

interface RegionPickerProps {
  /** Null selects all regions. */
  selectedRegion: Region | null;
  onSelect: (region: Region | null) => void;
  onDismiss: () => void;
}

export function RegionPicker({ selectedRegion, onSelect, onDismiss }: RegionPickerProps) {
  return (
    <ModalPanel title="Where are you going?" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Region" style={styles.groups}>
        <View style={styles.chips}>
          <Chip
            role="radio"
            icon="earth"
            label="All regions"
            isSelected={selectedRegion === null}
            onPress={() => onSelect(null)}
          />
        </View>
        {REGION_GROUPS.map((group) => (
          <Section key={group} title={group} titleSize="small">
            <View style={styles.chips}>
              {regions
                .filter((region) => region.group === group)
                .map((region) => (
                  <Chip
                    key={region.id}
                    role="radio"
                    label={region.name}
                    isSelected={region === selectedRegion}
                    onPress={() => onSelect(region)}
                  />
                ))}
            </View>
          </Section>
        ))}
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.screen },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
