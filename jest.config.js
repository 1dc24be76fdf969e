const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@server/(.*)$': '<rootDir>/server/$1',
};

const nodeProject = (displayName, roots) => ({
  displayName,
  roots,
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject('logic', ['<rootDir>/src']), nodeProject('server', ['<rootDir>/server'])],
};
