const { version } = require('../package.json');

module.exports = {
  name: 'Fairtime',
  slug: 'fairtime-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
};
