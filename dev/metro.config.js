const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Metro calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  let resolve;
  let reject;
  const promise = new Promise((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
};

// A lazy bundle from outside this directory has a `/../` address, which a phone
// requests without the `..`. So `import()` must resolve within the main bundle.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
