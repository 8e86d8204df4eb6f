const createMetroConfig = require('./scripts/createMetroConfig.js');

module.exports = createMetroConfig(__dirname);
