import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SecondaryNames } from '@/components/SpeciesNames';
import { Star } from '@/components/Star';
import { Tag } from '@/components/Tag';
import { getFamily } from '@/data/catalog';
import { getMapBand } from '@/domain/depth';
import { findOccurrence } from '@/domain/filter';
import { formatDepthBand, formatLitState, formatOccurrence } from '@/domain/format';
import { useIsLit } from '@/hooks/useUserData';
import { colors } from '@/theme';
import type { Species } from '@/types/species';

import { FeedCardFrame } from './FeedCardFrame';

export function SpeciesCard({ species, regionId }: { species: Species; regionId: string | null }) {
  const isLit = useIsLit(species.id);
  const family = getFamily(species.familyId);
  const occurrence = findOccurrence(species, regionId);
  const band = getMapBand(species);
  const label = [
    species.nameEn,
    family.nameEn,
    `depth ${formatDepthBand(band)}`,
    ...(occurrence ? [formatOccurrence(occurrence)] : []),
    formatLitState(isLit),
  ].join(', ');

  const header = (
    <>
      <AppText
        variant={band ? 'chip' : 'small'}
        color={band ? 'textPrimary' : 'textSecondary'}
        style={styles.depth}
      >
        {formatDepthBand(band)}
      </AppText>
      <View style={styles.litState}>
        <AppText variant="tab" color={isLit ? 'textPrimary' : 'textSecondary'}>
          {formatLitState(isLit)}
        </AppText>
        <Star colorHex={family.colorHex} radius={4} isLit={isLit} />
      </View>
    </>
  );
  return (
    <FeedCardFrame species={species} label={label} header={header}>
      <AppText variant="heading">{species.nameEn}</AppText>
      <SecondaryNames species={species} />
      {occurrence && (
        <View style={styles.occurrence}>
          <Tag
            label={formatOccurrence(occurrence)}
            colorHex={occurrence.occurrence === 'common' ? colors.success : colors.warning}
          />
        </View>
      )}
    </FeedCardFrame>
  );
}

const styles = StyleSheet.create({
  depth: { flexShrink: 1 },
  litState: { flexDirection: 'row', alignItems: 'center' },
  occurrence: { flexDirection: 'row', marginTop: 6 },
});
