import type { Point, Rectangle, Size } from '@/types/geometry';

import { getMapScale, projectToLayer, SIDE_MARGIN, type Viewport } from './camera';
import type { MapTarget } from './mapTargets';

export const LABEL_IMAGE_WIDTH = 76;
const LABEL_IMAGE_HEIGHT = 32;
const LABEL_LINE_HEIGHT = 14;
const MIN_LABEL_IMAGE_ZOOM = 3;

/** Points around a target that labels keep clear of. The wider gaps hold the spikes and the ring. */
const LABEL_GAPS = { dim: 4, lit: 7, selected: 12 };

/** Points between a label and any other target, so that the label reads as belonging to its own. */
const CLEARANCE = 2;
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

/** Right, left, below and above, then below and above shifted to either side. */
function createCandidates({ width, height }: Size, distance: number, hasImage: boolean): Label[] {
  const below = distance - 2;
  const above = 2 - distance - height;
  const positions: [number, number, Label['alignment']][] = [
    [distance, -height / 2, 'left'],
    [-distance - width, -height / 2, 'right'],
    [-width / 2, below, 'center'],
    [-width / 2, above, 'center'],
    [-distance, below, 'left'],
    [distance - width, below, 'right'],
    [-distance, above, 'left'],
    [distance - width, above, 'right'],
  ];
  return positions.map(([x, y, alignment]) => ({ x, y, width, height, alignment, hasImage }));
}

function translateRectangle({ x, y, width, height }: Rectangle, origin: Point): Rectangle {
  return { x: x + origin.x, y: y + origin.y, width, height };
}

/**
 * Gives a label to each target where one fits, keyed by target id: the selected target first, then
 * lit stars, then larger ones. The layout is independent of the camera's offset.
 */
export function layoutLabels(input: LabelLayoutInput): Map<string, Label> {
  const { targets, litSpeciesIds, selectedTargetId, obstacles, viewport, zoom } = input;
  const minX = EDGE_PADDING - SIDE_MARGIN;
  const maxX = getMapScale(viewport, zoom).x - minX;
  const entries = targets
    .map((target) => {
      const isLit = target.kind === 'star' && litSpeciesIds.has(target.id);
      const gap = LABEL_GAPS[target.id === selectedTargetId ? 'selected' : isLit ? 'lit' : 'dim'];
      const center = projectToLayer(target, viewport, zoom);
      const radius = target.radius + CLEARANCE;
      const bounds = translateRectangle(
        { x: -radius, y: -radius, width: radius * 2, height: radius * 2 },
        center,
      );
      return { target, isLit, gap, center, bounds };
    })
    .sort((a, b) => b.gap - a.gap || b.target.radius - a.target.radius);

  const occupiedAreas = [...obstacles, ...entries.map((entry) => entry.bounds)];
  const labels = new Map<string, Label>();
  for (const { target, isLit, gap, center, bounds } of entries) {
    const textSize = estimateTextSize(target.labelText);
    const imageSize = {
      width: Math.max(textSize.width, LABEL_IMAGE_WIDTH),
      height: textSize.height + LABEL_IMAGE_HEIGHT,
    };
    const distance = target.radius + gap;
    const candidates = [
      ...(isLit && zoom >= MIN_LABEL_IMAGE_ZOOM ? createCandidates(imageSize, distance, true) : []),
      ...createCandidates(textSize, distance, false),
    ];
    const label = candidates.find((candidate) => {
      const area = translateRectangle(candidate, center);
      return (
        area.x >= minX &&
        area.x + area.width <= maxX &&
        !occupiedAreas.some((occupied) => occupied !== bounds && hasOverlap(area, occupied))
      );
    });
    if (label) {
      labels.set(target.id, label);
      occupiedAreas.push(translateRectangle(label, center));
    }
  }
  return labels;
}
