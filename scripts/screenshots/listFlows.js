import {
  dragTouch,
  getControl,
  loadSamples,
  setClock,
  tapControl,
  typeText,
} from '../../test/e2e/appDriver.js';
import { denyNotifications, scrollDown } from './deviceControls.js';

export const LIST_FLOWS = {
  async captureQuickAdd(page, captureScreen) {
    await captureScreen('list-empty');
    await tapControl(page, 'یادآوری سریع');
    await captureScreen('quick-add');
    await dragTouch(getControl(page, 'روز', 'slider'), { deltaY: 60 });
    await tapControl(page, 'ذخیره');
    await captureScreen('quick-add-errors');
    await typeText(page, 'عنوان', 'پنجم هر ماه قسط وام ۳۶ بار');
    await captureScreen('quick-add-repeat');
    await page.touchscreen.tap(160, 12);
    await captureScreen('quick-add-discard');
  },

  async captureList(page, captureScreen) {
    await loadSamples(page);
    await captureScreen('list');
    await tapControl(page, 'یادآوری تازه');
    await typeText(page, 'عنوان', 'فردا ساعت ۵ عصر دندان‌پزشکی');
    await captureScreen('quick-add-parsed');
    await tapControl(page, 'ذخیره');
    await captureScreen('list-saved');
    await dragTouch(getControl(page, /^زنگ به مادربزرگ/), { deltaX: -150 });
    await captureScreen('list-swipe');
    await page.getByLabel('ویرایش', { exact: true }).nth(1).tap();
    await captureScreen('quick-edit');
  },

  async captureOverdue(page, captureScreen) {
    await loadSamples(page);
    await tapControl(page, 'تمام‌شده', 'radio');
    await captureScreen('list-filter-empty');
    await tapControl(page, 'همه', 'radio');
    await setClock(page, '2027-01-09T09:30:00.000Z');
    await denyNotifications(page);
    await captureScreen('list-overdue');
    await tapControl(page, 'تعویق');
    await captureScreen('list-snooze-choices');
    await tapControl(page, 'یک ساعت بعد');
    await tapControl(page, 'انجام شد');
    await captureScreen('list-snoozed');
    await setClock(page, '2027-01-09T11:00:00.000Z');
    await tapControl(page, 'تمام‌شده', 'radio');
    await tapControl(page, /^زنگ به مادربزرگ/);
    await captureScreen('detail-finished');
    await tapControl(page, 'بازگشت');
    await tapControl(page, 'همه', 'radio');
    await scrollDown(page);
    await tapControl(page, /^تمام‌شده‌ها/);
    await scrollDown(page);
    await captureScreen('list-finished');
    await tapControl(page, /مادربزرگ/, 'switch');
    await captureScreen('quick-edit-finished');
  },

  async captureSearch(page, captureScreen) {
    await loadSamples(page);
    await tapControl(page, 'جست‌وجو');
    await typeText(page, /یادداشت/, 'سارا');
    await captureScreen('search');
    await typeText(page, /یادداشت/, 'گذرنامه');
    await captureScreen('search-no-result');
  },
};
