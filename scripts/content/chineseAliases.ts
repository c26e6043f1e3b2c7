import { Converter } from 'opencc-js';
import { customPinyin, pinyin } from 'pinyin-pro';

import { isChineseText } from '@/domain/searchText';

/** Characters with several readings, fixed to the reading that they have in species names. */
customPinyin({
  长: 'cháng',
  露: 'lù',
  脊: 'jǐ',
  柏: 'bó',
  鱀: 'jì',
  鳁: 'wēn',
});

const TRADITIONAL_CONVERTERS = [
  Converter({ from: 'cn', to: 'tw' }),
  Converter({ from: 'cn', to: 'hk' }),
];

/** In everyday speech a name that ends in 鲸 (whale) takes the suffix 鱼 (fish). */
function getSpokenForms(name: string): string[] {
  return name.endsWith('鲸') ? [name, `${name}鱼`] : [name];
}

/** Keyboards have no ü key, so users type it as "v" or "u". */
function getPinyinForms(name: string): string[] {
  const text = pinyin(name, { toneType: 'none', nonZh: 'consecutive' });
  return [text.replaceAll('ü', 'v'), text.replaceAll('ü', 'u')];
}

/**
 * Generates the forms of the simplified Chinese entries in `names` that users also type.
 * Ignores the other entries. The result has no duplicate and no entry of `names`.
 */
export function generateChineseAliases(names: string[]): {
  aliases: string[];
  pinyinAliases: string[];
} {
  const simplifiedNames = names.filter(isChineseText).flatMap(getSpokenForms);
  const traditionalNames = simplifiedNames.flatMap((name) =>
    TRADITIONAL_CONVERTERS.map((convertName) => convertName(name)),
  );
  const selectNewForms = (forms: string[]) =>
    [...new Set(forms)].filter((form) => !names.includes(form));
  return {
    aliases: selectNewForms([...simplifiedNames, ...traditionalNames]),
    pinyinAliases: selectNewForms(simplifiedNames.flatMap(getPinyinForms)),
  };
}
