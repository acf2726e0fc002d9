const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const RULE_LAYERS = ['lib/nutrition', 'lib/search'];
const SERVICE_LAYERS = ['lib/catalog', 'lib/user', 'lib/export'];
const VIEW_LAYERS = ['lib/components', 'lib/theme'];

/** Maps each directory to the other project paths that it may import. */
const ALLOWED_IMPORTS = {
  app: ['hooks', 'lib/state', ...VIEW_LAYERS, ...SERVICE_LAYERS, ...RULE_LAYERS],
  hooks: ['lib/state', ...SERVICE_LAYERS, ...RULE_LAYERS],
  'lib/state': [...SERVICE_LAYERS, ...RULE_LAYERS],
  'lib/catalog': RULE_LAYERS,
  'lib/user': RULE_LAYERS,
  'lib/export': RULE_LAYERS,
  'lib/search': ['lib/nutrition'],
  'lib/nutrition': [],
  'lib/components': ['lib/theme', 'lib/nutrition'],
  'lib/theme': [],
  scripts: RULE_LAYERS,
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'bench', 'e2e', '__tests__'];

const importZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowed]) =>
  ALL_DIRECTORIES.filter((from) => from !== target && !allowed.includes(from)).map((from) => ({
    target,
    from,
    except: target === 'scripts' && from === 'lib/catalog' ? ['./schema.ts'] : [],
  }))
);

module.exports = defineConfig([
  globalIgnores(['dist', 'build', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: 'index.tsx', from: 'dev' }] },
      ],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package; the type checker reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
]);
