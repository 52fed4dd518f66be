const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const { releaseServerAddress } = tsx.require('./native/serverAddress.ts', __filename);

const defaults = getDefaultConfig(__dirname);
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

const config = {
  ...defaults,
  // The address is compiled into index.js, so a cached copy would keep the previous one.
  cacheVersion: `${defaults.cacheVersion} ${serverUrl}`,
  server: {
    ...defaults.server,
    // Expo's loader of split bundles works only under `expo start`, so import() would reject.
    rewriteRequestUrl: url =>
      defaults.server.rewriteRequestUrl(url).replace('lazy=true', 'lazy=false'),
  },
  transformer: {
    ...defaults.transformer,
    // Xcode and Gradle both bundle through here, so a wrong address stops either release build.
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev) releaseServerAddress(serverUrl);
      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
