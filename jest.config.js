const ES_MODULE_PACKAGES = [
  '(@?react-native|@?expo|@shopify|standard-navigation)',
  '(ofetch|destr|ufo|lucide-react-native)/',
].join('|');

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/app'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core free, so two cores would run every file in one slow process.
  maxWorkers: '100%',
  // With an empty cache, the first screen test compiles the whole app.
  testTimeout: 300_000,
};
