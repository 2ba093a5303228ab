const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Skia calls Reanimated optional, yet its video hook needs it at import and would throw on a
// phone. The hook's web version doesn't. test/build/bundles.test.ts holds this.
config.resolver.resolveRequest = (context, name, platform) => {
  const isVideoHook =
    name === './useVideoLoading' && context.originModulePath.includes('react-native-skia');
  return context.resolveRequest(context, isVideoHook ? './useVideoLoading.web' : name, platform);
};

module.exports = config;
