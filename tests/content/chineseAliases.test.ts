import { generateChineseAliases } from '../../scripts/content/chineseAliases';

test('adds the spoken and the traditional forms of a name', () => {
  expect(generateChineseAliases(['蓝鲸']).aliases).toEqual(['蓝鲸鱼', '藍鯨', '藍鯨魚']);
});

test('omits a form that is already a name', () => {
  expect(generateChineseAliases(['蓝鲸', '蓝鲸鱼', '江豚']).aliases).toEqual(['藍鯨', '藍鯨魚']);
});

test('ignores names that are not Chinese', () => {
  expect(generateChineseAliases(['killer whale'])).toEqual({ aliases: [], pinyinAliases: [] });
});

test.each([
  ['长须鲸', 'chang xu jing'],
  ['南露脊鲸', 'nan lu ji jing'],
  ['柏氏中喙鲸', 'bo shi zhong hui jing'],
  ['白鱀豚', 'bai ji tun'],
  ['鳁鲸', 'wen jing'],
])('reads %s as "%s"', (name, expectedPinyin) => {
  expect(generateChineseAliases([name]).pinyinAliases).toContain(expectedPinyin);
});

test('spells ü as both v and u', () => {
  expect(generateChineseAliases(['长江女神']).pinyinAliases).toEqual([
    'chang jiang nv shen',
    'chang jiang nu shen',
  ]);
});
