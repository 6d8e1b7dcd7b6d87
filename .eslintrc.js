// Each layer may import those after it, and never one before.
const LAYERS = [
  'navigation',
  'screens',
  'widgets',
  'hooks',
  'store',
  'services',
  'components',
  'content',
  'model',
];
const BASE = ['theme', 'i18n', 'types', 'assets'];

const reaching = folders =>
  folders.flatMap(folder =>
    ['..', '../..', '../../..'].flatMap(up => [
      `${up}/${folder}`,
      `${up}/${folder}/**`,
    ]),
  );

const DRAWING = reaching(['components', 'theme', 'assets']);

const EXTRA = {
  store: DRAWING,
  services: DRAWING,
  components: ['react-redux'],
  content: DRAWING,
  model: [...reaching(BASE), 'react', 'react-*', '@react-*/*', '@reduxjs/*'],
};

// Types and the browser both accept these, so only a phone would show the fault.
const HERMES_LACKS = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
].map(each => ({...each, message: 'Hermes lacks it, or has it wrong.'}));

const LOCAL_DATE = [
  ...['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes'].flatMap(part => [
    `get${part}`,
    `set${part}`,
  ]),
  'toLocaleDateString',
  'toLocaleTimeString',
].map(property => ({
  property,
  message: 'Hermes keeps the zone that it started in. Use model/zone.',
}));

const layerRule = (folder, above) => ({
  files: [`src/${folder}/**`],
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [...new Set([...reaching(above), ...(EXTRA[folder] ?? [])])],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'test-results', 'src/content/generated', '!.*.js'],
  overrides: [
    ...LAYERS.map((folder, i) => layerRule(folder, LAYERS.slice(0, i))),
    ...BASE.map(folder => layerRule(folder, LAYERS)),
    {
      files: ['*.mjs'],
      parserOptions: {sourceType: 'module', ecmaVersion: 'latest'},
    },
    {
      files: [
        '*.mjs',
        'e2e/**',
        'bench/**',
        'scripts/**',
        'tests/**',
        'web/**',
      ],
      env: {node: true, browser: true, es2022: true},
    },
    {
      files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx', 'scripts/**/*.ts'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': [
          'error',
          {allowTypedFunctionExpressions: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-properties': ['error', ...HERMES_LACKS, ...LOCAL_DATE],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement[openingElement.name.name!="AppText"] > JSXExpressionContainer > Literal',
            message: 'A phone cannot draw a string outside a Text.',
          },
        ],
      },
    },
  ],
};
