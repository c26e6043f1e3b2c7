import { StyleSheet, View } from 'react-native';

import { formatLength } from '@/domain/format';
import { selectScaleBarLengthM } from '@/domain/sizeScale';
import { colors } from '@/theme';

import { AppText } from './AppText';

/** `spanM` is the width of the whole diagram. */
export function ScaleBar({ spanM, pointsPerMetre }: { spanM: number; pointsPerMetre: number }) {
  const lengthM = selectScaleBarLengthM(spanM);
  return (
    <View aria-hidden style={styles.container}>
      <AppText variant="diagram" color="textSecondary">
        {formatLength(lengthM)}
      </AppText>
      <View style={[styles.bar, { width: lengthM * pointsPerMetre }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-end', alignItems: 'center' },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textSecondary },
});
