module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: {
      // Rewrites Paper's named imports so that unused components are not bundled.
      plugins: ['react-native-paper/babel'],
    },
  },
};
