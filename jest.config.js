const onNode = (displayName, roots) => ({
  displayName,
  roots,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose)/)'],
});

export default {
  projects: [
    onNode('packages', ['<rootDir>/packages']),
    onNode('server', ['<rootDir>/apps/server']),
    onNode('tools', ['<rootDir>/tools']),
  ],
};
