const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const repository = path.resolve(__dirname, '..');
const packages = path.join(repository, 'node_modules');
const NATIVE_STACK = path.join('@react-navigation', 'native-stack');

function resolveRequest(context, name, platform) {
  if (platform !== 'windows') return context.resolveRequest(context, name, platform);
  // Windows has no views for react-native-screens, so it takes native-stack's plain JavaScript one.
  const plain = name.startsWith('.') && context.originModulePath.includes(NATIVE_STACK);
  const request = name.replace(/^react-native(?=\/|$)/, 'react-native-windows');
  return context.resolveRequest({...context, preferNativePlatform: !plain}, request, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Checkouts share one cache folder, and what is cached holds absolute paths.
  cacheVersion: repository,
  watchFolders: [packages, path.join(repository, 'core')],
  resolver: {
    resolveRequest,
    // Visual Studio locks the files that it is writing.
    blockList: [/[/\\]app[/\\]windows[/\\].*/, /react-native-windows[/\\](build|target)[/\\].*/],
  },
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.cjs'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
