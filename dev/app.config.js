require('tsx/cjs');

const { name, slug, version, scheme, userInterfaceStyle, extra } =
  require('../app.config.ts').default;

// Native settings belong to the development build, which is made from the root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
