import path from 'node:path';

import type { Content } from './readContent';

/** One value of a field, and the file that contains it. */
interface FieldValue {
  filePath: string;
  field: string;
  value: string;
}

function formatError({ filePath, field, value }: FieldValue, message: string): string {
  return `${filePath}: ${field} = ${JSON.stringify(value)}: ${message}`;
}

function findDuplicates(fieldValues: FieldValue[]): string[] {
  return fieldValues
    .filter(({ value }, index) => fieldValues.findIndex((other) => other.value === value) < index)
    .map((fieldValue) => formatError(fieldValue, 'duplicate value'));
}

function findUnknownIds(references: FieldValue[], targets: { id: string }[]): string[] {
  return references
    .filter(({ value }) => !targets.some((target) => target.id === value))
    .map((reference) => formatError(reference, 'unknown id'));
}

/** Throws an error that lists each duplicate id and each reference to an id that does not exist. */
export function checkReferences({
  families,
  regions,
  speciesFiles,
  comparisonFiles,
}: Content): void {
  const speciesIds = speciesFiles.map(({ filePath, value }) => ({
    filePath,
    field: 'id',
    value: value.id,
  }));
  const familyIds = speciesFiles.map(({ filePath, value }) => ({
    filePath,
    field: 'familyId',
    value: value.familyId,
  }));
  const regionIdsByFile = speciesFiles.map(({ filePath, value }) =>
    value.regions.map(({ regionId }) => ({ filePath, field: 'regions.regionId', value: regionId })),
  );
  const pairs = comparisonFiles.flatMap(({ filePath, value }) =>
    value.map((comparison) => ({ filePath, field: 'speciesIds', ids: comparison.speciesIds })),
  );

  const errors = [
    ...findDuplicates(speciesIds),
    ...speciesIds
      .filter(({ filePath, value }) => path.basename(filePath, '.json') !== value)
      .map((speciesId) => formatError(speciesId, 'differs from the file name')),
    ...findUnknownIds(familyIds, families),
    ...findUnknownIds(regionIdsByFile.flat(), regions),
    ...regionIdsByFile.flatMap(findDuplicates),
    ...findUnknownIds(
      pairs.flatMap((pair) => pair.ids.map((value) => ({ ...pair, value }))),
      speciesFiles.map((file) => file.value),
    ),
    ...findDuplicates(pairs.map((pair) => ({ ...pair, value: [...pair.ids].sort().join(', ') }))),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
}
