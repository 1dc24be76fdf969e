const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@server/(.*)$': '<rootDir>/server/$1',
};

/** Packages that give a phone's bundler their source. Each is the start of a name. */
const phoneSources = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const esmOnly = ['hucre', 'ensure-string', '@exodus'];

const nodeProject = (displayName, roots) => ({
  displayName,
  roots,
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.(tsx?|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly.join('|')}))`],
  moduleNameMapper,
});

const phoneProject = (displayName) => ({
  displayName,
  preset: `jest-expo/${displayName}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/phone/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...phoneSources, ...esmOnly].join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('logic', ['<rootDir>/src']),
    nodeProject('server', ['<rootDir>/server']),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
