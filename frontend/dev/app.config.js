const { expo } = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
const baseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...baseConfig,
  platforms: [...baseConfig.platforms, 'web'],
  web: { output: 'single', favicon: baseConfig.icon },
};
