const resolve = require('./resolver');
const { isUnused } = require('../../unusedModules');

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module');

/** Leaves out what the phones' bundles leave out, so that a call into it fails here first. */
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isUnused(file, { web: false, dev: true }) ? EMPTY : file;
};
