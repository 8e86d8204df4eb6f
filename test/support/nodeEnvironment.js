const { TestEnvironment } = require('jest-environment-node');
const createTimeZoneEnvironment = require('./createTimeZoneEnvironment.js');

module.exports = createTimeZoneEnvironment(TestEnvironment);
