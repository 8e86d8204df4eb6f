import { screen } from '@testing-library/react-native';
import { buildContactTag, buildReminder, DAILY } from '../support/builders.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillNewEditor, pressControl, typeText } from '../support/userActions.js';

test("9. a tagged contact's Call opens the dialer with their number", async () => {
  const app = await renderApp({
    contacts: [{ id: '1', name: 'سارا', phones: ['+۹۸ ۹۱۲-۰۰۰ ۱۲۳۴'], emails: [] }],
  });

  await fillNewEditor();
  await pressControl('افزودن مخاطب');
  await pressControl('سارا', 'checkbox');
  await pressControl('افزودن ۱ مخاطب');
  await pressControl('ذخیره');
  await pressControl('دارو');
  await pressControl('سارا');
  await pressControl('تماس');

  expect(app.services.linking.openedUrls).toEqual(['tel:+989120001234']);
});

describe('10. with contacts denied', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    app.services.contacts.setPromptAnswer('denied');
    await fillNewEditor();
    await pressControl('افزودن مخاطب');
  });

  test('the tagger explains it', () => {
    expect(screen.getByText('به مخاطبان دسترسی نداریم')).toBeOnTheScreen();
  });

  test('a button opens the system settings', async () => {
    await pressControl('رفتن به تنظیمات');

    expect(app.services.linking.openedSettingsPages).toEqual(['app']);
  });

  test('the note stays editable', async () => {
    await pressControl('بازگشت به یادداشت');
    await typeText('یادداشت', 'بعد از غذا');
    await pressControl('ذخیره');

    expect(await app.readReminders()).toMatchObject([{ note: 'بعد از غذا' }]);
  });
});

test('12. share text has the title, date, repeat and note, and no phone number', async () => {
  const reminder = buildReminder({
    repeat: DAILY,
    note: 'از @سارا بپرس',
    contactTags: [buildContactTag({ phones: ['09120001234'] })],
  });
  const app = await renderApp({ reminders: [reminder] });

  await pressControl('دارو');
  await pressControl('ارسال');

  expect(app.services.sharing.sharedTexts[0].split('\n')).toEqual([
    'دارو',
    'شروع: شنبه ۱۹ دی ۱۴۰۵، ساعت ۰۹:۰۰',
    'تکرار: هر روز',
    'نوبت بعدی: شنبه ۱۹ دی ۱۴۰۵، ساعت ۰۹:۰۰',
    '',
    'از سارا بپرس',
  ]);
});
