import { geoArea } from 'd3-geo';
import { z } from 'zod';

const HEMISPHERE_STERADIANS = 2 * Math.PI;

const textSchema = z.string().trim().min(1);
const longitudeSchema = z.number().min(-180).max(180);
const positionSchema = z.tuple([longitudeSchema, z.number().min(-90).max(90)]);

export type Position = z.infer<typeof positionSchema>;

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), {
    message: 'expected the last position to equal the first',
  });

/** d3-geo expects the opposite winding order to RFC 7946. */
export function reverseRings(rings: Position[][]): Position[][] {
  return rings.map((ring) => ring.toReversed());
}

/**
 * Edges take the shorter way around the globe, so a ring may cross the antimeridian. A circumglobal
 * belt has two rings: its southern limit from west to east, then its northern limit from east to west.
 */
const polygonSchema = z.strictObject({
  type: z.literal('Polygon'),
  coordinates: z
    .array(ringSchema)
    .min(1)
    .refine(
      (rings) =>
        rings.length > 1 ||
        geoArea({ type: 'Polygon', coordinates: reverseRings(rings) }) < HEMISPHERE_STERADIANS,
      { message: 'expected a counterclockwise ring' },
    ),
});

const lineStringSchema = z.strictObject({
  type: z.literal('LineString'),
  coordinates: z.array(positionSchema).min(2),
});

const featureSchema = z.strictObject({
  type: z.literal('Feature'),
  properties: z.strictObject({
    name: textSchema,
    /**
     * `sea`: the salt water inside a polygon. `river`: the base map's rivers inside a polygon, or a
     * line for a river that the base map lacks. `lake`: a polygon that outlines a lake.
     */
    habitat: z.enum(['sea', 'river', 'lake']),
    /** Limits a `sea` polygon to the water within this distance of land. */
    maxCoastDistanceKm: z.number().positive().optional(),
  }),
  geometry: z.discriminatedUnion('type', [polygonSchema, lineStringSchema]),
});

const rangeFeatureSchema = featureSchema.superRefine(({ properties, geometry }, context) => {
  if (geometry.type === 'LineString' && properties.habitat !== 'river') {
    context.addIssue({
      code: 'custom',
      path: ['properties', 'habitat'],
      input: properties.habitat,
      message: 'expected "river" for a LineString',
    });
  }
});

const viewSchema = z.discriminatedUnion('projection', [
  z.strictObject({ projection: z.literal('world'), centerLongitude: longitudeSchema }),
  z.strictObject({
    /** Azimuthal equidistant: a regional view, or a polar view when `center` is a pole. */
    projection: z.literal('azimuthal'),
    center: positionSchema,
    widthKm: z.number().min(100).max(24_000),
    aspectRatio: z.number().min(1).max(2),
    locatorCorner: z.enum(['top-left', 'top-right', 'bottom-left', 'bottom-right']).optional(),
  }),
]);

const labelSchema = z.strictObject({
  text: textSchema,
  /** A town is a dot with its text above or below; land and water text is centered on `position`. */
  kind: z.enum(['land', 'water', 'town-above', 'town-below']),
  position: positionSchema,
});

export function createRangeSchema(seaIds: string[]) {
  return z.strictObject({
    type: z.literal('FeatureCollection'),
    isFormerRange: z.boolean(),
    view: viewSchema,
    /** Ids from content/seas.geojson. */
    excludedSeaIds: z.array(z.enum(seaIds)),
    labels: z.array(labelSchema),
    features: z.array(rangeFeatureSchema).min(1),
  });
}

export const seasSchema = z.strictObject({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.strictObject({
      type: z.literal('Feature'),
      id: textSchema,
      properties: z.null(),
      geometry: polygonSchema,
    }),
  ),
});

export type RangeRecord = z.infer<ReturnType<typeof createRangeSchema>>;
export type RangeFeature = RangeRecord['features'][number];
export type RangeLabel = RangeRecord['labels'][number];
export type RangeView = RangeRecord['view'];
