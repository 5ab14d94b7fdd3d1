// Adds the `web` platform for the browser preview. Phone bundles resolve exactly as in a release.
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  'react-native/asset-registry': WEB_ASSET_REGISTRY,
  'react-native/Libraries/Image/AssetRegistry': WEB_ASSET_REGISTRY,
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, WEB_MODULE_NAMES[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['android', 'ios', 'native', 'web'], resolveRequest },
  serializer: {
    getPolyfills: options =>
      options.platform === 'web' ? [] : phoneConfig.serializer.getPolyfills(options),
  },
});
