const upstream = require('@expo/metro-config/babel-transformer');

// The transformer looks for babel.config.js in Metro's projectRoot only.
const addBabelConfig = options => ({
  ...options,
  extendsBabelConfigPath: require.resolve('./babel.config'),
});

module.exports = {
  transform: ({ options, ...input }) =>
    upstream.transform({ ...input, options: addBabelConfig(options) }),
  getCacheKey: options => upstream.getCacheKey(addBabelConfig(options)),
};
