import type { Species } from '@/types/species';

import { DEPTH_ZONES, type DepthZone, getDepthZone, getMapDepthM } from './depth';

const MIN_CARD_DIVE_DEPTH_M = 2000;

/** A card with fewer points than this left in view no longer counts as the first visible card. */
const MIN_VISIBLE_HEIGHT = 48;

/** `depthM` is what the scale shows while the item is the first visible one. */
export type FeedItem = { key: string } & (
  | { kind: 'summary' | 'unknownDepthToggle'; depthM: number | null }
  | { kind: 'zoneHeader'; depthM: number; zone: DepthZone }
  | { kind: 'species'; depthM: number | null; species: Species }
  | { kind: 'maxDive'; depthM: number; species: Species }
);

export function getUnknownDepthSpecies(speciesList: readonly Species[]): Species[] {
  return speciesList.filter((species) => getMapDepthM(species) === null);
}

/** The cards that have a depth, in ascending depth, with a header before the first of each zone. */
function createDescentItems(speciesList: readonly Species[]): FeedItem[] {
  const cards = speciesList
    .flatMap((species) => {
      const depthM = getMapDepthM(species);
      const maxDiveDepthM = species.maxDiveDepthM ?? 0;
      return [
        ...(depthM === null
          ? []
          : [{ key: species.id, kind: 'species', depthM, species } as const]),
        ...(maxDiveDepthM > MIN_CARD_DIVE_DEPTH_M
          ? [
              {
                key: `${species.id}-max-dive`,
                kind: 'maxDive',
                depthM: maxDiveDepthM,
                species,
              } as const,
            ]
          : []),
      ];
    })
    .sort((a, b) => a.depthM - b.depthM);
  return DEPTH_ZONES.flatMap((zone): FeedItem[] => {
    const zoneCards = cards.filter((card) => getDepthZone(card.depthM) === zone);
    return zoneCards[0]
      ? [{ key: zone.id, kind: 'zoneHeader', depthM: zoneCards[0].depthM, zone }, ...zoneCards]
      : [];
  });
}

export function createFeedItems(
  speciesList: readonly Species[],
  isUnknownDepthExpanded: boolean,
): FeedItem[] {
  if (speciesList.length === 0) {
    return [];
  }
  const unknownDepthSpecies = getUnknownDepthSpecies(speciesList);
  const cards = [
    ...(isUnknownDepthExpanded ? unknownDepthSpecies : []).map((species): FeedItem => ({
      key: species.id,
      kind: 'species',
      depthM: null,
      species,
    })),
    ...createDescentItems(speciesList),
  ];
  const depthM = cards[0]?.depthM ?? null;
  const toggle: FeedItem = { key: 'unknown-depth', kind: 'unknownDepthToggle', depthM };
  return [
    { key: 'summary', kind: 'summary', depthM },
    ...(unknownDepthSpecies.length > 0 ? [toggle] : []),
    ...cards,
  ];
}

/** The vertical extent of one item in the list's content. */
export interface DepthStop {
  top: number;
  bottom: number;
  depthM: number | null;
}

/** An item that has not been measured yet counts as 0 pt high. */
export function createDepthStops(
  items: readonly FeedItem[],
  heightsByKey: ReadonlyMap<string, number>,
): DepthStop[] {
  let bottom = 0;
  return items.map(({ key, depthM }) => {
    const top = bottom;
    bottom += heightsByKey.get(key) ?? 0;
    return { top, bottom, depthM };
  });
}

/**
 * `depthM` is the depth of the first visible card. `waterDepthM` moves continuously from that depth
 * to the next card's as the card scrolls out.
 */
export function getFeedDepths(
  stops: readonly DepthStop[],
  scrollY: number,
): { depthM: number | null; waterDepthM: number } {
  'worklet';
  const y = Math.max(0, scrollY) + MIN_VISIBLE_HEIGHT;
  const index = stops.findIndex((stop) => stop.bottom > y);
  const stop = stops[index];
  if (!stop) {
    // Either nothing is measured yet, or the list is scrolled past its last item.
    const depthM = stops[scrollY > 0 ? stops.length - 1 : 0]?.depthM ?? null;
    return { depthM, waterDepthM: depthM ?? 0 };
  }
  const startM = stop.depthM ?? 0;
  const endM = stops[index + 1]?.depthM ?? startM;
  return {
    depthM: stop.depthM,
    waterDepthM: startM + ((endM - startM) * (y - stop.top)) / (stop.bottom - stop.top),
  };
}
