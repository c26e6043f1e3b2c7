import { type Box, flattenShapes, formatPolygon, measureBox } from './geometry';
import { getSeed } from './random';
import type { Fade, MarkingStyle, Point } from './types';

/** Colours of the relief map, in which mid-grey is the undisturbed skin. */
export const RELIEF = { raised: '#ffffff', level: '#808080', sunken: '#000000' };

/** Polygons of one colour, painted on either the pigment map or the relief map of a part. */
export interface Layer {
  target: 'pigment' | 'relief';
  polygons: readonly (readonly Point[])[];
  color: string;
  opacity?: number;
  /** Opacity of each polygon, by index. */
  polygonOpacities?: readonly number[];
  blur?: number;
  /** Keeps only the areas where fractal noise exceeds a threshold. */
  noiseMask?: { size: number; coverage: number; softness: number };
}

export function formatPolygons(
  polygons: Layer['polygons'],
  opacities: readonly number[] = [],
): string {
  return polygons
    .map(
      (points, index) =>
        `<path d="${formatPolygon(points)}" fill-opacity="${opacities[index] ?? 1}"/>`,
    )
    .join('');
}

function formatBox({ left, top, width, height }: Box): string {
  return `x="${left}" y="${top}" width="${width}" height="${height}"`;
}

function formatFilterPrimitives(layer: Layer, style: MarkingStyle, blur: number): string {
  const primitives: string[] = [];
  const formatNoise = (frequency: string) =>
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="${getSeed(style)}" result="noise"/>`;
  if (style.roughness) {
    primitives.push(
      formatNoise(`${1 / (style.grain ?? 20)}`),
      `<feDisplacementMap in="SourceGraphic" in2="noise" scale="${style.roughness * 2}" xChannelSelector="R" yChannelSelector="G"/>`,
    );
  }
  if (blur > 0) primitives.push(`<feGaussianBlur stdDeviation="${blur}" result="shape"/>`);
  if (layer.noiseMask) {
    const { size, coverage, softness } = layer.noiseMask;
    const slope = 1 / (0.02 + 0.4 * softness);
    const threshold = 0.72 - 0.44 * coverage;
    primitives.push(
      formatNoise(`${0.7 / size} ${1.15 / size}`),
      `<feComponentTransfer result="mask"><feFuncA type="linear" slope="${slope}" intercept="${0.5 - slope * threshold}"/></feComponentTransfer>`,
      `<feComposite in="${blur > 0 ? 'shape' : 'SourceGraphic'}" in2="mask" operator="in"/>`,
    );
  }
  return primitives.join('');
}

function formatFadeMask(id: string, { opaque, transparent }: Fade, box: Box): string {
  return `<linearGradient id="${id}-gradient" gradientUnits="userSpaceOnUse" x1="${opaque[0]}" y1="${opaque[1]}" x2="${transparent[0]}" y2="${transparent[1]}">
      <stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </linearGradient>
    <mask id="${id}-fade" maskUnits="userSpaceOnUse" ${formatBox(box)}><rect ${formatBox(box)} fill="url(#${id}-gradient)"/></mask>`;
}

/** Returns the SVG markup of `layer`. `id` must be unique within the document. */
export function formatLayer(layer: Layer, style: MarkingStyle, id: string): string {
  // Displacement samples the nearest pixel, so a rough edge needs a slight blur as anti-aliasing.
  const blur = Math.hypot(layer.blur ?? 0, style.blur ?? (style.roughness ? 0.5 : 0));
  const box = measureBox(layer.polygons.flat(), 3 * blur + (style.roughness ?? 0) + 2);
  const primitives = formatFilterPrimitives(layer, style, blur);
  const opacity = (layer.opacity ?? 1) * (style.opacity ?? 1);

  let markup = `<g fill="${layer.color}">${formatPolygons(layer.polygons, layer.polygonOpacities)}</g>`;
  if (primitives) {
    markup = `<filter id="${id}-filter" filterUnits="userSpaceOnUse" ${formatBox(box)} color-interpolation-filters="sRGB">${primitives}</filter><g filter="url(#${id}-filter)">${markup}</g>`;
  }
  if (style.fade) {
    markup = `${formatFadeMask(id, style.fade, box)}<g mask="url(#${id}-fade)">${markup}</g>`;
  }
  if (style.clip) {
    markup = `<clipPath id="${id}-clip">${formatPolygons(flattenShapes(style.clip))}</clipPath><g clip-path="url(#${id}-clip)">${markup}</g>`;
  }
  return `<g opacity="${opacity}">${markup}</g>`;
}
