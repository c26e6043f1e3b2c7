import type { Point, Rectangle, Size } from '@/types/geometry';

import { clampNumber, getMapScale, projectToLayer, SIDE_MARGIN, type Viewport } from './camera';
import type { MapTarget } from './mapTargets';

export const LABEL_IMAGE_WIDTH = 76;
const LABEL_IMAGE_HEIGHT = 32;
const LABEL_LINE_HEIGHT = 14;
const MIN_LABEL_IMAGE_ZOOM = 3;

/** Points around a target that labels keep clear of. The wider gaps hold the spikes and the ring. */
const LABEL_GAPS = { dim: 4, lit: 7, selected: 12 };

/** Points between a label and any other target, so that the label reads as belonging to its own. */
const CLEARANCE = 1.5;
const EDGE_PADDING = 3;

/** The rectangle is relative to the centre of the label's target. */
export interface Label extends Rectangle {
  alignment: 'left' | 'center' | 'right';
  hasImage: boolean;
}

interface LabelLayoutInput {
  targets: readonly MapTarget[];
  litSpeciesIds: ReadonlySet<string>;
  selectedTargetId: string | null;
  /** Other content to keep clear of, in layer coordinates. */
  obstacles: readonly Rectangle[];
  viewport: Viewport;
  zoom: number;
}

/** Approximate advance widths of Inter SemiBold at 11 pt, rounded up. */
function estimateCharacterWidth(character: string): number {
  if (/[ijl ',.’]/.test(character)) {
    return 3.1;
  }
  if (/[frt-]/.test(character)) {
    return 4.6;
  }
  if (/[mwMW]/.test(character)) {
    return 10.2;
  }
  return /[A-Z]/.test(character) ? 8 : 6.8;
}

function estimateTextSize(text: string): Size {
  const lines = text.split('\n');
  const widths = lines.map((line) =>
    [...line].reduce((width, character) => width + estimateCharacterWidth(character), 0),
  );
  return { width: Math.ceil(Math.max(...widths)), height: lines.length * LABEL_LINE_HEIGHT };
}

export function hasOverlap(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Right, left, below and above. The last two shift sideways to stay within `xRange`. */
function createCandidates(
  { width, height }: Size,
  distance: number,
  xRange: [number, number],
  hasImage: boolean,
): Label[] {
  const centeredX = clampNumber(-width / 2, xRange[0], xRange[1] - width);
  const positions: [number, number, Label['alignment']][] = [
    [distance, -height / 2, 'left'],
    [-distance - width, -height / 2, 'right'],
    [centeredX, distance - 2, 'center'],
    [centeredX, 2 - distance - height, 'center'],
  ];
  return positions
    .filter(([x]) => x >= xRange[0] && x <= xRange[1] - width)
    .map(([x, y, alignment]) => ({ x, y, width, height, alignment, hasImage }));
}

function getDistanceToRectangle(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    point.x - clampNumber(point.x, x, x + width),
    point.y - clampNumber(point.y, y, y + height),
  );
}

function translateRectangle({ x, y, width, height }: Rectangle, origin: Point): Rectangle {
  return { x: x + origin.x, y: y + origin.y, width, height };
}

function getPriority({ kind, radius }: MapTarget): number {
  return kind === 'star' ? radius : 0;
}

/**
 * Gives a label to each target where one fits, keyed by target id: the selected target first, then
 * lit stars, then larger ones, then markers. The layout is independent of the camera's offset.
 */
export function layoutLabels(input: LabelLayoutInput): Map<string, Label> {
  const { targets, litSpeciesIds, selectedTargetId, obstacles, viewport, zoom } = input;
  const minX = EDGE_PADDING - SIDE_MARGIN;
  const maxX = getMapScale(viewport, zoom).x - minX;
  const entries = targets
    .map((target) => {
      const isLit = target.kind === 'star' && litSpeciesIds.has(target.id);
      const gap = LABEL_GAPS[target.id === selectedTargetId ? 'selected' : isLit ? 'lit' : 'dim'];
      return { target, isLit, gap, center: projectToLayer(target, viewport, zoom) };
    })
    .sort((a, b) => b.gap - a.gap || getPriority(b.target) - getPriority(a.target));

  const occupiedAreas = [...obstacles];
  const labels = new Map<string, Label>();
  for (const { target, isLit, gap, center } of entries) {
    const textSize = estimateTextSize(target.labelText);
    const imageSize = {
      width: Math.max(textSize.width, LABEL_IMAGE_WIDTH),
      height: textSize.height + LABEL_IMAGE_HEIGHT,
    };
    const distance = target.radius + gap;
    const xRange: [number, number] = [minX - center.x, maxX - center.x];
    const candidates = [
      ...(isLit && zoom >= MIN_LABEL_IMAGE_ZOOM
        ? createCandidates(imageSize, distance, xRange, true)
        : []),
      ...createCandidates(textSize, distance, xRange, false),
    ];
    const label = candidates.find((candidate) => {
      const area = translateRectangle(candidate, center);
      const isNearOtherTarget = entries.some(
        (other) =>
          other.target !== target &&
          getDistanceToRectangle(other.center, area) < other.target.radius + CLEARANCE,
      );
      return !isNearOtherTarget && !occupiedAreas.some((occupied) => hasOverlap(area, occupied));
    });
    if (label) {
      labels.set(target.id, label);
      occupiedAreas.push(translateRectangle(label, center));
    }
  }
  return labels;
}
