const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
} = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  experiments: { ...experiments, typedRoutes: false },
};
