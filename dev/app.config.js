const { name, slug, scheme, userInterfaceStyle, backgroundColor } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
