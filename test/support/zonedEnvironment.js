const { TestEnvironment } = require('jest-environment-node');

const HOME_ZONE = 'Europe/London';

/** Jest gives each test a copy of `process.env`, so only the environment can move the real zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = HOME_ZONE;
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = HOME_ZONE;
  }
};
