const resolveLikeReactNative = require('@react-native/jest-preset/jest/resolver');

/** Worklets runs animations in plain JavaScript when its `.native` files are passed over. */
module.exports = (request, options) => {
  const plain = /react-native-worklets/.test(options.basedir + request);
  const extensions = options.extensions?.filter(name => !plain || !name.includes('native'));
  return resolveLikeReactNative(request, { ...options, extensions });
};
