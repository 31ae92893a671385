const { TestEnvironment } = require('jest-environment-node');

/**
 * Provides the global `setTimeZone`. A test's `process.env` is a copy, so only an environment can
 * assign the `TZ` that `Date` reads.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
