const onNode = (displayName, roots) => ({
  displayName,
  roots,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie|content-disposition|p-limit|yocto-queue)/)'],
});

export default {
  // Tests that make a database or start a worker need more than five seconds on a busy computer.
  testTimeout: 60_000,
  projects: [
    onNode('packages', ['<rootDir>/packages']),
    onNode('server', ['<rootDir>/apps/server']),
    onNode('tools', ['<rootDir>/tools']),
  ],
};
