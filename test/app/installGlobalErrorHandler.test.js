import { installGlobalErrorHandler } from '../../src/app/installGlobalErrorHandler.js';

const ERROR = new Error('Uncaught');

/** Installs the handler with a `reportCrash` that resolves after `deliveryMs`. */
function setUpHandler({ deliveryMs }) {
  const previousHandler = jest.fn();
  let globalHandler = previousHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
      globalHandler = handler;
    },
  };
  globalThis.__DEV__ = false;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const reportCrash = jest.fn(() => new Promise((resolve) => setTimeout(resolve, deliveryMs)));
  installGlobalErrorHandler(reportCrash);
  return { handleError: globalHandler, previousHandler, reportCrash };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test.each([true, false])('reports an error whose isFatal is %s', (isFatal) => {
  const { handleError, reportCrash } = setUpHandler({ deliveryMs: 300 });

  handleError(ERROR, isFatal);

  expect(reportCrash).toHaveBeenCalledWith(ERROR, { operation: 'handleGlobalError', isFatal });
});

test('passes a non-fatal error on without waiting for the report', () => {
  const { handleError, previousHandler } = setUpHandler({ deliveryMs: 300 });

  handleError(ERROR, false);

  expect(previousHandler).toHaveBeenCalledWith(ERROR, false);
});

test.each([
  ['once the report is delivered', { deliveryMs: 300, expectedDelayMs: 300 }],
  ['after 2 seconds when delivery is slower', { deliveryMs: 10_000, expectedDelayMs: 2000 }],
])('passes a fatal error on %s', async (_description, { deliveryMs, expectedDelayMs }) => {
  const { handleError, previousHandler } = setUpHandler({ deliveryMs });

  handleError(ERROR, true);

  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(previousHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(previousHandler.mock.calls).toEqual([[ERROR, true]]);
});

test('reports an unhandled rejection in a release build', () => {
  const { reportCrash } = setUpHandler({ deliveryMs: 300 });
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, ERROR);

  expect(reportCrash).toHaveBeenCalledWith(ERROR, { operation: 'handleRejection' });
});
