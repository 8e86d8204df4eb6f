const FATAL_REPORT_TIMEOUT_MS = 2000;

async function waitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]);
  clearTimeout(timeoutId);
}

/** Reports every uncaught error, then passes it to React Native's own handler. */
export function installGlobalErrorHandler(reportCrash) {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const delivery = reportCrash(error, { operation: 'handleGlobalError', isFatal });
    // In a release build `previousHandler` ends the process, and with it any request in flight.
    if (isFatal) await waitWithTimeout(delivery, FATAL_REPORT_TIMEOUT_MS);
    previousHandler(error, isFatal);
  });
  // React Native tracks unhandled rejections only in a development build.
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => reportCrash(error, { operation: 'handleRejection' }),
    });
  }
}
