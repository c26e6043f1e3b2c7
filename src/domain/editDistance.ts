/**
 * Computes the distance from `query` to each prefix of `text`, indexed by prefix length. An edit
 * is an insertion, a deletion, a substitution or a transposition of adjacent characters. Only the
 * diagonal band of the matrix is computed, so an entry is exact only up to `maxDistance`. Returns
 * an empty array when no prefix is within `maxDistance`.
 */
function computePrefixDistances(query: string, text: string, maxDistance: number): number[] {
  let secondLastRow: number[] = [];
  let lastRow: number[] = [];
  for (let column = 0; column <= Math.min(text.length, maxDistance); column++) {
    lastRow[column] = column;
  }
  for (let rowIndex = 1; rowIndex <= query.length; rowIndex++) {
    const row = [rowIndex];
    let rowMinimum = rowIndex;
    const lastColumn = Math.min(text.length, rowIndex + maxDistance);
    for (let column = Math.max(1, rowIndex - maxDistance); column <= lastColumn; column++) {
      const substitutionCost = query[rowIndex - 1] === text[column - 1] ? 0 : 1;
      const isTransposed =
        query[rowIndex - 1] === text[column - 2] && query[rowIndex - 2] === text[column - 1];
      const distance = Math.min(
        (lastRow[column] ?? Infinity) + 1,
        (row[column - 1] ?? Infinity) + 1,
        (lastRow[column - 1] ?? Infinity) + substitutionCost,
        isTransposed ? (secondLastRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
      row[column] = distance;
      rowMinimum = Math.min(rowMinimum, distance);
    }
    if (rowMinimum > maxDistance) {
      return [];
    }
    secondLastRow = lastRow;
    lastRow = row;
  }
  return lastRow;
}

/** Returns null when the distance exceeds `maxDistance`. */
export function computeEditDistance(
  query: string,
  text: string,
  maxDistance: number,
): number | null {
  if (Math.abs(query.length - text.length) > maxDistance) {
    return null;
  }
  const distance = computePrefixDistances(query, text, maxDistance)[text.length] ?? Infinity;
  return distance <= maxDistance ? distance : null;
}

/** The longest of the prefixes of `text` nearest to `query`, or null beyond `maxDistance`. */
export function findNearestPrefix(
  query: string,
  text: string,
  maxDistance: number,
): { length: number; distance: number } | null {
  if (text.length < query.length - maxDistance) {
    return null;
  }
  let nearestPrefix: { length: number; distance: number } | null = null;
  computePrefixDistances(query, text, maxDistance).forEach((distance, length) => {
    if (distance <= (nearestPrefix?.distance ?? maxDistance)) {
      nearestPrefix = { length, distance };
    }
  });
  return nearestPrefix;
}

/** A set of characters as 32 bits. Characters whose codes are equal modulo 32 share a bit. */
export function createCharacterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) {
    mask |= 1 << (text.charCodeAt(index) % 32);
  }
  return mask;
}

/** A lower bound on the distance to any part of a text: each absent character costs an edit. */
export function countAbsentCharacters(queryMask: number, textMask: number): number {
  let count = 0;
  for (let absentBits = queryMask & ~textMask; absentBits !== 0; absentBits &= absentBits - 1) {
    count += 1;
  }
  return count;
}
