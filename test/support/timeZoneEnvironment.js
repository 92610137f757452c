const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file `setTimeZone(name)`. A test's own `process.env` is a copy, so assigning `TZ`
 * there does not reach Node.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
