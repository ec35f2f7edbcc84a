const releaseConfig = require('../app.config.js');

// The release's config, with its asset paths seen from this folder.
module.exports = (context) =>
  JSON.parse(JSON.stringify(releaseConfig(context)).replaceAll('"./src/', '"../src/'));
