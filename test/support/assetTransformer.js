const path = require('node:path');

// Turns an asset import into the asset's file name.
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
