import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OptionalText } from '@/components/OptionalText';
import { Section } from '@/components/Section';
import { colors, radius, spacing } from '@/theme';
import type { IucnCategory, Species } from '@/types/species';

import { IUCN_DISPLAY, IUCN_RISK_SCALE } from './iucnCategories';

function RiskScale({ category }: { category: IucnCategory }) {
  return (
    <View aria-hidden style={styles.scale}>
      {IUCN_RISK_SCALE.map((step) => (
        <View
          key={step}
          style={[
            styles.step,
            step === category && { backgroundColor: IUCN_DISPLAY[step].colorHex },
          ]}
        >
          <AppText variant="diagram" color={step === category ? 'textOnAccent' : 'textSecondary'}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function StatusSection({ species: { iucn, statusNote } }: { species: Species }) {
  return (
    <Section title="Conservation">
      <Card style={styles.card}>
        <View accessible style={styles.category}>
          <AppText variant="capitals" color="textSecondary">
            IUCN Red List
          </AppText>
          <OptionalText
            variant="bodyStrong"
            text={iucn && `${IUCN_DISPLAY[iucn].name} (${iucn})`}
          />
        </View>
        {iucn && IUCN_RISK_SCALE.includes(iucn) && <RiskScale category={iucn} />}
        {statusNote && <OptionalText text={statusNote} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  category: { gap: spacing.xs },
  scale: { flexDirection: 'row', gap: spacing.xs },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
});
