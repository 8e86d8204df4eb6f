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

module.exports = { projects: [logicProject] };
