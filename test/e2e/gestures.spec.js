import { expect } from '@playwright/test';
import { dragTouch, getControl, getVisibleText, loadSamples, tapControl } from './appDriver.js';
import { test } from './fixtures.js';

test('a dragged wheel snaps to the nearest row', async ({ page }) => {
  await tapControl(page, 'یادآوری سریع');

  await dragTouch(getControl(page, 'روز', 'slider'), { deltaY: -105 });

  await expect(getVisibleText(page, 'یکشنبه ۲۰ دی ۱۴۰۵، ساعت ۱۵:۰۰')).toBeVisible();
});

test('a tap above minute 00 wraps to 59, with a haptic tick', async ({ page }) => {
  await tapControl(page, 'یادآوری سریع');

  await getControl(page, 'دقیقه', 'slider').tap({ position: { x: 20, y: 60 } });

  await expect(getVisibleText(page, 'ساعت ۱۵:۵۹')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.yadaneh.services.haptics.getFeedbackCount()))
    .toBe(1);
});

test('a swipe on a row reveals its delete button', async ({ page }) => {
  await loadSamples(page);

  await dragTouch(getControl(page, /^قرص فشار/), { deltaX: -150 });
  await page.getByLabel('حذف', { exact: true }).first().tap();

  await expect(getVisibleText(page, '«قرص فشار» حذف شود؟')).toBeVisible();
});

test('a long press on "+" opens the editor', async ({ page }) => {
  await loadSamples(page);

  await dragTouch(getControl(page, 'یادآوری تازه'), { holdMs: 700 });

  await expect(getVisibleText(page, 'یادآوری پیشرفته')).toBeVisible();
});

for (const [direction, deltaX, expectedMonth] of [
  ['right', 150, 'بهمن ۱۴۰۵'],
  ['left', -150, 'آذر ۱۴۰۵'],
]) {
  test(`a swipe to the ${direction} turns the calendar to ${expectedMonth}`, async ({ page }) => {
    await tapControl(page, 'تقویم');

    await dragTouch(getControl(page, /^سه‌شنبه ۱۵ دی/), { deltaX });

    await expect(getControl(page, expectedMonth, 'heading')).toBeVisible();
  });
}
