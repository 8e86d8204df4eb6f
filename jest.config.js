// `*.test.js` runs once in plain Node; `*.test.jsx` renders on both the iOS and Android presets.
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
    '\\.wav$': '<rootDir>/test/support/assetTransformer.js',
  },
  transformIgnorePatterns: ['/node_modules/(?!nanoid/)'],
};

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'lottie-react-native',
];

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.jsx'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.jsx$'],
    testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setUpTests.js',
      '<rootDir>/test/support/setUpRenderedTests.js',
    ],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/support/SvgStub.jsx',
      '/global\\.css$': '<rootDir>/test/support/registerNativeStyles.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The CommonJS builds of these crash under NativeWind's Babel plugin.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/compileNativeStyles.js',
  // A file's first render compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
  // Each rendered test file leaves about 100 MB on its worker's heap.
  workerIdleMemoryLimit: '800MB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
