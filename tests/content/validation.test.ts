import { checkReferences } from '../../scripts/content/checkReferences';
import { parseContent } from '../../scripts/content/parseContent';
import { readContent } from '../../scripts/content/readContent';
import { speciesRecordSchema } from '../../scripts/content/schemas';

const content = readContent();
const { filePath, value: record } = content.speciesFiles.find(
  ({ value }) => value.id === 'sperm-whale',
);

const parseRecord = (changes) =>
  parseContent(speciesRecordSchema, { ...record, ...changes }, filePath);

test.each([
  ['a band with one bound', { habitatDepthMinM: null }, 'habitatDepthMinM = null'],
  [
    'a minimum over its maximum',
    { forageDepthMinM: 900, forageDepthMaxM: 800 },
    'forageDepthMinM = 900',
  ],
  ['a depth over 3,000 m', { maxDiveDepthM: 3001 }, 'maxDiveDepthM = 3001'],
  ['a zero length', { maxLengthM: 0 }, 'maxLengthM = 0'],
  ['a zero weight', { maxWeightKg: 0 }, 'maxWeightKg = 0'],
  ['a foraging band below its habitat band', { forageDepthMaxM: 1700 }, 'forageDepthMaxM = 1700'],
  [
    'a foraging band above its habitat band',
    { habitatDepthMinM: 500, forageDepthMinM: 100 },
    'habitatDepthMinM = 500',
  ],
  ['two identification points', { idPoints: ['a', 'b'] }, 'idPoints = ["a","b"]'],
  ['one fact', { facts: ['a'] }, 'facts = ["a"]'],
])('%s is rejected with the file, the field and the value', (_title, changes, expectedText) => {
  expect(() => parseRecord(changes)).toThrow(`${filePath}: ${expectedText}`);
});

test.each([
  'length',
  'weight',
  'habitatDepth',
  'forageDepth',
  'maxDiveDepth',
  'status',
  'regions',
  'blow',
])('a record with no source for "%s" is rejected', (sourcedField) => {
  const sources = record.sources
    .map((source) => ({
      ...source,
      fields: source.fields.filter((field) => field !== sourcedField),
    }))
    .filter(({ fields }) => fields.length > 0);
  expect(() => parseRecord({ sources })).toThrow(`no source lists "${sourcedField}"`);
});

test.each([
  ['a duplicate id', {}, 'id = "sperm-whale": duplicate value'],
  ['an unknown family', { id: 'other', familyId: 'seals' }, 'familyId = "seals": unknown id'],
  [
    'an unknown region',
    { id: 'other', regions: [{ regionId: 'atlantis' }] },
    'regions.regionId = "atlantis": unknown id',
  ],
])('%s is rejected', (_title, changes, expectedText) => {
  const speciesFiles = [
    ...content.speciesFiles,
    { filePath: 'other.json', value: { ...record, ...changes } },
  ];
  expect(() => checkReferences({ ...content, speciesFiles })).toThrow(
    `other.json: ${expectedText}`,
  );
});

test('a pair that is compared twice is rejected', () => {
  const comparisonFiles = [
    ...content.comparisonFiles,
    { filePath: 'other.json', value: [{ speciesIds: ['sei-whale', 'fin-whale'] }] },
  ];
  expect(() => checkReferences({ ...content, comparisonFiles })).toThrow(
    '"fin-whale, sei-whale": duplicate value',
  );
});
