const createCacheKeyFunction =
  require('@jest/create-cache-key-function').default;
const {createTransformer} = require('babel-jest');

/**
 * babel-jest includes the whole project configuration in its cache key, which
 * would transform React Native once per Jest project. This key depends only on
 * the source file, the Babel configuration and the Babel plugin versions.
 */
module.exports = {
  ...createTransformer(),
  getCacheKey: createCacheKeyFunction([
    require.resolve('../../../babel.config.js'),
    require.resolve('@react-native/babel-preset/package.json'),
    require.resolve('react-native-worklets/package.json'),
  ]),
};
