const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importX = require('eslint-plugin-import-x');

const forbidImports = (target, from) => ({ target, from });

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'test-results', 'src/data/api/schema.ts'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
    },
    rules: { 'no-void': ['error', { allowAsStatement: true }] },
  },
  {
    // The project has no Flow code.
    files: ['**/*.js'],
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports('src', ['dev', 'test', 'e2e']),
            forbidImports('src/domain', ['src/ui', 'src/data', 'src/platform']),
            forbidImports('src/data', ['src/ui', 'src/platform/native']),
            forbidImports('src/platform', ['src/ui', 'src/data']),
            forbidImports('src/ui', ['src/platform/native']),
            forbidImports('src/ui/features', ['src/ui/app']),
            forbidImports('src/ui/shared', ['src/ui/app', 'src/ui/features']),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@ui/features/*/*'], message: 'Import a feature through its index.ts.' },
            {
              regex: '^(\\.\\./){2,}\\w+/(screens|components|hooks)/',
              message: 'Import another feature through its index.ts.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/ui/**/*.{ts,tsx}'],
    ignores: ['src/ui/shared/theme/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/ui/shared/theme.',
        },
      ],
    },
  },
];
