import { speciesList } from '@/data/catalog';
import { createSearchIndex, searchSpecies } from '@/domain/search';

import { getHighlight, getIds, getNames, searchCatalog } from '../support/search';

/** Searches a catalog of `records`. The id of each is its English name. */
function searchRecords(records, query) {
  const defaults = {
    familyId: 'rorquals',
    nameZh: '鲸',
    latin: 'Zz',
    aliases: [],
    pinyinAliases: [],
  };
  const fixtures = records.map((record) => ({ ...defaults, id: record.nameEn, ...record }));
  return getIds(searchSpecies(createSearchIndex(fixtures), query));
}

const searchNames = (names, query) =>
  searchRecords(
    names.map((nameEn) => ({ nameEn })),
    query,
  );

describe('ranking', () => {
  test('orders exact, prefix, substring and fuzzy matches', () => {
    expect(searchNames(['Manke', 'Dwarf minke', 'Minke whale', 'Minke'], 'minke')).toEqual([
      'Minke',
      'Minke whale',
      'Dwarf minke',
      'Manke',
    ]);
  });

  test('puts a smaller edit distance first', () => {
    expect(searchNames(['Manka', 'Minkle'], 'minke')).toEqual(['Minkle', 'Manka']);
  });

  test('puts a match at a word start before a match inside a word', () => {
    expect(searchNames(['Puffin', 'Long finned'], 'fin')).toEqual(['Long finned', 'Puffin']);
  });

  test('puts a primary name before an alias', () => {
    const records = [{ nameEn: 'Other', aliases: ['Pilots'] }, { nameEn: 'Pilot whale' }];
    expect(searchRecords(records, 'pilot')).toEqual(['Pilot whale', 'Other']);
  });

  test('puts the shorter name first', () => {
    expect(searchNames(['Humpback whale', 'Fin whale'], 'whale')).toEqual([
      'Fin whale',
      'Humpback whale',
    ]);
  });

  test('puts a misspelt first word before the same word later in a name', () => {
    expect(searchCatalog("blainvill's")[0].speciesId).toBe('blainvilles-beaked-whale');
  });

  test('returns at most ten results', () => {
    expect(searchCatalog('whale')).toHaveLength(10);
  });

  test('ranks a species first for each of its names, or tied with another of that name', () => {
    const displacedNames = speciesList.flatMap((species) =>
      getNames(species).filter((name) => {
        const results = searchCatalog(name);
        const result = results.find(({ speciesId }) => speciesId === species.id);
        return (
          result?.kind !== results[0].kind ||
          result.kind === 'fuzzy' ||
          (name.length <= 40 && result.kind !== 'exact')
        );
      }),
    );
    expect(displacedNames).toEqual([]);
  });
});

describe('names', () => {
  test.each([
    ['a Chinese alias', '杀人鲸', 'orca'],
    ['an English alias', 'killer whale', 'orca'],
    ['a Latin name', 'Physeter macrocephalus', 'sperm-whale'],
    ['a US spelling', 'gray whale', 'grey-whale'],
    ['an everyday English form', 'beluga whale', 'beluga'],
    ['an everyday Chinese form', '蓝鲸鱼', 'blue-whale'],
    ['traditional characters', '長鬚鯨', 'fin-whale'],
    ['pinyin', 'mo xiang jing', 'sperm-whale'],
    ['pinyin without spaces', 'changxujing', 'fin-whale'],
  ])('finds a species by %s', (_, query, speciesId) => {
    expect(searchCatalog(query)[0]).toMatchObject({ speciesId, kind: 'exact' });
  });

  test('matches pinyin only from the start of a syllable', () => {
    expect(searchRecords([{ nameEn: 'Blue whale', pinyinAliases: ['lan jing'] }], 'anji')).toEqual(
      [],
    );
  });

  test.each(['Rorquals', '须鲸科', 'Balaenopteridae'])(
    'finds every rorqual by the family name %s',
    (query) => {
      const rorqualIds = speciesList
        .filter(({ familyId }) => familyId === 'rorquals')
        .map(({ id }) => id);
      expect(getIds(searchCatalog(query))).toEqual(expect.arrayContaining(rorqualIds));
    },
  );

  test('puts a family match after a species-name match', () => {
    expect(searchCatalog('narwhal')).toMatchObject([
      { speciesId: 'narwhal', kind: 'exact' },
      { speciesId: 'beluga', kind: 'family' },
    ]);
  });

  test('matches no family name when the index has no families', () => {
    expect(searchSpecies(createSearchIndex(speciesList), 'Ziphiidae')).toEqual([]);
  });
});

describe('fuzzy matching', () => {
  test('finds a misspelt Latin name', () => {
    expect(searchCatalog('orcinus orka')[0]).toMatchObject({ speciesId: 'orca', kind: 'fuzzy' });
  });

  test('ranks the orca first for "kiler whale"', () => {
    expect(searchCatalog('kiler whale')[0].speciesId).toBe('orca');
  });

  test.each([
    ['no edit for 1 character', 'b', 'A', []],
    ['one edit for 2 characters', '蓝京', '蓝鲸', ['蓝鲸']],
    ['one edit for 4 characters', 'orka', 'Orca', ['Orca']],
    ['no second edit for 4 characters', 'urka', 'Orca', []],
    ['two edits for 5 characters', 'bayjy', 'Baiji', ['Baiji']],
    ['no third edit for long queries', 'vakwitta', 'Vaquita', []],
    ['a transposition as one edit', 'ocra', 'Orca', ['Orca']],
  ])('allows %s', (_, query, name, expectedIds) => {
    expect(searchNames([name], query)).toEqual(expectedIds);
  });

  test('never matches pinyin with an edit', () => {
    expect(
      searchRecords([{ nameEn: 'Blue whale', pinyinAliases: ['lan jing'] }], 'lan jung'),
    ).toEqual([]);
  });

  test.each([
    ['a misspelt first word', 'humpbak'],
    ['a plural', 'humpbacks'],
    ['a misspelt prefix', 'hunpb'],
    ['words in another order', 'whale humpback'],
  ])('finds a name from %s', (_, query) => {
    expect(searchNames(['Humpback whale', 'Blue whale'], query)).toEqual(['Humpback whale']);
  });

  test('finds a name from a misspelt later word', () => {
    expect(searchNames(['Common bottlenose dolphin'], 'botlenose')).toEqual([
      'Common bottlenose dolphin',
    ]);
  });

  test('finds a name with a word left out', () => {
    expect(searchCatalog("cuvier's whale")[0].speciesId).toBe('cuviers-beaked-whale');
  });

  test('tries parts of names only when nothing else matches', () => {
    expect(searchNames(['Humpback whale', 'Humpbak'], 'humpbak')).toEqual(['Humpbak']);
  });

  test.each(['pizza', 'dog', 'xyzzy'])('finds nothing for the unrelated word "%s"', (query) => {
    expect(searchCatalog(query)).toEqual([]);
  });
});

describe('input', () => {
  test.each(['', '   ', '-', '’', '\u3000—\u200B'])('has no results for %j', (query) => {
    expect(searchCatalog(query)).toEqual([]);
  });

  test.each([
    ['Cuvier’s', "cuvier's", "Cuvier's"],
    ['cuviers', "cuvier's", "Cuvier's"],
    ['long–finned', 'long-finned', 'Long-finned'],
    ['ｏｒｃａ', 'orca', 'Orca'],
    ['  ÓRCA ', 'orca', 'Orca'],
  ])('treats %j as %j and highlights %j', (query, plainQuery, highlight) => {
    expect(searchCatalog(query)).toEqual(searchCatalog(plainQuery));
    expect(getHighlight(searchCatalog(query)[0])).toBe(highlight);
  });

  test('highlights the occurrence at a word start', () => {
    const searchIndex = createSearchIndex([{ ...speciesList[0], nameEn: 'Puffin fin' }]);
    expect(searchSpecies(searchIndex, 'fin')[0].matchRange).toEqual({ start: 7, end: 10 });
  });

  test.each(['.*', '(', '\\', '[a-z]+', '<b>', '__proto__'])('treats %j as plain text', (query) => {
    expect(searchCatalog(query)).toEqual([]);
  });

  test('ignores everything after the 40th character of a megabyte', () => {
    expect(searchCatalog(`orca${'-'.repeat(36)}${'x'.repeat(1_000_000)}`)).toEqual(
      searchCatalog('orca'),
    );
  });
});

describe('plurals', () => {
  test.each(['minke whales', 'minkes'])('"%s" finds both minke whales', (query) => {
    expect(getIds(searchCatalog(query)).slice(0, 2).sort()).toEqual([
      'antarctic-minke-whale',
      'common-minke-whale',
    ]);
  });

  test('"whales" gives the same species as "whale"', () => {
    expect(getIds(searchCatalog('whales'))).toEqual(getIds(searchCatalog('whale')));
  });
});

test.each(['orca?', '"orca"', 'orca 🐋', '虎鲸。'])(
  '%s is an exact match for the orca',
  (query) => {
    expect(searchCatalog(query)[0]).toMatchObject({ speciesId: 'orca', kind: 'exact' });
  },
);

test.each([
  ['the blue whale', 'blue-whale'],
  ['Blue whale (Balaenoptera musculus)', 'blue-whale'],
  ['what is a false killer whale', 'false-killer-whale'],
])('"%s" finds the name that it contains', (query, expectedId) => {
  expect(searchCatalog(query)[0].speciesId).toBe(expectedId);
});
