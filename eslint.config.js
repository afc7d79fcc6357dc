const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const missingOnHermes = ['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
  property,
  message: 'Hermes does not have it.',
}));
const missingIntl = ['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'DisplayNames', 'Locale'].map(
  (property) => ({ object: 'Intl', property, message: 'Hermes does not have it.' }),
);

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'data', 'android', 'ios', 'test-results'] },
  expo,
  {
    // tsc resolves every import, and these rules parse whole packages again to do the same.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes, ...missingIntl] },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Txt|Caption)$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A phone refuses text outside a text component, even a space. A browser does not.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/store/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name=/^set(Timeout|Interval)$/]",
          message: 'Rules take the time as an argument, and stores ask the clock service.',
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs', '**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: globals.jest },
    // Mocks and cold starts load modules by hand.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
