const expoPreset = (platform) => require(`jest-expo/${platform}/jest-preset`);

// Packages that ship only ES modules, or React Native source, and so need Babel.
const untranspiled = [
  '.*react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  'standard-navigation',
  'sonner-native',
  'victory-native',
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

const phone = (platform) => {
  const preset = expoPreset(platform);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/**/*.test.ts?(x)'],
    transform: { '\\.mjs$': babel },
    testEnvironment: '<rootDir>/tests/support/native/environment.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/hermes.js',
      '<rootDir>/tests/support/native/fakes.tsx',
    ],
  };
};

module.exports = {
  // With a cold cache, the first test that launches the app also compiles it, chart engine and all.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/tests/core/**/*.test.ts'],
      // Compiled for Node: the phone's transforms would make the property tests crawl.
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/tests/support/hermes.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
