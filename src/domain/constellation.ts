import type { Point } from '@/types/geometry';

export interface Segment {
  from: Point;
  to: Point;
  length: number;
}

/** The shortest set of segments that joins all `points`: a minimum spanning tree (Prim). */
export function connectPoints(points: readonly Point[]): Segment[] {
  const connectedPoints = points.slice(0, 1);
  const remainingPoints = points.slice(1);
  const segments: Segment[] = [];
  while (remainingPoints.length > 0) {
    const shortest = connectedPoints
      .flatMap((from) =>
        remainingPoints.map((to) => ({
          from,
          to,
          length: Math.hypot(to.x - from.x, to.y - from.y),
        })),
      )
      .reduce((best, segment) => (segment.length < best.length ? segment : best));
    segments.push(shortest);
    connectedPoints.push(...remainingPoints.splice(remainingPoints.indexOf(shortest.to), 1));
  }
  return segments;
}
