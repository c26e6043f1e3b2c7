import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MaxDiveSymbol } from '@/components/MaxDiveSymbol';
import { SecondaryNames } from '@/components/SpeciesNames';
import { getFamily } from '@/data/catalog';
import { formatDepth, formatDepthInFeet } from '@/domain/format';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

import { FeedCardFrame } from './FeedCardFrame';

export function MaxDiveCard({ species, depthM }: { species: Species; depthM: number }) {
  const { colorHex } = getFamily(species.familyId);
  const header = (
    <View style={styles.header}>
      <MaxDiveSymbol colorHex={colorHex} />
      <AppText variant="capitals" style={{ color: colorHex }}>
        Record dive
      </AppText>
    </View>
  );
  return (
    <FeedCardFrame
      species={species}
      label={`Record dive, ${species.nameEn}, ${formatDepth(depthM)}`}
      header={header}
    >
      <AppText variant="title">
        {formatDepth(depthM)}
        <AppText
          variant="metricUnit"
          color="textSecondary"
        >{`  ${formatDepthInFeet(depthM)}`}</AppText>
      </AppText>
      <AppText variant="subheading">{species.nameEn}</AppText>
      <SecondaryNames species={species} />
    </FeedCardFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
