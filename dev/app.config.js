const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

// Expo Go and the browser ignore native configuration, so only run-time fields are inherited.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  // Static rendering would bypass the entry point.
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
