const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, so this chains Reanimated's and the preset's. */
module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(request, {
    ...options,
    defaultResolver: (chainedRequest, chainedOptions) =>
      resolveWithPreset(chainedRequest, {
        ...chainedOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
