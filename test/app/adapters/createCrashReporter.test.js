import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createCrashReporter } from '../../../src/app/adapters/createCrashReporter.js';

const ERROR = new RangeError('Cannot save «قسط وام»\n09120001234');
const CONTEXT = { operation: 'saveReminder' };
const SHORT_TIMEOUT_MS = 1000;

const acceptReport = (response) => response.writeHead(204).end();
const refuseReport = (response) => response.writeHead(503).end();
const resetConnection = (response) => response.destroy();
const leavePending = () => {};

let server;
let endpoint;
let requests;
let responseHandlers;

function reportCrash({ context = CONTEXT, ...options } = {}) {
  const reporter = createCrashReporter({ endpoint, appVersion: '1.2.3', ...options });
  return reporter.reportCrash(ERROR, context);
}

async function stopServer() {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch');
  requests = [];
  responseHandlers = [];
  server = createServer(async (request, response) => {
    const handleResponse = responseHandlers.shift() ?? acceptReport;
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    handleResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpoint = `http://127.0.0.1:${server.address().port}/crashes`;
});

afterEach(async () => {
  jest.restoreAllMocks();
  if (server.listening) await stopServer();
});

test('posts one JSON request to the endpoint', async () => {
  expect(await reportCrash()).toBe(true);
  expect(requests).toMatchObject([
    { method: 'POST', url: '/crashes', headers: { 'content-type': 'application/json' } },
  ]);
});

test('sends the name, the frames, the context and the app version', async () => {
  await reportCrash();

  expect(JSON.parse(requests[0].body)).toEqual({
    name: 'RangeError',
    frames: expect.arrayContaining([expect.stringContaining('createCrashReporter.test.js')]),
    context: CONTEXT,
    appVersion: '1.2.3',
  });
});

test('sends no part of the message', async () => {
  await reportCrash();

  expect(requests[0].body).not.toMatch(/Cannot save|قسط|09120001234/);
});

test.each([undefined, ''])('sends nothing when the endpoint is %p', async (missingEndpoint) => {
  expect(await reportCrash({ endpoint: missingEndpoint })).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

describe.each([
  ['refuses the report', refuseReport],
  ['resets the connection', resetConnection],
  ['does not respond within the timeout', leavePending],
])('when the server %s', (_failure, failRequest) => {
  test('delivers the report with a retry', async () => {
    responseHandlers = [failRequest, acceptReport];

    expect(await reportCrash({ timeoutMs: SHORT_TIMEOUT_MS })).toBe(true);
    expect(requests[1].body).toBe(requests[0].body);
  });

  test('drops the report after one retry', async () => {
    responseHandlers = [failRequest, failRequest];

    expect(await reportCrash({ timeoutMs: SHORT_TIMEOUT_MS })).toBe(false);
    expect(fetch).toHaveBeenCalledTimes(2);
  });
});

test('drops the report after one retry when the server is down', async () => {
  await stopServer();

  expect(await reportCrash()).toBe(false);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('resolves when the context cannot be serialized', async () => {
  const context = {};
  context.self = context;

  expect(await reportCrash({ context })).toBe(false);
});
