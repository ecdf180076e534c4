import { availableParallelism } from 'node:os';

/** More workers could exceed PostgreSQL's default of 100 connections. */
const MAX_WORKERS = 6;

const SWC_OPTIONS = { target: 'es2022', transform: { react: { runtime: 'automatic' } } };
const SWC = ['@swc/jest', { jsc: SWC_OPTIONS }];
const SWC_WITH_JSX = ['@swc/jest', { jsc: { ...SWC_OPTIONS, parser: { syntax: 'ecmascript', jsx: true } } }];

/** Each read of a global otherwise crosses the sandbox's proxy, which makes numeric code several times slower. */
const sandboxInjectedGlobals = ['Math', 'Number', 'Object', 'Array'];

/** Large libraries in plain JavaScript and JSX. */
const LIBRARIES_WITHOUT_FLOW = [
  'expo-router/build',
  'react-native-screens/lib',
  'react-native-svg/lib',
  'react-native/Libraries/Renderer/implementations',
];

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
  transform: {
    // SWC is much faster than Babel, which is left with React Native's Flow sources and the small libraries.
    '^(?!.*node_modules).+\\.tsx?$': SWC,
    [`/node_modules/(${LIBRARIES_WITHOUT_FLOW.join('|')})/.+\\.js$`]: SWC_WITH_JSX,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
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
