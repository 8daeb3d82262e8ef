// Packages that ship only ES modules, or React Native source, and so need compiling.
const untranspiled = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@shopify',
  '@lucide',
  'standard-navigation',
  'd3-.*',
  'internmap',
  'arktype',
  '@ark',
  'arkregex',
  'nanoid',
  'htmlparser2',
  'dom.*',
  'entities',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')})/)`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const swc = (parser, transform) => [
  '@swc/jest',
  { swcrc: false, jsc: { target: 'es2022', parser, transform } },
];

// The app keeps Expo's Babel preset. Its libraries are thousands of files, and SWC is far quicker.
function libraryTransforms(platform) {
  const asExpoDoes = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: `"${platform}"` } } },
  };
  const flow = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
  return {
    '/node_modules/(react-native|@react-native[^/]*)/.+\\.js$': swc(flow, asExpoDoes),
    '/node_modules/.+\\.m?jsx?$': swc({ syntax: 'ecmascript', jsx: true }, asExpoDoes),
    '/node_modules/.+\\.tsx?$': swc({ syntax: 'typescript' }, asExpoDoes),
  };
}

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
  transform: libraryTransforms(platform),
  // A microtask is no timer, and a module that keeps a fake one would outlive its test's clock.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/hermes.js',
    '<rootDir>/tests/support/native/fakes.tsx',
  ],
});

module.exports = {
  // With a cold cache, the first test that launches the app also compiles it.
  testTimeout: 180_000,
  // The bundlers run beside it.
  maxWorkers: '50%',
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/tests/core/**/*.test.ts'],
      // Compiled for Node: the phone's transforms would make the property tests crawl.
      transform: { '\\.m?[jt]s$': swc({ syntax: 'typescript' }) },
      setupFilesAfterEnv: ['<rootDir>/tests/support/hermes.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
