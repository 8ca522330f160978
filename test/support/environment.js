const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Exposes `setTimeZone(name)` to tests and resets the zone before each test. A test cannot set
 * `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') setTimeZone(DEFAULT_TIME_ZONE);
  }
};

function setTimeZone(name) {
  process.env.TZ = name;
}
