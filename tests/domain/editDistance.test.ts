import fc from 'fast-check';

import {
  computeEditDistance,
  countAbsentCharacters,
  createCharacterMask,
  findNearestPrefix,
} from '@/domain/editDistance';

import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const DISTANCE_PROPERTY_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 1000 };

const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c', '鲸'), maxLength: 6 });
const distanceLimit = fc.integer({ min: 0, max: 2 });

/** The recursive definition of the optimal string alignment distance. */
function computeReferenceDistance(first, second) {
  if (first === '' || second === '') {
    return first.length + second.length;
  }
  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return Math.min(
    computeReferenceDistance(first.slice(1), second) + 1,
    computeReferenceDistance(first, second.slice(1)) + 1,
    computeReferenceDistance(first.slice(1), second.slice(1)) + Number(first[0] !== second[0]),
    isTransposed ? computeReferenceDistance(first.slice(2), second.slice(2)) + 1 : Infinity,
  );
}

test('computeEditDistance equals the reference distance up to the limit', () => {
  fc.assert(
    fc.property(word, word, distanceLimit, (query, text, maxDistance) => {
      const distance = computeReferenceDistance(query, text);
      expect(computeEditDistance(query, text, maxDistance)).toBe(
        distance <= maxDistance ? distance : null,
      );
    }),
    DISTANCE_PROPERTY_OPTIONS,
  );
});

test('findNearestPrefix returns the longest prefix at the smallest reference distance', () => {
  fc.assert(
    fc.property(word, word, distanceLimit, (query, text, maxDistance) => {
      const distances = Array.from({ length: text.length + 1 }, (_, length) =>
        computeReferenceDistance(query, text.slice(0, length)),
      );
      const distance = Math.min(...distances);
      expect(findNearestPrefix(query, text, maxDistance)).toEqual(
        distance <= maxDistance ? { distance, length: distances.lastIndexOf(distance) } : null,
      );
    }),
    DISTANCE_PROPERTY_OPTIONS,
  );
});

test('countAbsentCharacters never exceeds the reference distance', () => {
  fc.assert(
    fc.property(
      word,
      word,
      (query, text) =>
        countAbsentCharacters(createCharacterMask(query), createCharacterMask(text)) <=
        computeReferenceDistance(query, text),
    ),
    DISTANCE_PROPERTY_OPTIONS,
  );
});
