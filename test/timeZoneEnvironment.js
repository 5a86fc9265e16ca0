const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

const DEFAULT_TIME_ZONE = 'UTC';

/** A test gets a copy of `process.env`, so only its environment can change the time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = DEFAULT_TIME_ZONE;
    }
  }
};
