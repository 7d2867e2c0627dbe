const OUTSIDE_SOURCE = ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**', '**/native/**'];
const INTERFACE_LAYERS = ['**/screens/**', '**/navigation/**', '**/components/**', '**/hooks/**'];
const FRAMEWORKS = ['react', 'react-native', 'react-native-*', 'react-redux', '@reduxjs/*'];

/** Returns an override that forbids `patterns` as imports in the non-test files under `directories`. */
function restrictImports(directories, patterns) {
  return {
    files: directories.map(directory => `${directory}/**`),
    excludedFiles: ['*.test.ts', '*.test.tsx', 'src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...OUTSIDE_SOURCE, ...patterns] }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    restrictImports(['src'], []),
    restrictImports(['src/components', 'src/hooks'], ['**/screens/**']),
    restrictImports(['src/store', 'src/storage', 'src/services'], INTERFACE_LAYERS),
    restrictImports(
      ['src/domain'],
      [...INTERFACE_LAYERS, ...FRAMEWORKS, '**/store/**', '**/storage/**', '**/services/**'],
    ),
    {
      files: ['src/**'],
      rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a colour from src/constants/colors.ts.',
          },
        ],
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
      env: { node: true, es2022: true },
    },
  ],
};
