module.exports = function withAndroidBlocking(config) {
  return config;
};
