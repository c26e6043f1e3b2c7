import { type Bezier, fitSpline, getCyclic, movePoint } from './spline';
import type { Path, Paths, Point, Taper } from './types';

export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 600;

const SAMPLES_PER_SEGMENT = 20;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function listPaths(paths: Paths): readonly Path[] {
  return typeof paths === 'string' ? [paths] : paths;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Evaluates a Bézier curve of any degree with de Casteljau's algorithm. */
function evaluateBezier(controls: readonly Point[], fraction: number): Point {
  if (controls.length === 1) return getCyclic(controls, 0);
  const reduced = controls
    .slice(1)
    .map((end, index) => interpolatePoint(getCyclic(controls, index), end, fraction));
  return evaluateBezier(reduced, fraction);
}

/** Excludes the start point, which the previous segment supplies. */
function sampleBezier(controls: readonly Point[]): Point[] {
  return Array.from({ length: SAMPLES_PER_SEGMENT }, (_, index) =>
    evaluateBezier(controls, (index + 1) / SAMPLES_PER_SEGMENT),
  );
}

function parsePoints(text: string): Point[] {
  const numbers = (text.match(/-?\d*\.?\d+/g) ?? []).map(Number);
  if (numbers.length % 2 !== 0) throw new Error(`Odd number of coordinates in path "${text}"`);
  return numbers.flatMap((x, index): Point[] =>
    index % 2 === 0 ? [[x, getCyclic(numbers, index + 1)]] : [],
  );
}

function parsePathData(path: Path): Point[][] {
  if (!/^M[^M]*$/.test(path) || /[^MLCQZ\d\s,.-]/.test(path)) {
    throw new Error(`Path data must be one subpath of absolute M, L, C, Q and Z: "${path}"`);
  }
  const segments: Point[][] = [];
  let current = getCyclic(parsePoints(path), 0);
  for (const command of path.match(/[LCQ][^LCQZ]*/g) ?? []) {
    const points = parsePoints(command);
    const degree = 'LQC'.indexOf(command.charAt(0)) + 1;
    while (points.length > 0) {
      const segment = [current, ...points.splice(0, degree)];
      segments.push(segment);
      current = getCyclic(segment, -1);
    }
  }
  return segments;
}

function parseSpline(path: Path, isClosed: boolean): Bezier[] {
  const tokens = path.replace(/!\d+/g, '!').split(/\s+/);
  const cornerIndex = tokens.findIndex((token) => token.endsWith('!'));
  if (isClosed && cornerIndex === -1) return fitSpline(parsePoints(path), true);
  const ordered = isClosed
    ? [...tokens.slice(cornerIndex), ...tokens.slice(0, cornerIndex + 1)]
    : tokens;
  // A corner ends one run of knots and starts the next.
  const runs = ordered
    .join(' ')
    .replace(/(\S+)!/g, '$1|$1')
    .split('|');
  return runs.flatMap((run) => fitSpline(parsePoints(run), false));
}

function flattenPath(path: Path, isClosed: boolean): Point[] {
  const text = path.trim();
  const segments = text.startsWith('M') ? parsePathData(text) : parseSpline(text, isClosed);
  if (segments.length === 0) throw new Error(`Path needs at least two points: "${path}"`);
  const samples = segments.flatMap(sampleBezier);
  return [getCyclic(getCyclic<readonly Point[]>(segments, 0), 0), ...samples];
}

/** Replaces the vertices within `radius` of `corner` with a curve. */
function roundCorner(polygon: readonly Point[], corner: Point, radius: number): Point[] {
  const getDistance = ([x, y]: Point) => Math.hypot(x - corner[0], y - corner[1]);
  const distances = polygon.map(getDistance);
  const cornerIndex = distances.indexOf(Math.min(...distances));
  const rotated = [...polygon.slice(cornerIndex), ...polygon.slice(0, cornerIndex)];
  const isOutside = (point: Point) => getDistance(point) > radius;
  const kept = rotated.slice(rotated.findIndex(isOutside), rotated.findLastIndex(isOutside) + 1);
  const approachCorner = (point: Point) =>
    interpolatePoint(corner, point, radius / getDistance(point));
  const controls = [
    approachCorner(getCyclic(kept, -1)),
    corner,
    approachCorner(getCyclic(kept, 0)),
  ];
  return [...kept, getCyclic(controls, 0), ...sampleBezier(controls)];
}

export function flattenShape(shape: Path): Point[] {
  let polygon = flattenPath(shape, true);
  for (const [, x, y, radius] of shape.matchAll(/([\d.-]+),([\d.-]+)!(\d+)/g)) {
    polygon = roundCorner(polygon, [Number(x), Number(y)], Number(radius));
  }
  return polygon;
}

export function flattenShapes(shapes: Paths): Point[][] {
  return listPaths(shapes).map(flattenShape);
}

/** Returns `count` points at equal distances along `line`, including both ends. */
export function sampleLine(line: Path, count: number): Point[] {
  const points = flattenPath(line, false);
  let totalLength = 0;
  const distances = points.map(([x, y], index) => {
    const [previousX, previousY] = getCyclic(points, Math.max(0, index - 1));
    totalLength += Math.hypot(x - previousX, y - previousY);
    return totalLength;
  });
  return Array.from({ length: count }, (_, sampleIndex) => {
    const target = totalLength * (count === 1 ? 0.5 : sampleIndex / (count - 1));
    const index = Math.max(
      1,
      distances.findIndex((distance) => distance >= target),
    );
    const [start, end] = [getCyclic(distances, index - 1), getCyclic(distances, index)];
    const fraction = (target - start) / (end - start || 1);
    return interpolatePoint(getCyclic(points, index - 1), getCyclic(points, index), fraction);
  });
}

/** Returns the polygon that covers a stroke of `width` along `points`. */
export function outlineStroke(points: readonly Point[], width: number, taper: Taper): Point[] {
  const offsetSide = (side: number) =>
    points.map((point, index) => {
      const previous = points[index - 1] ?? point;
      const next = points[index + 1] ?? point;
      const normal = Math.atan2(next[1] - previous[1], next[0] - previous[0]) + Math.PI / 2;
      const fraction = index / (points.length - 1);
      const phase = { both: fraction, start: fraction / 2, end: (1 - fraction) / 2, none: 0.5 };
      return movePoint(point, normal, (side * width * Math.sin(Math.PI * phase[taper]) ** 0.7) / 2);
    });
  return [...offsetSide(1), ...offsetSide(-1).reverse()];
}

export function outlineEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  angle = 0,
): Point[] {
  const vertexCount = Math.min(72, 12 + Math.ceil(radiusX * 2));
  return Array.from({ length: vertexCount }, (_, index) => {
    const phase = (2 * Math.PI * index) / vertexCount;
    const onMajorAxis = movePoint(center, angle, radiusX * Math.cos(phase));
    return movePoint(onMajorAxis, angle + Math.PI / 2, radiusY * Math.sin(phase));
  });
}

export function measureBox(points: readonly Point[], margin = 0): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    [left, right] = [Math.min(left, x - margin), Math.max(right, x + margin)];
    [top, bottom] = [Math.min(top, y - margin), Math.max(bottom, y + margin)];
  }
  return { left, top, width: right - left, height: bottom - top };
}

export function containsPoint(polygon: readonly Point[], [x, y]: Point): boolean {
  const crossings = polygon.filter(([startX, startY], index) => {
    const [endX, endY] = getCyclic(polygon, index + 1);
    return (
      startY > y !== endY > y && x < startX + ((y - startY) * (endX - startX)) / (endY - startY)
    );
  });
  return crossings.length % 2 === 1;
}

/** Serialises `points` as SVG path data with straight segments. */
export function formatPolygon(points: readonly Point[]): Path {
  return `M${points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join('L')}Z`;
}
