import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { WaterCard } from '@/components/WaterCard';
import { getFamily } from '@/data/catalog';
import { getIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/data/images';
import { spacing } from '@/theme';
import type { Species } from '@/types/species';

const SECOND_VIEW_WIDTH = 200;

export function IdentificationSection({ species }: { species: Species }) {
  const { colorHex } = getFamily(species.familyId);
  const { secondView } = getIllustration(species.id);
  return (
    <Section title="How to recognise it">
      <ListCard>
        {species.idPoints.map((point, index) => (
          <View key={point} accessible style={styles.point}>
            <AppText variant="bodyStrong" style={[styles.number, { color: colorHex }]}>
              {index + 1}
            </AppText>
            <AppText style={styles.pointText}>{point}</AppText>
          </View>
        ))}
      </ListCard>
      {secondView && (
        <WaterCard accessible style={styles.secondView}>
          <Image source={secondView.image} resizeMode="contain" style={styles.secondViewImage} />
          <AppText variant="small" color="textBody" style={styles.caption}>
            {secondView.caption}
          </AppText>
        </WaterCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  number: { minWidth: 12 },
  pointText: { flex: 1 },
  secondView: { alignItems: 'center', gap: spacing.sm },
  secondViewImage: {
    width: SECOND_VIEW_WIDTH,
    height: SECOND_VIEW_WIDTH / ILLUSTRATION_ASPECT_RATIO,
  },
  caption: { textAlign: 'center' },
});
