import { screen } from '@testing-library/react-native';
import { buildReminder, DAILY } from '../../support/builders.js';
import { listShownOccurrences } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl, pressLabel } from '../../support/userActions.js';

async function renderDetail(fields) {
  const app = await renderApp({ reminders: [buildReminder({ repeat: DAILY, ...fields })] });
  await pressControl('دارو');
  return app;
}

test('lists the next 10 occurrences', async () => {
  await renderDetail();

  expect(listShownOccurrences()).toHaveLength(10);
});

test('shows every field', async () => {
  await renderDetail({
    endDate: '1405/11/30',
    advanceMinutes: [60],
    melodyId: 'rain',
    note: 'با آب',
  });

  for (const text of [
    'هر روز',
    'شنبه ۱۹ دی ۱۴۰۵، ۰۹:۰۰',
    'تا جمعه ۳۰ بهمن ۱۴۰۵',
    '۱ ساعت قبل',
    'باران',
    'با آب',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('numbers the next occurrence of a counted reminder', async () => {
  await renderDetail({ jalaliStartAt: '1405/10/13 09:00', occurrenceLimit: 36 });

  expect(screen.getByText('نوبت ۷ از ۳۶، فردا')).toBeOnTheScreen();
});

test('the switch gives it the paused look', async () => {
  await renderDetail();

  await pressControl(/دارو/, 'switch');

  expect(screen.getByText('متوقف است و زنگ نمی‌زند')).toBeOnTheScreen();
});

test('deleting returns to the list with no alert left', async () => {
  const app = await renderDetail();

  await pressControl('حذف');
  await pressControl('حذف');

  expect(screen.getByText('هنوز یادآوری ندارید')).toBeOnTheScreen();
  expect(app.listAlertTimes()).toEqual([]);
});

describe('skipping the first of two occurrences', () => {
  const ALL_TIMES = ['1405/10/19 09:00', '1405/10/20 09:00'];
  let app;

  beforeEach(async () => {
    app = await renderDetail({ occurrenceLimit: 2 });
    await pressControl('رد کردن این نوبت');
  });

  test('leaves only the second', () => {
    expect(app.listAlertTimes()).toEqual(['1405/10/20 09:00']);
  });

  test('can be undone from the snackbar', async () => {
    await pressLabel('برگرداندن');

    expect(app.listAlertTimes()).toEqual(ALL_TIMES);
  });

  test('can be undone from the list of skipped dates', async () => {
    await pressLabel('برگرداندن، شنبه ۱۹ دی ۱۴۰۵، ۰۹:۰۰');

    expect(app.listAlertTimes()).toEqual(ALL_TIMES);
  });

  test('undoing the skip that finished the reminder makes it active again', async () => {
    await pressControl('رد کردن این نوبت');
    await pressLabel('برگرداندن');

    expect(screen.getByRole('switch')).toBeChecked();
  });
});
