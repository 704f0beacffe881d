const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const from = (regex, message) => ({ regex, message });
const TOOLING = from('(^|/)(dev|test)/', 'Shipped code never imports from dev/ or test/.');
const APP = from('(^|/)frontend/', 'Only dev/ and test/ import the app.');
const SERVER = from('(^|/)(backend|prompts|scripts)/', 'The app reaches the server through callables.');
const FRAMEWORKS = from('^(react|expo|firebase|node:)', 'The domain is pure: no React, Firebase or Node.');
const DEVICE = from(
  '^(firebase/|idb-keyval|@react-native-async-storage/|expo-(auth-session|clipboard|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|network|notifications|print|sharing|speech|web-browser))',
  'Only services/ knows Firebase or a device API.',
);
const NOT_IN_HERMES = [
  '[property.name=/^(toSorted|fromAsync|isSubsetOf|symmetricDifference)$/]',
  '[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  '[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
].map((member) => ({
  selector: `MemberExpression${member}`,
  message: 'Hermes, which runs the app on phones, may lack this.',
}));
const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.stepwell/', 'dev/functions/lib/', 'test-results/']),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      // The compiler checks imports already, and far faster.
      ...Object.fromEntries(
        [
          'namespace',
          'default',
          'named',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      ...restrict(TOOLING, APP, SERVER, FRAMEWORKS),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seeded Random as an argument.' },
      ],
    },
  },
  {
    files: ['backend/index.ts', 'backend/src/**', 'prompts/**', 'scripts/**'],
    ignores: ['scripts/test/**'],
    rules: restrict(TOOLING, APP),
  },
  { files: ['frontend/index.ts', 'frontend/src/**'], rules: restrict(TOOLING, SERVER, DEVICE) },
  { files: ['frontend/src/services/**'], rules: restrict(TOOLING, SERVER) },
  {
    files: ['frontend/src/**', 'domain/src/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  { files: ['frontend/test/**'], languageOptions: { globals: globals.jest } },
]);
