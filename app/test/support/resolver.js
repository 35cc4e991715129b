const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// The worklets plugin cannot process bottom-sheet's CommonJS build.
const toEsBuild = request =>
  request === '@gorhom/bottom-sheet' ? `${request}/lib/module` : request;

module.exports = (request, options) =>
  resolveWorklets(toEsBuild(request), {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
