const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const createTimeZoneEnvironment = require('./createTimeZoneEnvironment.js');

module.exports = createTimeZoneEnvironment(ReactNativeEnvironment);
