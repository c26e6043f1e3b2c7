import type { ImageSourcePropType } from 'react-native';

/** Edges of a rectangle, as fractions of the image's width and height. */
export interface ImageBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface SpeciesIllustration {
  /** 1320 × 660 px. */
  image: ImageSourcePropType;
  /** 330 × 165 px, for display at up to 110 pt. */
  thumbnail: ImageSourcePropType;
  description: string;
  /** `left` to `right` spans the body length (a tusk is outside it); `top` to `bottom` spans every part. */
  bodyBounds: ImageBounds;
  /** A 2:1 view of a mark that the left profile hides. */
  secondView: { image: ImageSourcePropType; caption: string } | null;
}

export interface RangeMap {
  image: ImageSourcePropType;
  aspectRatio: number;
  isFormerRange: boolean;
}
