const { dirname } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Fonts live in the hoisted node_modules. An asset outside projectRoot gets
  // a path with "..", which Metro's server does not resolve.
  projectRoot: dirname(__dirname),
  transformer: {
    babelTransformerPath: require.resolve('./metro.transformer.config'),
  },
});
