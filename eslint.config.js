const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const PHONE_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];

/** The directories of src/ that each layer must not import. */
const FORBIDDEN_LAYERS = {
  screens: [],
  navigation: [],
  components: ['screens'],
  hooks: ['screens'],
  store: ['screens', 'navigation', 'components', 'hooks'],
  services: ['screens', 'navigation', 'components', 'hooks', 'store'],
  theme: ['screens', 'navigation', 'components', 'hooks', 'store', 'services'],
  data: ['screens', 'navigation', 'components', 'hooks', 'store', 'services'],
  domain: ['screens', 'navigation', 'components', 'hooks', 'store', 'services'],
  types: ['screens', 'navigation', 'components', 'hooks', 'store', 'services', 'domain', 'data'],
};

const PHONE_IMPORT_PATTERNS = [
  {
    regex: '^\\.{1,2}/(.*/)?(dev|scripts|tests|e2e)(/|$)',
    message: 'The app must not import development code.',
  },
  {
    regex: '^(zod(/.*)?|@expo/vector-icons|@expo-google-fonts/inter)$',
    message: 'This import exceeds the bundle budget. Import a single font; keep zod in scripts.',
  },
];

const DEVICE_LIBRARY_PATTERN = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    'expo-haptics',
    'expo-notifications',
  ],
  message: 'Only src/services imports device libraries.',
};

const FRAMEWORK_PATTERN = {
  regex: '^(@?react|@?expo|@gorhom|zustand)',
  message: 'src/domain imports neither React nor a device API.',
};

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    ...PHONE_IMPORT_PATTERNS,
    ...forbiddenLayers.map((forbiddenLayer) => ({
      regex: `^(@/|(\\.\\./)+)${forbiddenLayer}(/|$)`,
      message: `src/${layer} must not depend on src/${forbiddenLayer}.`,
    })),
    ...(layer === 'services' ? [] : [DEVICE_LIBRARY_PATTERN]),
    ...(layer === 'domain' ? [FRAMEWORK_PATTERN] : []),
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const OFFLINE_MESSAGE = 'The app is offline and makes no network request.';

/** Built-ins that type-check and run in Node and Chromium, but throw on the phone. */
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'symmetricDifference' },
  { property: 'union' },
  { property: 'intersection' },
  { property: 'difference' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const HERMES_MESSAGE = 'Hermes does not implement it on every supported platform.';

const phoneRules = {
  'no-restricted-imports': [
    'error',
    { patterns: [...PHONE_IMPORT_PATTERNS, DEVICE_LIBRARY_PATTERN] },
  ],
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
    ...['globalThis', 'global', 'window'].flatMap((object) =>
      NETWORK_GLOBALS.map((property) => ({ object, property, message: OFFLINE_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: `RegExp flag "v": ${HERMES_MESSAGE}` },
    {
      selector: "Property[key.name='notation'][value.value='compact']",
      message: `Compact notation: ${HERMES_MESSAGE}`,
    },
    {
      selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'The app has no web branch. Pass a fake service from dev/index.tsx instead.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist*', '.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      // Metro loads images through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp)$'] }],
      // These rules parse every imported package, and repeat what the compiler checks.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: PHONE_FILES, rules: phoneRules },
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
]);
