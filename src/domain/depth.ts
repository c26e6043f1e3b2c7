import type { Species } from '@/types/species';

export const MAX_DEPTH_M = 3000;

export type DepthZoneId = 'sunlit' | 'twilight' | 'deep' | 'abyss';

export interface DepthBand {
  minM: number;
  maxM: number;
}

export interface DepthZone extends DepthBand {
  id: DepthZoneId;
  label: string;
}

const ABYSS_ZONE: DepthZone = { id: 'abyss', label: 'Abyss', minM: 2000, maxM: MAX_DEPTH_M };

export const DEPTH_ZONES: readonly DepthZone[] = [
  { id: 'sunlit', label: 'Sunlit', minM: 0, maxM: 200 },
  { id: 'twilight', label: 'Twilight', minM: 200, maxM: 1000 },
  { id: 'deep', label: 'Deep', minM: 1000, maxM: 2000 },
  ABYSS_ZONE,
];

/** A boundary belongs to the shallower zone: 200 m is sunlit and 2,000 m is deep. */
export function getDepthZone(depthM: number): DepthZone {
  'worklet';
  return DEPTH_ZONES.find((zone) => depthM <= zone.maxM) ?? ABYSS_ZONE;
}

type DepthFields = Pick<
  Species,
  'habitatDepthMinM' | 'habitatDepthMaxM' | 'forageDepthMinM' | 'forageDepthMaxM'
>;

function createBand(minM: number | null, maxM: number | null): DepthBand | null {
  return minM === null || maxM === null ? null : { minM, maxM };
}

export function getHabitatBand(species: DepthFields): DepthBand | null {
  return createBand(species.habitatDepthMinM, species.habitatDepthMaxM);
}

export function getForageBand(species: DepthFields): DepthBand | null {
  return createBand(species.forageDepthMinM, species.forageDepthMaxM);
}

/** The band that positions a species: its habitat band, else its foraging band. */
export function getMapBand(species: DepthFields): DepthBand | null {
  return getHabitatBand(species) ?? getForageBand(species);
}

export function getMapDepthM(species: DepthFields): number | null {
  const band = getMapBand(species);
  return band && (band.minM + band.maxM) / 2;
}

/** The smallest band that contains the map band of each species, or null when none has one. */
export function getCombinedBand(speciesList: readonly DepthFields[]): DepthBand | null {
  const bands = speciesList.flatMap((species) => getMapBand(species) ?? []);
  if (bands.length === 0) {
    return null;
  }
  return {
    minM: Math.min(...bands.map((band) => band.minM)),
    maxM: Math.max(...bands.map((band) => band.maxM)),
  };
}

const MAGNIFIED_DEPTHS_M = [20, 50, 100, 200, 400, 600];

/** The round depth down to which a diagram magnifies `band`, or null when it is legible unmagnified. */
export function selectMagnifiedDepthM(band: DepthBand | null): number | null {
  return (band && MAGNIFIED_DEPTHS_M.find((depthM) => depthM > band.maxM)) ?? null;
}
