import { createContext, memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpeciesImage } from '@/components/SpeciesImage';
import { type Label, LABEL_IMAGE_WIDTH } from '@/domain/labelLayout';
import type { MapTarget } from '@/domain/mapTargets';

const ALIGNMENTS = {
  left: { alignItems: 'flex-start', paddingFraction: 0 },
  center: { alignItems: 'center', paddingFraction: 0.5 },
  right: { alignItems: 'flex-end', paddingFraction: 1 },
} as const;

/** Added to the estimated width, on the side away from the target, so that the text never wraps. */
const EXTRA_WIDTH = 24;

export const NO_LABELS: ReadonlyMap<string, Label> = new Map();

/** Labels by target id. A context, so that a new layout renders the labels and not their stars. */
export const LabelsContext = createContext(NO_LABELS);

interface TargetLabelProps {
  target: MapTarget;
  isEmphasized: boolean;
}

export function TargetLabel(props: TargetLabelProps) {
  const label = use(LabelsContext).get(props.target.id);
  return label && <LabelContent {...props} {...label} />;
}

const LabelContent = memo(function LabelContent({
  target,
  isEmphasized,
  ...label
}: TargetLabelProps & Label) {
  const { alignItems, paddingFraction } = ALIGNMENTS[label.alignment];
  const [name, detail] = target.labelText.split('\n');
  const layout = {
    alignItems,
    marginLeft: label.x - EXTRA_WIDTH * paddingFraction,
    marginTop: label.y,
    width: label.width + EXTRA_WIDTH,
    height: label.height,
  };
  return (
    <View aria-hidden style={[styles.label, layout]}>
      {label.hasImage && (
        <View style={styles.image}>
          <SpeciesImage speciesId={target.species.id} width={LABEL_IMAGE_WIDTH} />
        </View>
      )}
      <AppText variant="diagram" color={isEmphasized ? 'textPrimary' : 'textSecondary'}>
        {name}
      </AppText>
      {detail && (
        <AppText variant="diagramNote" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Overlaps the illustration's transparent margin.
  image: { marginBottom: -6 },
  label: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
