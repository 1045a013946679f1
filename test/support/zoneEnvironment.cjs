const { TestEnvironment } = require('jest-environment-node');

// A test only sees a copy of process.env, so the zone has to be changed from out here.
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
