import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { COVERAGE_NOTE } from '@/data/catalog';
import type { Region } from '@/types/species';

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
