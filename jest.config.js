const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom/portal',
  'nanoid',
  'sonner-native',
  'clipper2-ts',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
    // Tabs, toasts and animations set timers. A real one would fire outside `act`, or after its test.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    moduleNameMapper: {
      ...PATH_ALIASES,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The source that Metro bundles. The prebuilt copy's callbacks don't compile to worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns,
  };
}

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// The catalog compiler, the config plugins and the scripts run in Node, without a phone preset.
const buildProject = {
  displayName: 'build',
  testMatch: ['<rootDir>/{catalog,plugins,scripts}/**/*.test.ts'],
  moduleNameMapper: PATH_ALIASES,
  transformIgnorePatterns,
};

module.exports = {
  projects: [createProject('ios'), createProject('android'), buildProject],
  // With an empty cache, transforming React Native counts against the first test of a file.
  testTimeout: 180_000,
};
