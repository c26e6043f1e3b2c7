import { interpolatePoint, listPaths, outlineStroke, sampleLine, toRadians } from './geometry';
import { type Layer, RELIEF } from './layers';
import { type Random, scatterPoints } from './random';
import { getCyclic, movePoint } from './spline';
import type { MarkingOf, Paths, Point, Taper } from './types';

const LINE_SAMPLE_COUNT = 90;
const SHORT_LINE_SAMPLE_COUNT = 16;
const GROOVE_COLOR = '#05090f';

function outlineLines(lines: Paths, width: number, taper: Taper = 'both'): Point[][] {
  return listPaths(lines).map((line) =>
    outlineStroke(sampleLine(line, LINE_SAMPLE_COUNT), width, taper),
  );
}

/** Samples a line of `length` through `center`, displaced sideways by `getOffset(-0.5…0.5)`. */
function sampleShortLine(
  center: Point,
  angle: number,
  length: number,
  getOffset: (position: number) => number,
): Point[] {
  return Array.from({ length: SHORT_LINE_SAMPLE_COUNT }, (_, index) => {
    const position = index / (SHORT_LINE_SAMPLE_COUNT - 1) - 0.5;
    const onAxis = movePoint(center, angle, position * length);
    return movePoint(onAxis, angle + Math.PI / 2, getOffset(position));
  });
}

export function createStrokeLayers({ line, width, taper, color }: MarkingOf<'stroke'>): Layer[] {
  return [{ target: 'pigment', polygons: outlineLines(line, width, taper), color }];
}

export function createGrooveLayers({ line, width, taper, color }: MarkingOf<'groove'>): Layer[] {
  const polygons = outlineLines(line, width, taper);
  // The lit lower edge keeps a groove visible on black skin.
  const lowerEdges = polygons.map((polygon) =>
    polygon.map(([x, y]): Point => [x, y + width * 0.8]),
  );
  return [
    { target: 'pigment', polygons: lowerEdges, color: '#b4c3cd', opacity: 0.26, blur: width * 0.3 },
    { target: 'pigment', polygons, color: color ?? GROOVE_COLOR, opacity: 0.85 },
    { target: 'relief', polygons, color: RELIEF.sunken, blur: width * 0.7 },
  ];
}

export function createRidgeLayers({ line, width, taper }: MarkingOf<'ridge'>): Layer[] {
  const polygons = outlineLines(line, width, taper);
  return [{ target: 'relief', polygons, color: RELIEF.raised, opacity: 0.7, blur: width * 0.4 }];
}

export function createPleatLayers(marking: MarkingOf<'pleats'>, random: Random): Layer[] {
  const { count, width = 1.6, color = GROOVE_COLOR } = marking;
  const firstLine = sampleLine(marking.firstLine, LINE_SAMPLE_COUNT);
  const lastLine = sampleLine(marking.lastLine, LINE_SAMPLE_COUNT);
  const polygons = Array.from({ length: count }, (_, pleatIndex) => {
    // The spacing narrows towards `lastLine`, where the body curves away from the viewer.
    const fraction = Math.sin((1.1 * pleatIndex) / Math.max(1, count - 1)) / Math.sin(1.1);
    const points = firstLine
      .map((point, index) => interpolatePoint(point, getCyclic(lastLine, index), fraction))
      .slice(Math.floor(random([0, 3])), LINE_SAMPLE_COUNT - Math.floor(random([0, 7])));
    return outlineStroke(points, width, 'both');
  });
  return [
    { target: 'pigment', polygons, color, opacity: 0.55 },
    { target: 'relief', polygons, color: RELIEF.sunken, opacity: 0.3, blur: 0.7 },
  ];
}

export function createBaleenLayers(marking: MarkingOf<'baleen'>, random: Random): Layer[] {
  const gumLine = sampleLine(marking.gumLine, marking.count);
  const fringeLine = sampleLine(marking.fringeLine, marking.count);
  const gaps = gumLine.map((root, index) =>
    outlineStroke([root, getCyclic(fringeLine, index)], random([0.6, 1.2]), 'none'),
  );
  const rack = [...gumLine, ...[...fringeLine].reverse()];
  const polygonOpacities = gaps.map(() => random([0.25, 0.7]));
  return [
    { target: 'pigment', polygons: [rack], color: marking.color },
    { target: 'pigment', polygons: gaps, polygonOpacities, color: GROOVE_COLOR },
  ];
}

export function createScarLayers(marking: MarkingOf<'scars'>, random: Random): Layer[] {
  const { width = 1.2, lineCount = 1, angle = 0, spread = 50, color } = marking;
  const scars = scatterPoints(marking.region, marking.count, random).flatMap((center) => {
    const direction = toRadians(angle + random([-spread, spread]));
    const length = random(marking.length);
    const bend = random([-0.4, 0.4]) * length;
    const gap = width * random([2.4, 3.6]);
    const opacity = random([0.35, 1]);
    return Array.from({ length: lineCount }, (_, lineIndex) => {
      const getOffset = (position: number) => bend * position ** 2 + lineIndex * gap;
      const points = sampleShortLine(center, direction, length * random([0.8, 1]), getOffset);
      return { polygon: outlineStroke(points, width, 'both'), opacity };
    });
  });
  const polygons = scars.map((scar) => scar.polygon);
  const polygonOpacities = scars.map((scar) => scar.opacity);
  return [{ target: 'pigment', polygons, polygonOpacities, color }];
}

export function createWrinkleLayers(marking: MarkingOf<'wrinkles'>, random: Random): Layer[] {
  const { width = 2.4, angle = 0 } = marking;
  const polygons = scatterPoints(marking.region, marking.count, random).map((center) => {
    const [phase, frequency] = [random([0, 2 * Math.PI]), random([4, 10])];
    const getOffset = (position: number) => 0.6 * width * Math.sin(phase + frequency * position);
    const direction = toRadians(angle + random([-9, 9]));
    const points = sampleShortLine(center, direction, random(marking.length), getOffset);
    return outlineStroke(points, width, 'both');
  });
  return [
    { target: 'pigment', polygons, color: GROOVE_COLOR, opacity: 0.12, blur: width * 0.3 },
    { target: 'relief', polygons, color: RELIEF.sunken, opacity: 0.4, blur: width * 0.5 },
  ];
}
