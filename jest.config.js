import { availableParallelism } from 'node:os';

/** More workers could exceed PostgreSQL's default of 100 connections. */
const MAX_WORKERS = 6;

const SWC_OPTIONS = { target: 'es2022', transform: { react: { runtime: 'automatic' } } };
const SWC = ['@swc/jest', { jsc: SWC_OPTIONS }];
const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };
const SWC_WITH_FLOW = ['@swc/jest', { jsc: { ...SWC_OPTIONS, parser: FLOW_PARSER } }];

/** Each read of a global otherwise crosses the sandbox's proxy, which makes numeric code several times slower. */
const sandboxInjectedGlobals = ['Math', 'Number', 'Object', 'Array'];

const onNode = (displayName, roots) => ({
  displayName,
  roots,
  sandboxInjectedGlobals,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': SWC },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|cookie|content-disposition|p-limit|yocto-queue)/)'],
});

/** The device adapters, the screens and the code that reads `Platform`. The app's other tests run under iOS only. */
const PLATFORM_DEPENDENT_TESTS = [
  '**/platform/**/*.test.ts',
  '**/{device,packs,pick-file,screens,paywall,reminders,coach,rich-text,figure-view}.test.{ts,tsx}',
];

const onPhone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'apps/mobile',
  testMatch,
  sandboxInjectedGlobals,
  // Several times faster than the preset's Babel. The journeys and the exported bundles go through Babel.
  transform: { '\\.tsx?$': SWC, '\\.jsx?$': SWC_WITH_FLOW },
  // The builds that these offer to phones are ES modules, which Jest cannot load.
  moduleNameMapper: {
    '^lucide-react-native/(.*)': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/$1.js',
    '^yaml$': '<rootDir>/../../node_modules/yaml/dist/index.js',
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/setup.js'],
});

export default {
  // Tests that make a database or start a worker need more than five seconds on a busy computer.
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core computer.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  projects: [
    onNode('packages', ['<rootDir>/packages']),
    { ...onNode('server', ['<rootDir>/apps/server']), globalSetup: '<rootDir>/apps/server/test/global-setup.ts' },
    onNode('tools', ['<rootDir>/tools']),
    onPhone('ios', ['**/*.test.{ts,tsx}']),
    onPhone('android', PLATFORM_DEPENDENT_TESTS),
  ],
};
