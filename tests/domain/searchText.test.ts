import { capQuery, getSourceRange, normaliseText, splitWords } from '@/domain/searchText';

describe('normaliseText', () => {
  test.each([
    ['case', 'ORCA', 'orca'],
    ['full-width characters', 'Ｏｒｃａ', 'orca'],
    ['spaces', 'a b\u00A0c\u3000d\te\u200Bf', 'abcdef'],
    ['dashes', 'a-b‐c–d—e−f－g', 'abcdefg'],
    ['apostrophes', "a'b’c‘dʼe`f´g＇h", 'abcdefgh'],
    ['diacritics', 'Māui lǜ', 'mauilu'],
  ])('folds %s', (_, sourceText, expectedText) => {
    expect(normaliseText(sourceText).text).toBe(expectedText);
  });

  test('starts a word after a separator, but not after an apostrophe', () => {
    expect(splitWords(normaliseText("Risso's long-finned"))).toEqual(['rissos', 'long', 'finned']);
  });

  test('maps a range back across removed characters', () => {
    expect(getSourceRange(normaliseText("Dall's porpoise"), { start: 4, end: 8 })).toEqual({
      start: 5,
      end: 10,
    });
  });
});

describe('capQuery', () => {
  test('keeps 40 characters', () => {
    expect(capQuery('a'.repeat(40))).toEqual({ query: 'a'.repeat(40), isCapped: false });
  });

  test('drops the 41st character', () => {
    expect(capQuery('a'.repeat(41))).toEqual({ query: 'a'.repeat(40), isCapped: true });
  });

  test('does not count surrounding whitespace', () => {
    expect(capQuery(`${' '.repeat(100)}orca `)).toEqual({ query: 'orca', isCapped: false });
  });

  test('does not split a surrogate pair', () => {
    expect(capQuery(`a${'🐋'.repeat(50)}`).query).toBe(`a${'🐋'.repeat(39)}`);
  });
});
