// Each layer may import those after it, and never one before.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'content',
  'model',
];
const BASE = ['theme', 'i18n', 'types', 'assets'];

const EXTRA = {
  components: ['**/store/**', '**/hooks/store', 'react-redux'],
  model: ['react', 'react-*', '@react-*/*', '@reduxjs/*'],
};

const layerRule = (folder, above) => ({
  files: [`src/${folder}/**`],
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...above.flatMap(layer =>
            ['..', '../..', '../../..'].flatMap(up => [
              `${up}/${layer}`,
              `${up}/${layer}/**`,
            ]),
          ),
          ...(EXTRA[folder] ?? []),
        ],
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
