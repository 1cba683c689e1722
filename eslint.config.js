const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Node and browsers have these, so no test would notice that the phones' engine does not.
const ABSENT_FROM_HERMES = [
  'MemberExpression[property.name=/^(toSorted|isWellFormed|toWellFormed|throwIfAborted|toBase64|fromBase64)$/]',
  'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  'CallExpression[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.property.name!="next"]',
  'CallExpression[callee.object.callee.property.name="matchAll"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name=/^(Array|Error|Math|Promise|RegExp)$/][property.name=/^(fromAsync|isError|sumPrecise|try|withResolvers|escape)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
];
const NOT_ON_PHONES = 'Hermes, which runs the app on phones, lacks this. es-toolkit has most of what it lacks.';

const HIDDEN_SIDE_EFFECT = {
  selector:
    ':not(ExpressionStatement, ForStatement, ForStatement > SequenceExpression) > :matches(AssignmentExpression, UpdateExpression)',
  message: 'Give an assignment, ++ or -- a statement of its own.',
};

/** A later setting of a rule replaces an earlier one, so each must repeat what is refused everywhere. */
function restrictedSyntax(...more) {
  return ['error', HIDDEN_SIDE_EFFECT, ...more];
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'data', '.cache', '.expo', 'assets/generated', 'test-results'] },
  { rules: { 'no-restricted-syntax': restrictedSyntax() } },
  { files: ['*.js', 'scripts/**', 'dev/**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The compiler checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components,constants,domain,hooks,store}/**/*.{ts,tsx}', 'adapters/push.ts', 'map/protocol.ts'],
    ignores: ['**/*.web.*', 'app/offline/**'],
    rules: {
      'no-restricted-syntax': restrictedSyntax(
        ...ABSENT_FROM_HERMES.map((selector) => ({ selector, message: NOT_ON_PHONES })),
      ),
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'indexedDB', 'Iterator', 'localStorage'].map(
          (name) => ({ name, message: NOT_ON_PHONES }),
        ),
      ],
    },
  },
  {
    files: ['api/**'],
    // The store of readings keeps each device's newest in its state row.
    ignores: ['api/fleet/**', 'api/readings/**'],
    rules: {
      'no-restricted-syntax': restrictedSyntax({
        selector:
          'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/][arguments.0.value=/^(devices|device_states)\\b/]',
        message: 'Devices are read and written through api/fleet.',
      }),
    },
  },
  {
    files: ['api/fleet/**', 'api/readings/**'],
    ignores: ['api/fleet/monitor/monitors.ts', 'api/readings/edit.ts'],
    rules: {
      'no-restricted-syntax': restrictedSyntax({
        selector: 'CallExpression[callee.property.name="updateTable"][arguments.0.value=/^device_states\\b/]',
        message: 'The ingest thread remembers these rows, so an update must change their version or config_stamp.',
      }),
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
]);
