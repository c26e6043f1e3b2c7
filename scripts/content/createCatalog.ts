import { getMapDepthM } from '@/domain/depth';
import { getLengthRange, getMapX, getMapY, getUnknownDepthMapY } from '@/domain/mapPosition';
import type { Family, Species } from '@/types/species';

import { generateChineseAliases } from './chineseAliases';
import type { Content } from './readContent';

/** Removes the digits in which `Math.log` may differ between machines. */
function roundCoordinate(value: number): number {
  return Number(value.toFixed(6));
}

/** The content of src/data/catalog.json: species by family, then from longest to shortest. */
export function createCatalog(content: Content): { families: Family[]; species: Species[] } {
  const families = [...content.families].sort((a, b) => a.order - b.order);
  const records = content.speciesFiles
    .map((file) => file.value)
    .sort((a, b) => (b.maxLengthM ?? 0) - (a.maxLengthM ?? 0));
  const recordsWithoutDepth = records.filter((record) => getMapDepthM(record) === null);
  const pairs = content.comparisonFiles
    .flatMap((file) => file.value)
    .map((pair) => pair.speciesIds);
  const lengthRange = getLengthRange(records);

  const speciesList = records.map((record): Species => {
    const { sourcesTried: _sourcesTried, ...fields } = record;
    const generated = generateChineseAliases([record.nameZh, ...record.aliases]);
    const depthM = getMapDepthM(record);
    const mapY =
      depthM === null ? getUnknownDepthMapY(recordsWithoutDepth.indexOf(record)) : getMapY(depthM);
    return {
      ...fields,
      aliases: [...record.aliases, ...generated.aliases],
      pinyinAliases: generated.pinyinAliases,
      similarSpeciesIds: pairs
        .filter((pair) => pair.includes(record.id))
        .flatMap((pair) => pair.filter((id) => id !== record.id)),
      illustration: `assets/species/${record.id}.webp`,
      mapX: roundCoordinate(getMapX(record.maxLengthM, lengthRange)),
      mapY: roundCoordinate(mapY),
    };
  });

  return {
    families,
    species: families.flatMap((family) =>
      speciesList.filter((species) => species.familyId === family.id),
    ),
  };
}

/** The content of src/data/generated/guide.json. */
export function createGuide({ regions, landmarks, comparisonFiles }: Content) {
  return { regions, landmarks, comparisons: comparisonFiles.flatMap((file) => file.value) };
}
