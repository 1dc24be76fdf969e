const expo = require('eslint-config-expo/flat');

/** Each folder, and the folders besides itself that it may import. */
const layers = {
  'src/core': [],
  'src/i18n': ['src/core'],
  'src/services': ['src/core'],
  'src/store': ['src/services', 'src/core'],
  'src/ui': ['src/core', 'src/i18n'],
  'src/providers': ['src/store', 'src/services', 'src/core'],
  'src/hooks': ['src/providers', 'src/store', 'src/services', 'src/core'],
  server: ['src/core'],
};
layers['src/features'] = Object.keys(layers).filter((folder) => folder !== 'server');
layers.app = [...layers['src/features'], 'src/features'];

const folders = [...Object.keys(layers), 'src/testing', 'scripts', 'e2e', 'bench'];
const zones = Object.entries(layers).map(([target, allowed]) => ({
  target,
  from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
}));

module.exports = [
  { ignores: ['dist', '.expo', 'android', 'ios', 'coverage', 'test-results', 'playwright-report'] },
  ...expo,
  {
    files: ['{app,src,server}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{core,i18n}/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|@?react|@?expo)', message: 'This folder runs anywhere.' }] },
      ],
    },
  },
  {
    // The benchmark installs its own peers.
    files: ['bench/contenders/*'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@nozbe/', '^rxdb/'] }] },
  },
  {
    // Node and browsers have these, so no test would notice that a phone's engine does not.
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '**/*.web.*', 'src/testing/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'crypto' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((missing) => ({ ...missing, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
          '[object.callee.property.name="matchAll"]',
        ].map((iterator) => ({
          selector: `MemberExpression${iterator}[property.name!="next"]`,
          message: 'Hermes lacks the iterator helpers. Spread it into an array first.',
        })),
      ],
    },
  },
  {
    // The compiler checks these, without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
];
