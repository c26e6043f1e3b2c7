import { Image, StyleSheet } from 'react-native';

import type { Size } from '@/types/geometry';

import lightRays from '../../assets/brand/light-rays.webp';

/** Sunlight that fades out downwards, positioned at the top of its parent. */
export function LightRays({ width, height }: Size) {
  return (
    <Image
      source={lightRays}
      resizeMode="stretch"
      fadeDuration={0}
      style={[styles.rays, { width, height }]}
    />
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', top: 0, left: 0 },
});
