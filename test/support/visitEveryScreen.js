import { help } from '../../src/shared/i18n/fa/help.js';
import { recurrence } from '../../src/shared/i18n/fa/recurrence.js';
import { buildContactTag, buildReminder, DAILY } from './builders.js';
import { renderApp } from './renderApp.jsx';
import { pressControl } from './userActions.js';

const CONTACT = { id: '1', name: 'سارا', phones: ['0912 ۰۰۰'], emails: ['sara@example.com'] };
const REMINDERS = [
  buildReminder({
    repeat: DAILY,
    occurrenceLimit: 36,
    advanceMinutes: [90],
    snoozedUntil: '2027-01-08T11:00:00.000Z',
    note: 'با @سارا',
    contactTags: [buildContactTag(CONTACT)],
  }),
  buildReminder({
    id: 'overdue',
    title: 'قسط',
    jalaliStartAt: '1405/10/10 09:00',
    acknowledgedAt: '2026-12-01T00:00',
  }),
];

const BACK = 'بازگشت';
const CLOSE = 'بستن';
const selectRadio = (name) => [name, 'radio'];

// Each step is a button's name, or a name and a role.
const STEPS = [
  ...['تعویق', /^تمام‌شده‌ها/, 'یادآوری تازه', CLOSE, 'جست‌وجو', 'بستن جست‌وجو'],
  ...['دارو', 'سارا', CLOSE, 'رد کردن این نوبت', 'تغییر زمان', CLOSE, 'حذف', 'انصراف'],
  ...['ویرایش', /^شروع/, /^پایان/, selectRadio('تا یک تاریخ'), /^یادآوری زودتر/, 'دلخواه'],
  ...[/^تکرار/, ...Object.values(recurrence.kinds).map(selectRadio)],
  ...[/^صدای زنگ/, BACK, 'افزودن مخاطب', ['سارا', 'checkbox'], BACK, BACK, 'خروج', BACK],
  ...['تقویم', /^یکشنبه (۲۰|20) دی/, 'ماه بعد', BACK],
  ...['تنظیمات', /^ساعت/, 'پشتیبان‌گیری', 'ساختن و ارسال فایل', 'بازیابی از فایل', CLOSE, BACK],
  ...[
    'راهنما',
    ...Object.values(help.topics).flatMap(({ title }) => [
      new RegExp(`^${title.replace(/[۰-۹]/g, '.')}$`),
      BACK,
    ]),
  ],
];

/** Opens every screen, panel, sheet and dialog, and collects what `inspectScreen` lists on each. */
export async function visitEveryScreen({ settings }, inspectScreen) {
  const { services } = await renderApp({ reminders: REMINDERS, contacts: [CONTACT], settings });
  services.files.pickFile = async () => ({
    byteCount: 0,
    readText: async () => services.sharing.sharedFiles[0].text,
  });
  const findings = inspectScreen();
  for (const step of STEPS) {
    await pressControl(...[step].flat());
    findings.push(...inspectScreen());
  }
  return findings;
}
