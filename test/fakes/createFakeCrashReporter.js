/** Each item of `reports` is `{ error, context }`, so that a failing test shows the message. */
export function createFakeCrashReporter() {
  const reports = [];
  return {
    async reportCrash(error, context) {
      reports.push({ error, context });
    },

    reports,
  };
}
