import { Image } from 'react-native';

import { getIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/data/images';

/** The widest display, in points, at which the thumbnail is sharp on a 3× screen. */
const MAX_THUMBNAIL_WIDTH = 110;

interface SpeciesImageProps {
  speciesId: string;
  width: number;
  /** Exposes the illustration's description to screen readers. */
  isDescribed?: boolean;
}

export function SpeciesImage({ speciesId, width, isDescribed = false }: SpeciesImageProps) {
  const { image, thumbnail, description } = getIllustration(speciesId);
  return (
    <Image
      testID={`illustration-${speciesId}`}
      source={width <= MAX_THUMBNAIL_WIDTH ? thumbnail : image}
      accessible={isDescribed}
      aria-label={isDescribed ? description : undefined}
      resizeMode="contain"
      fadeDuration={0}
      style={{ width, height: width / ILLUSTRATION_ASPECT_RATIO }}
    />
  );
}
