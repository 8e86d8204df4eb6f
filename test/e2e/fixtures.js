import { test as baseTest, expect } from '@playwright/test';
import { openApp } from './appDriver.js';

/** Opens the app for each test, and fails the test on a page error or a request off this host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(baseURL)) {
        problems.push(request.url());
      }
    });
    await openApp(page);

    await runTest(page);

    expect(problems).toEqual([]);
  },
});
