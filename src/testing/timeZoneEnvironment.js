const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests a global `setTimeZone`. Jest hands them a copy of `process.env`, so only code outside
 * the sandbox can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.originalTimeZone;
  }
};
