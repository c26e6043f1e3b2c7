import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { speciesList } from '@/data/catalog';
import type { Region } from '@/types/species';

export const COVERAGE_NOTE = `This guide covers ${speciesList.length} of the world’s 90-odd species.`;

export function FeedSummary({
  speciesCount,
  region,
}: {
  speciesCount: number;
  region: Region | null;
}) {
  return (
    <View accessible>
      <AppText variant="smallStrong" color="textBody">
        {speciesCount} species{region ? ` · ${region.name}` : ', shallowest first'}
      </AppText>
      {region && (
        <AppText variant="small" color="textSecondary">
          {COVERAGE_NOTE}
        </AppText>
      )}
    </View>
  );
}
