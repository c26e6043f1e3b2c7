import { flattenShapes, outlineEllipse, sampleLine, toRadians } from './geometry';
import { type Layer, RELIEF } from './layers';
import { type Random, scatterPoints } from './random';
import type { MarkingOf, Point } from './types';

export function createPatchLayers({ shape, color }: MarkingOf<'patch'>): Layer[] {
  return [{ target: 'pigment', polygons: flattenShapes(shape), color }];
}

export function createSpotLayers(marking: MarkingOf<'spots'>, random: Random): Layer[] {
  const { elongation = 1.5, angle = 0, color } = marking;
  const polygons = scatterPoints(marking.region, marking.count, random).map((center) => {
    // The smaller of two samples makes small spots more frequent than large ones.
    const radius = Math.min(random(marking.radius), random(marking.radius));
    const direction = toRadians(angle + random([-20, 20]));
    return outlineEllipse(center, radius * elongation * random([0.8, 1.2]), radius, direction);
  });
  const polygonOpacities = polygons.map(() => random([0.45, 1]));
  return [{ target: 'pigment', polygons, polygonOpacities, color }];
}

export function createMottlingLayers(marking: MarkingOf<'mottling'>): Layer[] {
  const { region, color, size, coverage, softness = 0.3, feather = 10 } = marking;
  const noiseMask = { size, coverage, softness };
  return [{ target: 'pigment', polygons: flattenShapes(region), color, blur: feather, noiseMask }];
}

export function createTubercleLayers(marking: MarkingOf<'tubercles'>, random: Random): Layer[] {
  const polygons = sampleLine(marking.line, marking.count).map(([x, y]) => {
    const radius = random(marking.radius);
    const center: Point = [x + radius * random([-1, 1]), y + radius * random([-0.4, 0.4])];
    return outlineEllipse(center, radius * 1.25, radius);
  });
  const blur = marking.radius[0] * 0.45;
  return [
    { target: 'pigment', polygons, color: marking.color ?? '#8497a6', opacity: 0.25, blur },
    { target: 'relief', polygons, color: RELIEF.raised, blur },
  ];
}

export function createCallosityLayers({ shape, color }: MarkingOf<'callosities'>): Layer[] {
  const polygons = flattenShapes(shape);
  const noiseMask = { size: 5, coverage: 0.5, softness: 0.8 };
  return [
    { target: 'pigment', polygons, color: '#05090f', opacity: 0.25, blur: 2.5 },
    { target: 'pigment', polygons, color, blur: 0.7 },
    { target: 'pigment', polygons, color: '#6f6a60', opacity: 0.5, noiseMask },
    { target: 'relief', polygons, color: RELIEF.raised, opacity: 0.3, blur: 2 },
    { target: 'relief', polygons, color: RELIEF.level, opacity: 0.45, noiseMask },
  ];
}

export function createBarnacleLayers(marking: MarkingOf<'barnacles'>, random: Random): Layer[] {
  const barnacles = scatterPoints(marking.region, marking.count, random).map((center) => ({
    center,
    radius: random(marking.radius),
  }));
  const outlineCircles = (scale: number) =>
    barnacles.map(({ center, radius }) => outlineEllipse(center, radius * scale, radius * scale));
  return [
    { target: 'pigment', polygons: outlineCircles(1.3), color: '#1b1a18', opacity: 0.35 },
    { target: 'pigment', polygons: outlineCircles(1), color: marking.color ?? '#e4dfcf' },
    { target: 'pigment', polygons: outlineCircles(0.36), color: '#3d362d', opacity: 0.8 },
    {
      target: 'relief',
      polygons: outlineCircles(1),
      color: RELIEF.raised,
      opacity: 0.3,
      blur: 0.7,
    },
  ];
}
