import { screen } from '@testing-library/react-native';
import { buildReminder } from '../../support/builders.js';
import { listRowTitles, readText } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl } from '../../support/userActions.js';
import version1Backup from './version1Backup.json';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressControl('تنظیمات');
  return app;
}

function pickBackup({ services }, fields) {
  services.files.setPickedFile({
    name: 'backup.json',
    text: JSON.stringify({ ...version1Backup, ...fields }),
  });
  return pressControl('بازیابی از فایل');
}

describe('backup', () => {
  let sharing;

  beforeEach(async () => {
    ({ sharing } = (await renderSettings({ reminders: [buildReminder()] })).services);
    await pressControl('پشتیبان‌گیری');
  });

  test("says that the file holds contacts' numbers before sending it", () => {
    expect(screen.getByText(/شماره و ایمیل مخاطبان/)).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('sends the reminders as one file', async () => {
    await pressControl('ساختن و ارسال فایل');

    expect(sharing.sharedFiles.map(({ text }) => JSON.parse(text))).toMatchObject([
      { version: 1, reminders: [{ title: 'دارو' }] },
    ]);
  });

  test.each([
    ['sent', false, 'پشتیبان‌گیری، امروز'],
    ['cancelled', true, 'پشتیبان‌گیری'],
  ])('the row reflects a %s backup', async (_, shouldCancel, expectedLabel) => {
    sharing.setShouldCancel(shouldCancel);

    await pressControl('ساختن و ارسال فایل');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  let app;

  beforeEach(async () => {
    app = await renderSettings({ permission: { isGranted: false, canAskAgain: true } });
  });

  test('previews the counts before writing', async () => {
    await pickBackup(app);

    expect(readText(screen.root)).toContain('یادآوری تازه ۱ به‌روز می‌شود هیچ بدون تغییر هیچ');
    expect(await app.readReminders()).toEqual([]);
  });

  test('lists the restored reminders', async () => {
    await pickBackup(app);
    await pressControl('بازیابی یادآوری‌ها');
    await pressControl('بازگشت');

    expect(listRowTitles()).toEqual(['کلاس سه‌تار']);
  });

  test('asks for the notification permission', async () => {
    await pickBackup(app);
    await pressControl('بازیابی یادآوری‌ها');

    expect(app.services.notifications.getPromptCount()).toBe(1);
  });

  test.each([
    [{ format: 'other' }, /پشتیبان یادانه نیست/],
    [{ version: 2 }, /نسخهٔ تازه‌تری/],
    [
      { reminders: [{ ...version1Backup.reminders[0], title: '' }] },
      /^در یادآوری شمارهٔ ۱، مقدار «عنوان» درست نیست/,
    ],
  ])('names the cause of refusal %#', async (fields, expectedMessage) => {
    await pickBackup(app, fields);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a cancelled file picker opens no sheet', async () => {
    await pressControl('بازیابی از فایل');

    expect(screen.queryByLabelText('بستن')).toBeNull();
  });
});
