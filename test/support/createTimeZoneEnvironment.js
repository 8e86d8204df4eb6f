/** Extends a Jest environment with a global `setTimeZone`; a test's `process.env` is only a copy. */
module.exports = function createTimeZoneEnvironment(BaseEnvironment) {
  return class TimeZoneEnvironment extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }
  };
};
