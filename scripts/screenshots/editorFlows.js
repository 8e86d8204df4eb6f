import { getControl, loadSamples, tapControl, typeText } from '../../test/e2e/appDriver.js';
import { callService, scrollDown } from './deviceControls.js';

const LONG_TITLE = 'تمدید قرارداد اجاره و گرفتن کد رهگیری از بنگاه '.repeat(3).slice(0, 100);
const LONG_NOTE = 'مدارک، کپی شناسنامه و فایل PDF قرارداد را همراه ببر. '.repeat(40).slice(0, 2000);

async function openNewEditor(page) {
  await tapControl(page, /^یادآوری (سریع|تازه)$/);
  await tapControl(page, 'گزینه‌های بیشتر');
  await getControl(page, /^تکرار/).waitFor();
}

async function openSampleDetail(page) {
  await loadSamples(page);
  await tapControl(page, /^کلاس سه‌تار/);
}

async function reloadContacts(page, methodName, argument) {
  await callService(page, 'contacts', methodName, argument);
  await callService(page, 'appState', 'enterForeground');
}

export const EDITOR_FLOWS = {
  async captureDetail(page, captureScreen) {
    await openSampleDetail(page);
    await captureScreen('detail');
    await tapControl(page, 'حذف');
    await captureScreen('detail-delete');
    await tapControl(page, 'انصراف');
    await tapControl(page, /کلاس/, 'switch');
    await captureScreen('detail-paused');
    await tapControl(page, /کلاس/, 'switch');
    await tapControl(page, 'استاد راد');
    await captureScreen('detail-contact');
    await callService(page, 'linking', 'setCanOpenUrls', false);
    await tapControl(page, /^تماس/);
    await captureScreen('detail-no-dialer');
    await page.touchscreen.tap(160, 12);
    await tapControl(page, 'رد کردن این نوبت');
    await scrollDown(page, 420);
    await captureScreen('detail-skipped');
    await tapControl(page, 'تغییر زمان');
    await captureScreen('quick-edit-repeating');
  },

  async captureEditor(page, captureScreen) {
    await openSampleDetail(page);
    await tapControl(page, 'ویرایش');
    await captureScreen('editor');
    await tapControl(page, /^شروع/);
    await captureScreen('editor-start');
    await tapControl(page, /^تکرار/);
    await captureScreen('editor-weekdays');
    await tapControl(page, 'چندمین روز هفته در ماه', 'radio');
    await captureScreen('editor-nth-weekday');
    await tapControl(page, 'ماهانه', 'radio');
    await captureScreen('editor-monthly');
    await tapControl(page, /^پایان/);
    await tapControl(page, 'تا یک تاریخ', 'radio');
    await captureScreen('editor-end-date');
    await tapControl(page, 'پس از چند بار', 'radio');
    await captureScreen('editor-end-count');
    await tapControl(page, /^یادآوری زودتر/);
    await tapControl(page, '۳ روز', 'checkbox');
    await tapControl(page, 'دلخواه');
    await captureScreen('editor-advance');
    await tapControl(page, /^صدای زنگ/);
    await tapControl(page, 'پخش باران');
    await captureScreen('melodies');
  },

  async captureEditorErrors(page, captureScreen) {
    await openNewEditor(page);
    await captureScreen('editor-blank');
    await tapControl(page, /^تکرار/);
    await tapControl(page, 'روزانه', 'radio');
    await typeText(page, 'فاصلهٔ تکرار', '۱۲۰');
    await tapControl(page, 'ذخیره');
    await captureScreen('editor-errors');
    await typeText(page, 'فاصلهٔ تکرار', '۲');
    await typeText(page, 'عنوان', 'آب دادن به گلدان‌ها');
    await page.evaluate(() => {
      window.yadaneh.database.runTransaction = () => Promise.reject(new Error('Disk is full'));
    });
    await tapControl(page, 'ذخیره');
    await captureScreen('editor-save-failed');
  },

  async captureLongText(page, captureScreen) {
    await openNewEditor(page);
    await typeText(page, 'عنوان', 'Renew the VPS (Berlin)!');
    await tapControl(page, 'ذخیره');
    await openNewEditor(page);
    await typeText(page, 'عنوان', LONG_TITLE);
    await typeText(page, 'یادداشت', LONG_NOTE);
    await captureScreen('long-text-editor');
    await tapControl(page, 'ذخیره');
    await captureScreen('long-text-list');
    await tapControl(page, /^تمدید قرارداد/);
    await captureScreen('long-text-detail');
  },

  async captureTagger(page, captureScreen) {
    await openNewEditor(page);
    await tapControl(page, 'افزودن مخاطب');
    await tapControl(page, /^استاد راد/, 'checkbox');
    await tapControl(page, /^درمانگاه/, 'checkbox');
    await captureScreen('tagger');
    await reloadContacts(page, 'setPermission', { status: 'limited' });
    await captureScreen('tagger-limited');
    await typeText(page, /نام یا شماره/, 'کیوان');
    await captureScreen('tagger-no-match');
    await reloadContacts(page, 'setPermission', { status: 'denied' });
    await captureScreen('tagger-denied');
    await reloadContacts(page, 'setPermission', { status: 'granted' });
    await reloadContacts(page, 'setContacts', []);
    await captureScreen('tagger-empty');
    await reloadContacts(page, 'setContacts', null);
    await captureScreen('tagger-failed');
    await tapControl(page, 'بازگشت به یادداشت');
    await page.evaluate(() => {
      window.yadaneh.services.contacts.listContacts = () => new Promise(() => {});
    });
    await tapControl(page, 'افزودن مخاطب');
    await captureScreen('tagger-loading');
  },
};
