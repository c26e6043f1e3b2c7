import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScaleBar } from '@/components/ScaleBar';
import { ScaledSpeciesImage } from '@/components/ScaledSpeciesImage';
import { Section } from '@/components/Section';
import { useCardContentWidth, WaterCard } from '@/components/WaterCard';
import { getIllustration } from '@/data/images';
import { formatLength } from '@/domain/format';
import { getImageSpanM } from '@/domain/sizeScale';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

import {
  BUS_LENGTH_M,
  BusSilhouette,
  DIVER_LENGTH_M,
  DiverSilhouette,
} from './ReferenceSilhouettes';

const MIN_LENGTH_WITH_BUS_M = 10;

/** The narrowest spans that leave room for the references and the scale bar beside them. */
const MIN_SPAN_M = { diver: 3, bus: 15 };

function Reference({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.reference}>
      {children}
      <AppText variant="diagramNote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function SizeSection({ species }: { species: Species }) {
  const contentWidth = useCardContentWidth();
  const lengthM = species.maxLengthM;
  if (lengthM === null) {
    return null;
  }
  const hasBus = lengthM >= MIN_LENGTH_WITH_BUS_M;
  const spanM = Math.max(
    getImageSpanM(lengthM, getIllustration(species.id).bodyBounds),
    MIN_SPAN_M[hasBus ? 'bus' : 'diver'],
  );
  const pointsPerMetre = contentWidth / spanM;
  const diverText = `a ${formatLength(DIVER_LENGTH_M)} diver in fins`;
  const referenceText = hasBus ? `${diverText} and a ${formatLength(BUS_LENGTH_M)} bus` : diverText;
  return (
    <Section title="How big">
      <WaterCard
        accessible
        role="img"
        aria-label={`${species.nameEn}, up to ${formatLength(lengthM)} long, to scale beside ${referenceText}`}
        style={styles.card}
      >
        <ScaledSpeciesImage
          speciesId={species.id}
          lengthM={lengthM}
          pointsPerMetre={pointsPerMetre}
        />
        <View style={styles.references}>
          {hasBus && (
            <Reference label={`Bus ${formatLength(BUS_LENGTH_M)}`}>
              <BusSilhouette pointsPerMetre={pointsPerMetre} />
            </Reference>
          )}
          <Reference label={`Diver ${formatLength(DIVER_LENGTH_M)}`}>
            <DiverSilhouette pointsPerMetre={pointsPerMetre} />
          </Reference>
        </View>
        <ScaleBar spanM={spanM} pointsPerMetre={pointsPerMetre} />
      </WaterCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.section },
  references: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingLeft: spacing.xs,
  },
  reference: { gap: spacing.xs },
});
