import { help } from '../../src/shared/i18n/fa/help.js';
import { loadSamples, openApp, setClock, tapControl } from '../../test/e2e/appDriver.js';
import { denyNotifications, scrollDown } from './deviceControls.js';

async function pickRestoreFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'بازیابی از فایل');
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export const SECONDARY_FLOWS = {
  async captureCalendar(page, captureScreen) {
    await loadSamples(page);
    await tapControl(page, 'تقویم');
    await tapControl(page, /^شنبه ۱۹ دی/);
    await captureScreen('calendar');
    await tapControl(page, /^چهارشنبه ۱۶ دی/);
    await captureScreen('calendar-past-holiday');
    await tapControl(page, 'ماه بعد');
    await tapControl(page, /^پنجشنبه ۲۲ بهمن/);
    await captureScreen('calendar-holiday');
  },

  async captureEmptyCalendar(page, captureScreen) {
    await setClock(page, '2028-04-10T06:00:00.000Z');
    await tapControl(page, 'تقویم');
    await captureScreen('calendar-unknown-holidays');
  },

  async captureSettings(page, captureScreen) {
    await loadSamples(page);
    await tapControl(page, 'تنظیمات');
    await captureScreen('settings');
    await denyNotifications(page);
    await captureScreen('settings-denied');
    await tapControl(page, /^ساعت/);
    await tapControl(page, 'اعداد لاتین', 'radio');
    await scrollDown(page);
    await captureScreen('latin-digits-settings');
    await tapControl(page, 'بازگشت');
    await captureScreen('latin-digits-list');
    await tapControl(page, /^قرص فشار/);
    await captureScreen('latin-digits-detail');
  },

  async captureBackup(page, captureScreen) {
    await loadSamples(page);
    await tapControl(page, 'تنظیمات');
    await tapControl(page, 'پشتیبان‌گیری');
    await captureScreen('backup-notice');
    await tapControl(page, 'ساختن و ارسال فایل');
    const fileHandle = await page.waitForFunction(
      () => window.yadaneh.services.sharing.sharedFiles[0],
    );
    await captureScreen('backup-sent');
    const { text } = await fileHandle.jsonValue();
    await pickRestoreFile(page, text.slice(0, 200));
    await captureScreen('backup-refused');
    await tapControl(page, 'بازگشت به تنظیمات');
    await pickRestoreFile(page, text.replace('"id":"', '"id":"copy-'));
    await captureScreen('backup-restore-preview');
  },

  async captureHelp(page, captureScreen) {
    await tapControl(page, 'راهنما');
    await captureScreen('help');
    for (const [topicId, { title }] of Object.entries(help.topics)) {
      await tapControl(page, title);
      await captureScreen(`help-${topicId}`);
      await tapControl(page, 'بازگشت');
    }
  },

  async captureLargeText(page, captureScreen) {
    await openApp(page, { fontScale: 2 });
    await loadSamples(page);
    await captureScreen('large-text-list');
    for (const [name, label] of Object.entries({
      calendar: 'تقویم',
      settings: 'تنظیمات',
      help: 'راهنما',
    })) {
      await tapControl(page, label);
      await captureScreen(`large-text-${name}`);
      await tapControl(page, 'بازگشت');
    }
    await tapControl(page, /^زنگ به مادربزرگ/);
    await captureScreen('large-text-detail');
    await tapControl(page, 'تغییر زمان');
    await captureScreen('large-text-quick-edit');
    await tapControl(page, 'گزینه‌های بیشتر');
    await tapControl(page, /^تکرار/);
    await tapControl(page, 'روزهای هفته', 'radio');
    await scrollDown(page, 350);
    await captureScreen('large-text-editor');
  },

  async captureErrors(page, captureScreen) {
    await page.evaluate(() => window.yadaneh.reminderStore.setState({ reminders: null }));
    await captureScreen('error-render');
    await openApp(page, { fault: 'database' });
    await captureScreen('error-database');
  },
};
