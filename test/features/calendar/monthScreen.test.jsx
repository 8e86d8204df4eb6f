import { screen } from '@testing-library/react-native';
import { buildReminder } from '../../support/builders.js';
import { readText } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl, typeText } from '../../support/userActions.js';

const WEEKLY = { kind: 'weekly', interval: 1 };

async function renderCalendar(options) {
  const app = await renderApp(options);
  await pressControl('تقویم');
  return app;
}

test('marks the upcoming occurrences of enabled reminders only', async () => {
  await renderCalendar({
    reminders: [
      buildReminder({ jalaliStartAt: '1405/10/05 09:00', repeat: WEEKLY }),
      buildReminder({ id: 'paused', jalaliStartAt: '1405/10/20 09:00', status: 'paused' }),
    ],
  });

  expect(screen.getAllByLabelText(/یادآوری دارد/).map(readText)).toEqual(['۱۹', '۲۶']);
});

test("the selected day's reminder opens its detail", async () => {
  await renderCalendar({ reminders: [buildReminder({ repeat: WEEKLY })] });

  await pressControl(/^شنبه ۲۶ دی/);
  await pressControl('دارو');

  expect(screen.getByText('جزئیات')).toBeOnTheScreen();
});

test('the selected day names its holiday', async () => {
  await renderCalendar();

  await pressControl('ماه بعد');
  await pressControl(/^یکشنبه ۴ بهمن/);

  expect(screen.getByText('تعطیل رسمی: نیمهٔ شعبان')).toBeOnTheScreen();
});

test.each([
  ['a Friday', '۲۵'],
  ['a holiday', '۱۶'],
])('%s is coloured', async (_, dayText) => {
  await renderCalendar();

  expect(screen.getByText(dayText)).toHaveStyle({ color: '#C9243F' });
});

test('«امروز» returns from another month', async () => {
  await renderCalendar();
  await pressControl('ماه قبل');

  await pressControl('امروز');

  expect(screen.getByLabelText(/^جمعه ۱۸ دی ۱۴۰۵/)).toBeSelected();
});

test('a month outside the lunar table says so', async () => {
  await renderCalendar({ now: '2028-04-10T09:00' });

  expect(screen.getByText(/تعطیلات قمری این ماه را نمی‌دانیم/)).toBeOnTheScreen();
});

test.each([
  ['جلسه', '1405/10/26 09:00'],
  ['جلسه ساعت ۵', '1405/10/26 17:00'],
])('"+" adds «%s» on the selected day', async (text, expectedTime) => {
  const app = await renderCalendar();
  await pressControl(/^شنبه ۲۶ دی/);

  await pressControl('یادآوری تازه در این روز');
  await typeText('عنوان', text);
  await pressControl('ذخیره');

  expect(app.listAlertTimes()).toEqual([expectedTime]);
});
