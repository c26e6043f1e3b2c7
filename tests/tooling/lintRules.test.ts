import { Linter } from 'eslint';

import eslintConfig from '../../eslint.config';

const linter = new Linter();

function findRestrictions(filePath, code) {
  const messages = linter.verify(code, eslintConfig, filePath);
  expect(messages.filter((message) => message.fatal)).toEqual([]);
  return messages
    .map((message) => message.ruleId)
    .filter((ruleId) => ruleId.startsWith('no-restricted-'));
}

describe('dependency boundaries', () => {
  test.each([
    ['src/domain/example.ts', 'react'],
    ['src/domain/example.ts', 'react-native'],
    ['src/domain/example.ts', '@/store/example'],
    ['src/domain/example.ts', '../store/example'],
    ['src/store/example.ts', '@/hooks/example'],
    ['src/components/Example.tsx', '@/screens/map/Example'],
    ['src/services/example.ts', '@/store/example'],
    ['src/types/example.ts', '@/domain/example'],
    ['src/store/example.ts', '@react-native-async-storage/async-storage'],
    ['src/hooks/example.ts', 'expo-notifications'],
    ['src/screens/detail/Example.tsx', 'expo-haptics'],
    ['src/screens/settings/Example.tsx', '@react-native-community/datetimepicker'],
    ['src/services/example.ts', '../../dev/example'],
    ['App.tsx', './dev/example'],
    ['src/store/example.ts', 'zod'],
    ['src/components/Example.tsx', '@expo/vector-icons'],
  ])('%s cannot import %s', (filePath, specifier) => {
    expect(findRestrictions(filePath, `import '${specifier}';`)).toEqual(['no-restricted-imports']);
  });

  test.each([
    ['src/screens/map/Example.tsx', '@/components/Example'],
    ['src/store/example.ts', '@/domain/example'],
    ['src/services/example.ts', 'expo-notifications'],
    ['src/components/Example.tsx', '@expo/vector-icons/Ionicons'],
  ])('%s can import %s', (filePath, specifier) => {
    expect(findRestrictions(filePath, `import '${specifier}';`)).toEqual([]);
  });
});

describe('network access', () => {
  test.each(['fetch(url)', 'globalThis.fetch(url)', 'new XMLHttpRequest()', 'new WebSocket(url)'])(
    'app code cannot use %s',
    (code) => {
      expect(findRestrictions('src/services/example.ts', code)).toHaveLength(1);
    },
  );
});

describe('built-ins that Hermes lacks', () => {
  test.each([
    'items.toSorted()',
    'Object.groupBy(items, getKey)',
    'Map.groupBy(items, getKey)',
    'Array.fromAsync(items)',
    'new Intl.PluralRules()',
    'new Intl.RelativeTimeFormat()',
    "new Intl.NumberFormat('en', { notation: 'compact' })",
    '/[a-z]/v.test(text)',
  ])('app code cannot use %s', (code) => {
    expect(findRestrictions('src/domain/example.ts', code)).toHaveLength(1);
  });

  test('build scripts can use them', () => {
    expect(findRestrictions('scripts/example.ts', 'items.toSorted()')).toEqual([]);
  });
});

test('app code cannot branch on the web platform', () => {
  expect(findRestrictions('src/hooks/example.ts', "Platform.OS === 'web'")).toEqual([
    'no-restricted-syntax',
  ]);
});
