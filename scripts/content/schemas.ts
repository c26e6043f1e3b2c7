import { z } from 'zod';

import { MAX_DEPTH_M } from '@/domain/depth';
import {
  BLOW_SHAPES,
  FLUKING_FREQUENCIES,
  IUCN_CATEGORIES,
  OCCURRENCES,
  SOURCED_FIELDS,
  type SourcedField,
} from '@/types/species';

const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/, 'expected a kebab-case id');
const textSchema = z.string().trim().min(1);
const depthSchema = z.int().min(0).max(MAX_DEPTH_M);
const monthSchema = z.int().min(1).max(12);
const citationSchema = z.strictObject({ title: textSchema, publisher: textSchema, url: z.url() });

const speciesFieldsSchema = z.strictObject({
  id: idSchema,
  familyId: idSchema,
  nameZh: textSchema,
  nameEn: textSchema,
  shortName: textSchema.max(20),
  latin: textSchema,
  aliases: z.array(textSchema.max(40)),
  maxLengthM: z.number().positive().nullable(),
  maxWeightKg: z.number().positive().nullable(),
  habitatDepthMinM: depthSchema.nullable(),
  habitatDepthMaxM: depthSchema.nullable(),
  forageDepthMinM: depthSchema.nullable(),
  forageDepthMaxM: depthSchema.nullable(),
  maxDiveDepthM: depthSchema.positive().nullable(),
  depthNote: textSchema.nullable(),
  range: textSchema.nullable(),
  regions: z.array(
    z.strictObject({
      regionId: idSchema,
      occurrence: z.enum(OCCURRENCES),
      bestMonths: z.strictObject({ from: monthSchema, to: monthSchema }).nullable(),
    }),
  ),
  idPoints: z.array(textSchema).length(3),
  blow: z
    .strictObject({ description: textSchema, shape: z.enum(BLOW_SHAPES).nullable() })
    .nullable(),
  dorsalFin: textSchema.nullable(),
  fluking: z.enum(FLUKING_FREQUENCIES).nullable(),
  groupSize: textSchema.nullable(),
  behaviour: textSchema.nullable(),
  diet: textSchema.nullable(),
  iucn: z.enum(IUCN_CATEGORIES).nullable(),
  statusNote: textSchema.nullable(),
  facts: z.array(textSchema).length(2),
  sources: z.array(citationSchema.extend({ fields: z.array(z.enum(SOURCED_FIELDS)).min(1) })),
  /** Sources that were consulted for a null figure and did not give it. Not shipped in the app. */
  sourcesTried: z.array(textSchema),
});

export type SpeciesRecord = z.infer<typeof speciesFieldsSchema>;

interface RecordError {
  field: keyof SpeciesRecord;
  message: string;
}

/** The record field whose non-null value requires each kind of source. */
const FIELD_BY_SOURCED_FIELD = {
  length: 'maxLengthM',
  weight: 'maxWeightKg',
  habitatDepth: 'habitatDepthMaxM',
  forageDepth: 'forageDepthMaxM',
  maxDiveDepth: 'maxDiveDepthM',
  status: 'iucn',
  range: 'range',
  regions: 'regions',
  identification: 'idPoints',
  behaviour: 'behaviour',
  diet: 'diet',
  facts: 'facts',
  blow: 'blow',
  dorsalFin: 'dorsalFin',
  fluking: 'fluking',
  groupSize: 'groupSize',
} as const satisfies Partial<Record<SourcedField, keyof SpeciesRecord>>;

function findSourceErrors(record: SpeciesRecord): RecordError[] {
  const supportedFields = new Set<string>(record.sources.flatMap((source) => source.fields));
  return Object.entries(FIELD_BY_SOURCED_FIELD)
    .filter(([sourcedField, field]) => record[field] !== null && !supportedFields.has(sourcedField))
    .map(([sourcedField, field]) => ({ field, message: `no source lists "${sourcedField}"` }));
}

function findBandErrors(record: SpeciesRecord, band: 'habitat' | 'forage'): RecordError[] {
  const minField = `${band}DepthMinM` as const;
  const maxField = `${band}DepthMaxM` as const;
  const minM = record[minField];
  const maxM = record[maxField];
  if ((minM === null) !== (maxM === null)) {
    return [{ field: minField, message: `a band needs both bounds; ${maxField} is ${maxM}` }];
  }
  if (minM !== null && maxM !== null && minM > maxM) {
    return [{ field: minField, message: `exceeds ${maxField} (${maxM})` }];
  }
  return [];
}

/** Each pair is [shallower, deeper]: the bands nest, and the record dive is below both. */
const DEPTH_ORDER = [
  ['habitatDepthMinM', 'forageDepthMinM'],
  ['forageDepthMaxM', 'habitatDepthMaxM'],
  ['habitatDepthMaxM', 'maxDiveDepthM'],
  ['forageDepthMaxM', 'maxDiveDepthM'],
] as const;

function findDepthOrderErrors(record: SpeciesRecord): RecordError[] {
  return DEPTH_ORDER.flatMap(([shallowerField, deeperField]) => {
    const shallowerM = record[shallowerField];
    const deeperM = record[deeperField];
    return shallowerM !== null && deeperM !== null && shallowerM > deeperM
      ? [{ field: shallowerField, message: `exceeds ${deeperField} (${deeperM})` }]
      : [];
  });
}

export const speciesRecordSchema = speciesFieldsSchema.superRefine((record, context) => {
  const errors = [
    ...findBandErrors(record, 'habitat'),
    ...findBandErrors(record, 'forage'),
    ...findDepthOrderErrors(record),
    ...findSourceErrors(record),
  ];
  for (const { field, message } of errors) {
    context.addIssue({ code: 'custom', path: [field], message, input: record[field] });
  }
});

export const familiesSchema = z.array(
  z.strictObject({
    id: idSchema,
    nameZh: textSchema,
    nameEn: textSchema,
    latin: textSchema,
    colorHex: z.string().regex(/^#[0-9A-F]{6}$/),
    order: z.int().min(1).max(10),
  }),
);

export const regionsSchema = z.array(
  z.strictObject({ id: idSchema, name: textSchema, group: textSchema }),
);

export const comparisonsSchema = z.array(
  z.strictObject({ speciesIds: z.array(idSchema).length(2), distinction: textSchema }),
);

export const landmarksSchema = z.array(
  z.strictObject({
    id: idSchema,
    label: textSchema.max(44),
    depthM: depthSchema,
    source: citationSchema,
  }),
);
