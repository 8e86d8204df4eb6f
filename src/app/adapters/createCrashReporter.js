import { describeError } from './describeError.js';

const REQUEST_TIMEOUT_MS = 5000;

async function postReport({ endpoint, report, timeoutMs }) {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(report),
      credentials: 'omit',
      signal: abortController.signal,
    });
    if (!response.ok) throw new Error(`Crash endpoint responded with status ${response.status}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Without an `endpoint`, nothing is sent. */
export function createCrashReporter({ endpoint, appVersion, timeoutMs = REQUEST_TIMEOUT_MS }) {
  return {
    /**
     * Resolves to whether the report was delivered, and never rejects. `context` is sent as given,
     * so it must hold no user data.
     */
    async reportCrash(error, context) {
      if (!endpoint) return false;
      try {
        const report = { ...describeError(error), context, appVersion };
        const sendReport = () => postReport({ endpoint, report, timeoutMs });
        await sendReport().catch(sendReport);
        return true;
      } catch {
        // The report is dropped after one retry: a failure to report cannot itself be reported.
        return false;
      }
    },
  };
}
