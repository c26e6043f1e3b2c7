import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BlowDrawing } from '@/components/BlowDrawing';
import { ListCard } from '@/components/Card';
import { OptionalText } from '@/components/OptionalText';
import { formatFluking, formatLength, UNDOCUMENTED_TEXT } from '@/domain/format';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import type { BlowShape, Species } from '@/types/species';

interface RowDefinition {
  label: string;
  getText: (species: Species) => string | null;
  getBlowShape?: (species: Species) => BlowShape | null | undefined;
}

const ROWS: RowDefinition[] = [
  {
    label: 'Max length',
    getText: ({ maxLengthM }) => (maxLengthM === null ? null : formatLength(maxLengthM)),
  },
  {
    label: 'Blow',
    getText: ({ blow }) => blow && blow.description,
    getBlowShape: ({ blow }) => blow?.shape,
  },
  { label: 'Dorsal fin', getText: ({ dorsalFin }) => dorsalFin },
  { label: 'Raises its flukes', getText: ({ fluking }) => formatFluking(fluking) },
  { label: 'Group size', getText: ({ groupSize }) => groupSize },
];

function Cell({ species, row }: { species: Species; row: RowDefinition }) {
  const isStacked = useIsLargeText();
  const text = row.getText(species);
  const blowShape = row.getBlowShape?.(species);
  return (
    <View
      accessible
      role="group"
      aria-label={`${species.nameEn}, ${row.label}: ${text ?? UNDOCUMENTED_TEXT}`}
      style={[styles.cell, isStacked && styles.stackedCell]}
    >
      {isStacked && <AppText variant="button">{species.shortName}</AppText>}
      {blowShape && <BlowDrawing shape={blowShape} />}
      <OptionalText text={text} />
    </View>
  );
}

export function ComparisonTable({ pair }: { pair: Species[] }) {
  const isStacked = useIsLargeText();
  return (
    <ListCard>
      {!isStacked && (
        <View style={[styles.row, styles.cells]}>
          {pair.map((species) => (
            <AppText key={species.id} variant="button" style={styles.cell}>
              {species.shortName}
            </AppText>
          ))}
        </View>
      )}
      {ROWS.map((row) => (
        <View key={row.label} style={styles.row}>
          <AppText variant="capitals" color="textSecondary">
            {row.label}
          </AppText>
          <View style={styles.cells}>
            {pair.map((species) => (
              <Cell key={species.id} species={species} row={row} />
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 6, paddingVertical: spacing.md },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  stackedCell: { minWidth: '100%' },
  cell: { flex: 1, gap: spacing.xs },
});
