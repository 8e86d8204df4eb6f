import { format } from 'node:util';
import { configureGlobal } from 'fast-check';

const DEFAULT_TIME_ZONE = 'Asia/Tehran';

configureGlobal({ seed: 1405 });
globalThis.setTimeZone(DEFAULT_TIME_ZONE);

let consoleMessages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => consoleMessages.push(format(...values));
}

afterEach(() => {
  globalThis.setTimeZone(DEFAULT_TIME_ZONE);
  const messages = consoleMessages;
  consoleMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
