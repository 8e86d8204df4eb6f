import { screen } from '@testing-library/react-native';
import { buildReminder, DAILY } from '../support/builders.js';
import { launchApp, renderApp } from '../support/renderApp.jsx';
import { runAndSettle } from '../support/settleApp.js';
import { fillNewEditor, pressControl, typeText } from '../support/userActions.js';

let app;

beforeEach(async () => {
  app = await renderApp({ reminders: [buildReminder({ repeat: DAILY })] });
  await app.advanceClockTo('1405/10/19 09:00');
});

function respondToAlert(action) {
  const { notifications } = app.services;
  return notifications.respondToAlert(notifications.listDelivered()[0].notificationId, action);
}

test('a tap opens the detail screen', async () => {
  await runAndSettle(() => respondToAlert('open'));

  expect(screen.getByText('جزئیات')).toBeOnTheScreen();
});

describe('a tap that launches the app', () => {
  beforeEach(async () => {
    app.endProcess();
    await respondToAlert('open');
    await launchApp(app.services);
  });

  test('opens the detail screen', () => {
    expect(screen.getByText('جزئیات')).toBeOnTheScreen();
  });

  test('has the list behind it', async () => {
    await pressControl('بازگشت');

    expect(screen.getByLabelText('یادآوری تازه')).toBeOnTheScreen();
  });
});

test('a tap during editing keeps the draft', async () => {
  await fillNewEditor({ title: 'نیمه‌کاره' });

  await runAndSettle(() => respondToAlert('open'));
  await pressControl('بازگشت');

  expect(screen.getByLabelText('عنوان')).toHaveDisplayValue('نیمه‌کاره');
});

test("a tap keeps the text of the calendar's quick sheet", async () => {
  await pressControl('تقویم');
  await pressControl('یادآوری تازه در این روز');
  await typeText('عنوان', 'نیمه‌کاره');

  await runAndSettle(() => respondToAlert('open'));
  await pressControl('بازگشت');

  expect(screen.getByLabelText('عنوان')).toHaveDisplayValue('نیمه‌کاره');
});

test("Snooze on the notification shows on the reminder's row", async () => {
  await runAndSettle(() => respondToAlert('snooze'));

  expect(screen.getByText('تعویق تا ۰۹:۱۰')).toBeOnTheScreen();
});
