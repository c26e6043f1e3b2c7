import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OptionalText } from '@/components/OptionalText';
import {
  createLengthMeasurement,
  createWeightMeasurement,
  type Measurement,
} from '@/domain/format';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

function MetricCard({ label, measurement }: { label: string; measurement: Measurement | null }) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      testID={`metric-${label}`}
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <AppText variant="capitals" color="textSecondary">
        {label}
      </AppText>
      {measurement ? (
        <View>
          <AppText variant="title">
            {measurement.value}
            <AppText variant="metricUnit" color="textSecondary">{` ${measurement.unit}`}</AppText>
          </AppText>
          <AppText variant="small" color="textSecondary">
            {measurement.imperial}
          </AppText>
        </View>
      ) : (
        <OptionalText text={null} />
      )}
    </Card>
  );
}

export function MetricCards({ species: { maxLengthM, maxWeightKg } }: { species: Species }) {
  return (
    <View style={styles.row}>
      <MetricCard
        label="Max length"
        measurement={maxLengthM === null ? null : createLengthMeasurement(maxLengthM)}
      />
      <MetricCard
        label="Max weight"
        measurement={maxWeightKg === null ? null : createWeightMeasurement(maxWeightKg)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flex: 1, gap: 6 },
  fullWidth: { minWidth: '100%' },
});
