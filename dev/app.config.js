const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// Expo Go and the browser preview read only these fields; native builds use the root's config.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  web: { favicon: '../assets/favicon.png' },
};
