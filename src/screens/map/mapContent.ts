import { speciesList } from '@/data/catalog';
import { createMapTargets } from '@/domain/mapTargets';

export const mapTargets = createMapTargets(speciesList);

export const maxMapY = Math.max(1, ...speciesList.map((species) => species.mapY));
