module.exports = function withIosScreenTime(config) {
  return config;
};
