export const MAX_QUERY_LENGTH = 40;

/** Spaces, dashes, emoji and sentence punctuation. They separate words and are removed. */
const SEPARATORS = /[\s\p{Pd}\u2212\p{So}.,;:!?()"“”。、「」《》]/gu;

/** Diacritics, invisible format characters and every form of apostrophe. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'`\u2018\u2019\u201B\u2032\u02B9\u02BB\u02BC]/gu;

const HAN_CHARACTER = /[\u3400-\u9FFF]/;

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface NormalisedText {
  text: string;
  /** For each code unit of `text`, the range of its character in the source text. */
  sourceRanges: TextRange[];
  /** Offsets in `text` at which a word starts. Each Chinese character is a word. */
  wordStarts: number[];
}

export function isChineseText(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

/** Trims `input` and keeps its first `MAX_QUERY_LENGTH` code points. */
export function capQuery(input: string): { query: string; isCapped: boolean } {
  const trimmedInput = input.trim();
  // A code point has at most two code units, so the rest of a long input is never iterated.
  const characters = Array.from(trimmedInput.slice(0, MAX_QUERY_LENGTH * 2));
  const query = characters.slice(0, MAX_QUERY_LENGTH).join('');
  return { query, isCapped: query.length < trimmedInput.length };
}

/** Returns a space for a separator and an empty string for an ignored character. */
function foldCharacter(character: string): string {
  if (character >= 'a' && character <= 'z') {
    return character;
  }
  const decomposedText = character.normalize('NFKD').toLowerCase();
  return decomposedText.replace(IGNORED_CHARACTERS, '').replace(SEPARATORS, ' ');
}

/** Folds case and width, and removes separators, apostrophes and diacritics. */
export function normaliseText(sourceText: string): NormalisedText {
  const result: NormalisedText = { text: '', sourceRanges: [], wordStarts: [] };
  let sourceOffset = 0;
  let isAfterSeparator = true;
  for (const character of sourceText) {
    const sourceRange = { start: sourceOffset, end: sourceOffset + character.length };
    for (const codeUnit of foldCharacter(character).split('')) {
      if (codeUnit !== ' ') {
        if (isAfterSeparator || isChineseText(codeUnit)) {
          result.wordStarts.push(result.text.length);
        }
        result.text += codeUnit;
        result.sourceRanges.push(sourceRange);
      }
      isAfterSeparator = codeUnit === ' ';
    }
    sourceOffset = sourceRange.end;
  }
  return result;
}

export function splitWords({ text, wordStarts }: NormalisedText): string[] {
  return wordStarts.map((start, index) => text.slice(start, wordStarts[index + 1]));
}

/** Converts a non-empty `range` of the normalised text to a range of the source text. */
export function getSourceRange({ sourceRanges }: NormalisedText, range: TextRange): TextRange {
  return {
    start: sourceRanges[range.start]?.start ?? 0,
    end: sourceRanges[range.end - 1]?.end ?? 0,
  };
}

/** The language in which a screen reader should speak `text`; undefined is the device's own. */
export function getLanguageTag(text: string): string | undefined {
  return isChineseText(text) ? 'zh-Hans' : undefined;
}
