import { screen } from '@testing-library/react-native';
import { listWheelValues } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { openQuickSheet, pressControl, turnWheel, typeText } from '../../support/userActions.js';

const TEXT = 'فردا ساعت ۵ دندان‌پزشكي';

let app;

beforeEach(async () => {
  app = await renderApp();
  await openQuickSheet();
  await typeText('عنوان', TEXT);
});

test('the wheel moves to the typed time', () => {
  expect(listWheelValues()).toEqual(['۱۹', 'دی', '۱۴۰۵', '۰۰', '۱۷']);
});

test("Save stores the title without the date phrase, in the user's spelling", async () => {
  await pressControl('ذخیره');

  expect(await app.readReminders()).toMatchObject([
    { title: 'دندان‌پزشكي', startAt: '2027-01-09T17:00' },
  ]);
});

test('dismissing the reading keeps the whole text and restores the wheel', async () => {
  await pressControl('شنبه ۱۹ دی، ساعت ۱۷:۰۰');
  await pressControl('ذخیره');

  expect(await app.readReminders()).toMatchObject([{ title: TEXT, startAt: '2027-01-08T15:00' }]);
});

test('a turned wheel wins while the title is typed further', async () => {
  await turnWheel('ساعت', 18);
  await typeText('عنوان', `${TEXT} مادر`);
  await pressControl('ذخیره');

  expect(app.listAlertTimes()).toEqual(['1405/10/19 18:00']);
});

test('a newly typed time wins over a turned wheel', async () => {
  await turnWheel('ساعت', 18);
  await typeText('عنوان', 'فردا ساعت ۴ دندان‌پزشکی');
  await pressControl('ذخیره');

  expect(app.listAlertTimes()).toEqual(['1405/10/19 16:00']);
});

test('the chip states a repeat', async () => {
  await typeText('عنوان', 'پنجم هر ماه قسط ۳۶ بار');

  expect(screen.getByText('پنجم هر ماه، ۳۶ بار؛ از دوشنبه ۵ بهمن، ساعت ۰۹:۰۰')).toBeOnTheScreen();
});

test('«گزینه‌های بیشتر» carries everything into the editor', async () => {
  await typeText('عنوان', 'پنجم هر ماه قسط ۳۶ بار');

  await pressControl('گزینه‌های بیشتر');
  await pressControl('ذخیره');

  expect(await app.readReminders()).toMatchObject([
    { title: 'قسط', startAt: '2027-01-25T09:00', repeat: { kind: 'monthly' }, occurrenceLimit: 36 },
  ]);
});
