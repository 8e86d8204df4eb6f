import { screen } from '@testing-library/react-native';
import { buildReminder } from '../support/builders.js';
import { createTestServices } from '../support/createTestServices.js';
import { listRowTitles } from '../support/queries.js';
import { launchApp } from '../support/renderApp.jsx';
import { runAndSettle } from '../support/settleApp.js';
import { pressControl } from '../support/userActions.js';

let services;

beforeEach(async () => {
  services = await createTestServices({ reminders: [buildReminder()] });
});

test('the splash screen stays while the database opens', async () => {
  jest.spyOn(services, 'openDatabase').mockReturnValue(new Promise(jest.fn()));

  await launchApp(services);

  expect(services.systemUi.isSplashScreenVisible()).toBe(true);
});

test('the first screen hides the splash screen', async () => {
  await launchApp(services);

  expect(services.systemUi.isSplashScreenVisible()).toBe(false);
});

describe('when the database fails to open', () => {
  beforeEach(() => {
    jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('Disk is full'));
    return launchApp(services);
  });

  test('its error screen replaces the splash screen', () => {
    expect(screen.getByText('یادآوری‌ها باز نشد')).toBeOnTheScreen();
    expect(services.systemUi.isSplashScreenVisible()).toBe(false);
  });

  test('a retry shows the reminders', async () => {
    await pressControl('تلاش دوباره');

    expect(listRowTitles()).toEqual(['دارو']);
  });
});

describe('when a screen throws while rendering', () => {
  beforeEach(async () => {
    const { reminderStore } = await launchApp(services);
    // React logs the error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await runAndSettle(() => reminderStore.setState({ reminders: null }));
    logError.mockRestore();
  });

  test('the error is reported', () => {
    expect(services.crashReports).toMatchObject([{ context: { operation: 'render' } }]);
  });

  test('a retry shows the reminders', async () => {
    await pressControl('تلاش دوباره');

    expect(listRowTitles()).toEqual(['دارو']);
  });
});
