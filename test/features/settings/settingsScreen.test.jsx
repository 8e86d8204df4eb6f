import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildReminder, DAILY } from '../../support/builders.js';
import { renderApp, restartApp } from '../../support/renderApp.jsx';
import { openQuickSheet, pickTime, pressControl, typeText } from '../../support/userActions.js';

let app;

beforeEach(async () => {
  app = await renderApp({ reminders: [buildReminder({ repeat: DAILY })] });
  await pressControl('تنظیمات');
});

async function addTypedReminder(text) {
  await pressControl('بازگشت');
  await openQuickSheet();
  await typeText('عنوان', text);
  await pressControl('ذخیره');
}

test('the status card shows the date to which alerts are scheduled', () => {
  expect(screen.getByText(/^تا ۱۸ اسفند ۱۴۰۵ زمان‌بندی شده است/)).toBeOnTheScreen();
});

test('a test notification reaches the tray', async () => {
  await pressControl('اعلان آزمایشی');

  expect(app.services.notifications.listDelivered()).toMatchObject([{ kind: 'test' }]);
});

test('links to the system pages that the platform has', async () => {
  const expectedPages = {
    ios: ['notifications'],
    android: ['notifications', 'exactAlarms', 'battery'],
  };

  for (const link of screen.getAllByLabelText(/^(تنظیمات اعلان گوشی|زنگ دقیق|مصرف باتری)$/)) {
    await pressControl(link.props.accessibilityLabel);
  }

  expect(app.services.linking.openedSettingsPages).toEqual(expectedPages[Platform.OS]);
});

test('a new default melody applies to new reminders only', async () => {
  await pressControl(/^صدای زنگ/);
  await pressControl('باران', 'radio');
  await pressControl('بازگشت');

  await addTypedReminder('خرید');

  expect(await app.readReminders()).toMatchObject([{ melodyId: 'santur' }, { melodyId: 'rain' }]);
});

test('the default time applies to a typed day', async () => {
  await pressControl(/^ساعت/);
  await pickTime('07:05');

  await addTypedReminder('فردا خرید');

  expect(app.listAlertTimes()[0]).toBe('1405/10/19 07:05');
});

test('the digit style applies at once to a screen beneath', async () => {
  await pressControl('اعداد لاتین', 'radio');
  await pressControl('بازگشت');

  expect(screen.getByText('شنبه 19 دی 1405')).toBeOnTheScreen();
});

test('the digit style rewrites pending alerts', async () => {
  await pressControl('اعداد لاتین', 'radio');

  expect(app.services.alertScheduler.listScheduled()[0].body).toBe('شنبه 19 دی 1405، ساعت 09:00');
});

test('the dark theme applies at once', async () => {
  await pressControl('تیره', 'radio');

  expect(screen.getByText('ظاهر')).toHaveStyle({ color: '#F7F4F1' });
});

test('the dark theme persists', async () => {
  await pressControl('تیره', 'radio');

  await restartApp(app);

  expect(screen.getByText('۱۸ دی ۱۴۰۵')).toHaveStyle({ color: '#F7F4F1' });
});

test('shows the app version', () => {
  expect(screen.getByText('یادانه، نسخهٔ ۱.۰.۰')).toBeOnTheScreen();
});
