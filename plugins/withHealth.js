module.exports = function withHealth(config) {
  return config;
};
