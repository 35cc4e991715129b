module.exports = {
  // The React Native CLI does not tell the preset that the engine is Hermes.
  presets: [
    ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }],
  ],
  env: {
    production: {
      // Rewrites Paper's named imports so that unused components are not bundled.
      plugins: ['react-native-paper/babel'],
    },
  },
};
