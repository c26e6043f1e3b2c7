import { View } from 'react-native';

import { getIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/data/images';
import { getImageSpanM } from '@/domain/sizeScale';

import { SpeciesImage } from './SpeciesImage';

interface ScaledSpeciesImageProps {
  speciesId: string;
  lengthM: number;
  pointsPerMetre: number;
  isDescribed?: boolean;
}

/** An illustration whose body measures `lengthM`, without the empty space above and below it. */
export function ScaledSpeciesImage({
  lengthM,
  pointsPerMetre,
  ...imageProps
}: ScaledSpeciesImageProps) {
  const { bodyBounds } = getIllustration(imageProps.speciesId);
  const width = getImageSpanM(lengthM, bodyBounds) * pointsPerMetre;
  const height = width / ILLUSTRATION_ASPECT_RATIO;
  return (
    <View
      style={{
        marginTop: -bodyBounds.top * height,
        marginBottom: (bodyBounds.bottom - 1) * height,
      }}
    >
      <SpeciesImage width={width} {...imageProps} />
    </View>
  );
}
