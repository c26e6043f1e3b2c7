export const IUCN_CATEGORIES = ['LC', 'NT', 'VU', 'EN', 'CR', 'EW', 'EX', 'DD', 'NE'] as const;
export type IucnCategory = (typeof IUCN_CATEGORIES)[number];

export const BLOW_SHAPES = [
  'column',
  'bushy',
  'v-shaped',
  'heart-shaped',
  'angled',
  'low',
] as const;
export type BlowShape = (typeof BLOW_SHAPES)[number];

export const FLUKING_FREQUENCIES = ['usually', 'sometimes', 'rarely'] as const;
export type FlukingFrequency = (typeof FLUKING_FREQUENCIES)[number];

export const OCCURRENCES = ['common', 'rare'] as const;
export type Occurrence = (typeof OCCURRENCES)[number];

/** The groups of record fields that a source can support. */
export const SOURCED_FIELDS = [
  'length',
  'weight',
  'habitatDepth',
  'forageDepth',
  'maxDiveDepth',
  'depthNote',
  'status',
  'range',
  'regions',
  'identification',
  'behaviour',
  'diet',
  'facts',
  'blow',
  'dorsalFin',
  'fluking',
  'groupSize',
  'names',
] as const;
export type SourcedField = (typeof SOURCED_FIELDS)[number];

export interface Source {
  title: string;
  publisher: string;
  url: string;
  fields: SourcedField[];
}

export interface Family {
  id: string;
  nameZh: string;
  nameEn: string;
  latin: string;
  colorHex: string;
  order: number;
}

export interface Region {
  id: string;
  name: string;
  /** Heading under which the region picker lists the region. */
  group: string;
}

/** Inclusive month numbers, 1–12. `from` exceeds `to` when the season spans the new year. */
export interface MonthRange {
  from: number;
  to: number;
}

export interface RegionOccurrence {
  regionId: string;
  occurrence: Occurrence;
  bestMonths: MonthRange | null;
}

export interface Blow {
  description: string;
  /** Selects the drawing. Null for a species whose blow is too small to identify it. */
  shape: BlowShape | null;
}

export interface Species {
  id: string;
  familyId: string;
  nameZh: string;
  nameEn: string;
  /** Label beside the star on the map. */
  shortName: string;
  latin: string;
  /** Authored aliases, followed by the generated traditional Chinese forms. */
  aliases: string[];
  /** Generated toneless pinyin. Separate from `aliases` because it is never fuzzy-matched. */
  pinyinAliases: string[];
  maxLengthM: number | null;
  maxWeightKg: number | null;
  habitatDepthMinM: number | null;
  habitatDepthMaxM: number | null;
  forageDepthMinM: number | null;
  forageDepthMaxM: number | null;
  maxDiveDepthM: number | null;
  /** States what the depth figures are based on, or why they are missing. */
  depthNote: string | null;
  range: string | null;
  regions: RegionOccurrence[];
  idPoints: string[];
  blow: Blow | null;
  dorsalFin: string | null;
  fluking: FlukingFrequency | null;
  groupSize: string | null;
  behaviour: string | null;
  diet: string | null;
  iucn: IucnCategory | null;
  statusNote: string | null;
  facts: string[];
  sources: Source[];
  similarSpeciesIds: string[];
  /** Path of the bundled illustration, relative to the project root. */
  illustration: string;
  /** Logarithmic position of `maxLengthM`: 0 for the shortest species, 1 for the longest. */
  mapX: number;
  /** Map depth divided by 3,000 m. Values above 1 are rows of the "depth unknown" band. */
  mapY: number;
}

/** One pair of similar species. The order of `speciesIds` has no meaning. */
export interface Comparison {
  speciesIds: string[];
  distinction: string;
}

/** A familiar depth or height that gives the map a sense of scale. */
export interface Landmark {
  id: string;
  label: string;
  depthM: number;
  source: Omit<Source, 'fields'>;
}
