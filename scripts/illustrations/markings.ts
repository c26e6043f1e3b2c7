import {
  createBarnacleLayers,
  createCallosityLayers,
  createMottlingLayers,
  createPatchLayers,
  createSpotLayers,
  createTubercleLayers,
} from './areaMarkings';
import { createEyeLayers } from './eye';
import { formatLayer, type Layer } from './layers';
import {
  createBaleenLayers,
  createGrooveLayers,
  createPleatLayers,
  createRidgeLayers,
  createScarLayers,
  createStrokeLayers,
  createWrinkleLayers,
} from './lineMarkings';
import { createRandom, getSeed } from './random';
import type { Marking } from './types';

function createLayers(marking: Marking): Layer[] {
  const random = createRandom(getSeed(marking));
  switch (marking.kind) {
    case 'patch':
      return createPatchLayers(marking);
    case 'stroke':
      return createStrokeLayers(marking);
    case 'groove':
      return createGrooveLayers(marking);
    case 'ridge':
      return createRidgeLayers(marking);
    case 'pleats':
      return createPleatLayers(marking, random);
    case 'baleen':
      return createBaleenLayers(marking, random);
    case 'spots':
      return createSpotLayers(marking, random);
    case 'mottling':
      return createMottlingLayers(marking);
    case 'scars':
      return createScarLayers(marking, random);
    case 'wrinkles':
      return createWrinkleLayers(marking, random);
    case 'tubercles':
      return createTubercleLayers(marking, random);
    case 'callosities':
      return createCallosityLayers(marking);
    case 'barnacles':
      return createBarnacleLayers(marking, random);
    case 'eye':
      return createEyeLayers(marking);
  }
}

/** Returns the SVG markup that `markings` paint on the pigment map and on the relief map. */
export function formatMarkings(markings: readonly Marking[]): Record<Layer['target'], string> {
  const markup = { pigment: '', relief: '' };
  markings.forEach((marking, markingIndex) => {
    createLayers(marking).forEach((layer, layerIndex) => {
      markup[layer.target] += formatLayer(layer, marking, `layer-${markingIndex}-${layerIndex}`);
    });
  });
  return markup;
}
