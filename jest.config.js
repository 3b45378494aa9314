const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/acceptance/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModuleMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/testingLibrary.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyStylesheet.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

const nodeTransform = {
  '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'], caller: { isServer: true } }],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.ts', '<rootDir>/test/config/*.test.ts'],
      transform: nodeTransform,
    },
    {
      displayName: 'audio',
      testMatch: ['<rootDir>/test/audio/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/setup/audioEnvironment.js',
      transform: nodeTransform,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...createPlatformProject('android'),
      displayName: 'stress',
      testMatch: ['<rootDir>/test/stress/*.test.tsx'],
    },
  ],
};
