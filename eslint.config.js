const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const notOnHermes = 'Hermes lacks this, so it would fail on a phone.';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.cache', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // A `jest.mock` factory is hoisted above the imports, so it has to use `require`.
    files: ['tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Buffer', 'Worker', 'DOMParser', 'Iterator'].map((name) => ({
          name,
          message: notOnHermes,
        })),
        { name: 'parseFloat', message: 'It reads "1,050" as 1. Use the parsers in domain/parse.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notOnHermes },
        { property: 'groupBy', message: notOnHermes },
        { object: 'Array', property: 'fromAsync', message: notOnHermes },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: notOnHermes,
        },
        ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
          (property) => ({ property, message: 'Slow on Hermes. Use domain/display or text.' }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])[property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread into an array first.',
        },
      ],
    },
  },
]);
