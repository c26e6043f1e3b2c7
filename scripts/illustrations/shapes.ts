import { formatPolygon, outlineEllipse, sampleLine, toRadians } from './geometry';
import { movePoint } from './spline';
import type { Path, Point } from './types';

/** `angle` is in degrees, clockwise. */
export function createEllipse(center: Point, radiusX: number, radiusY: number, angle = 0): Path {
  return formatPolygon(outlineEllipse(center, radiusX, radiusY, toRadians(angle)));
}

interface ToothRow {
  gumLine: Path;
  count: number;
  length: number;
  width: number;
  /** Direction of the tips in degrees, clockwise from the right: -90 is up and 90 is down. */
  angle: number;
}

/** Returns conical teeth, shorter at both ends of the row, for an `outline` or a patch. */
export function createToothRow({ gumLine, count, length, width, angle }: ToothRow): Path[] {
  const direction = toRadians(angle);
  return sampleLine(gumLine, count).map((root, index) => {
    const scale = 0.7 + 0.3 * Math.sin((Math.PI * (index + 0.5)) / count);
    const profile = [-1, -0.8, -0.45, 0, 0.45, 0.8, 1].map((offset) => {
      const base = movePoint(root, direction + Math.PI / 2, (offset * width) / 2);
      return movePoint(base, direction, length * scale * (1 - Math.abs(offset) ** 1.7));
    });
    return formatPolygon(profile);
  });
}
