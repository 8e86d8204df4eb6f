import { expect } from '@playwright/test';
import { getControl, getVisibleText, tapControl, typeText } from './appDriver.js';
import { test } from './fixtures.js';

// Wide enough for the device panel.
test.use({ viewport: { width: 1100, height: 900 } });

const getPanelSection = (page, name) => page.getByRole('region', { name });

test('a quick reminder survives a reload, fires, and opens from its alert', async ({ page }) => {
  await tapControl(page, 'یادآوری سریع');
  await typeText(page, 'عنوان', '۱۸ بهمن ساعت ۱۸ دارو');
  await tapControl(page, 'ذخیره');
  await expect(getControl(page, /^دارو/)).toBeVisible();

  await page.reload();
  await expect(getControl(page, /^دارو/)).toContainText('یکشنبه ۱۸ بهمن ۱۴۰۵');

  await tapControl(page, 'Next alert');
  await expect(getPanelSection(page, 'Delivered alerts')).toContainText('دارو');

  await tapControl(page, 'Open');
  await expect(getVisibleText(page, 'جزئیات')).toBeVisible();
});

test('an advanced reminder is created, edited, paused, shared and deleted', async ({ page }) => {
  const pendingAlerts = getPanelSection(page, 'Pending alerts');

  await test.step('create', async () => {
    await tapControl(page, 'یادآوری سریع');
    await typeText(page, 'عنوان', 'کلاس');
    await tapControl(page, 'گزینه‌های بیشتر');
    await tapControl(page, /^تکرار/);
    await tapControl(page, 'هفتگی', 'radio');
    await tapControl(page, 'افزودن مخاطب');
    await tapControl(page, /^استاد راد/, 'checkbox');
    await tapControl(page, 'افزودن ۱ مخاطب');
    await tapControl(page, 'ذخیره');
    await expect(pendingAlerts).toContainText('Pending (60)');
  });

  await test.step('edit', async () => {
    await tapControl(page, /^کلاس/);
    await tapControl(page, 'ویرایش');
    await tapControl(page, /^پایان/);
    await tapControl(page, 'پس از چند بار', 'radio');
    await tapControl(page, 'ذخیره');
    await expect(pendingAlerts).toContainText('Pending (10)');
  });

  await test.step('pause', async () => {
    await tapControl(page, /کلاس/, 'switch');
    await expect(pendingAlerts).toContainText('Pending (0)');
  });

  await test.step('share', async () => {
    await tapControl(page, 'ارسال');
    await expect(getPanelSection(page, 'Hand-offs')).toContainText(/هر جمعه، ۱۰ بار.*استاد راد/s);
  });

  await test.step('delete', async () => {
    await tapControl(page, 'حذف');
    await page.getByRole('alertdialog').getByRole('button', { name: 'حذف' }).tap();
    await expect(getVisibleText(page, 'هنوز یادآوری ندارید')).toBeVisible();
  });
});
