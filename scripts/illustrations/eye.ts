import { outlineEllipse, outlineStroke, toRadians } from './geometry';
import { type Layer, RELIEF } from './layers';
import { movePoint } from './spline';
import type { MarkingOf, Point } from './types';

const ARC_SAMPLE_COUNT = 15;

/** An almond-shaped eye on a low mound, between two eyelid creases. */
export function createEyeLayers({ center, radius, angle = 0 }: MarkingOf<'eye'>): Layer[] {
  const direction = toRadians(angle);
  // The arguments of the three local functions are multiples of `radius`.
  const locatePoint = (along: number, across: number): Point =>
    movePoint(
      movePoint(center, direction, along * radius),
      direction + Math.PI / 2,
      across * radius,
    );
  const sampleArc = (halfLength: number, endOffset: number, apexOffset: number) =>
    Array.from({ length: ARC_SAMPLE_COUNT }, (_, index) => {
      const position = (2 * index) / (ARC_SAMPLE_COUNT - 1) - 1;
      return locatePoint(
        position * halfLength,
        apexOffset + (endOffset - apexOffset) * position ** 2,
      );
    });
  const outlineOval = (along: number, across: number, radiusX: number, radiusY: number) => [
    outlineEllipse(locatePoint(along, across), radiusX * radius, radiusY * radius, direction),
  ];

  const opening = [[...sampleArc(1.15, 0, -0.68), ...sampleArc(1.15, 0, 0.58).reverse()]];
  const creases = [sampleArc(1.8, -0.3, -1.3), sampleArc(1.5, 0.5, 1.15)].map((arc) =>
    outlineStroke(arc, radius * 0.22, 'both'),
  );
  const lowerLid = [outlineStroke(sampleArc(1.1, 0.2, 0.76), radius * 0.22, 'both')];
  const paleRing = outlineOval(0, 0.1, 1.6, 1.1);
  const socket = outlineOval(0, 0, 1.9, 1.3);

  return [
    { target: 'pigment', polygons: socket, color: '#0a1018', opacity: 0.3, blur: radius * 0.5 },
    { target: 'pigment', polygons: paleRing, color: '#93a2ae', opacity: 0.35, blur: radius * 0.3 },
    { target: 'pigment', polygons: creases, color: '#0a1018', opacity: 0.35 },
    { target: 'pigment', polygons: lowerLid, color: '#b4c3cd', opacity: 0.55 },
    { target: 'pigment', polygons: opening, color: '#040507' },
    { target: 'pigment', polygons: outlineOval(0, 0.05, 0.55, 0.45), color: '#2e211a' },
    { target: 'pigment', polygons: outlineOval(0, 0, 0.36, 0.28), color: '#020203' },
    { target: 'pigment', polygons: outlineOval(-0.25, -0.26, 0.24, 0.13), color: '#cfe6f5' },
    { target: 'relief', polygons: socket, color: RELIEF.raised, opacity: 0.5, blur: radius * 0.6 },
    { target: 'relief', polygons: opening, color: RELIEF.level, opacity: 0.6, blur: 0.6 },
  ];
}
