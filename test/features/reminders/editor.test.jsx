import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildContactTag, buildReminder, DAILY } from '../../support/builders.js';
import { renderApp } from '../../support/renderApp.jsx';
import { settleApp } from '../../support/settleApp.js';
import {
  fillNewEditor,
  pickDate,
  pressControl,
  runRowAction,
  typeText,
} from '../../support/userActions.js';

test('a long press on "+" opens it on the next default time', async () => {
  await renderApp({ reminders: [buildReminder()], settings: { defaultHour: 7 } });

  fireEvent(screen.getByRole('button', { name: 'یادآوری تازه' }), 'longPress');
  await settleApp();

  expect(screen.getByLabelText('شروع، شنبه ۱۹ دی ۱۴۰۵، ۰۷:۰۰')).toBeOnTheScreen();
});

describe('a new reminder', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
  });

  test('has no end row without a repeat', async () => {
    await fillNewEditor();

    expect(screen.queryByText('پایان')).toBeNull();
  });

  test.each([
    ['1405/10/22', 'چهارمین سه‌شنبهٔ هر ماه'],
    ['1405/10/29', 'آخرین سه‌شنبهٔ هر ماه'],
  ])(
    'a rule from %s takes its weekday and ordinal from the start',
    async (date, expectedSummary) => {
      await fillNewEditor({ jalaliStartAt: `${date} 15:00`, repeatKind: 'چندمین روز هفته در ماه' });

      expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    },
  );

  test.each(['۱۴', '١٤', '14'])('an interval typed as %s is 14', async (text) => {
    await fillNewEditor({ repeatKind: 'روزانه' });
    await typeText('فاصلهٔ تکرار', text);
    await pressControl('ذخیره');

    expect(await app.readReminders()).toMatchObject([{ repeat: { interval: 14 } }]);
  });

  test('the interval can be stepped', async () => {
    await fillNewEditor({ repeatKind: 'هفتگی' });

    await pressControl('زیاد کردن فاصلهٔ تکرار');

    expect(screen.getByText('هر ۲ هفته یک بار، جمعه‌ها')).toBeOnTheScreen();
  });

  test('a start on day 31 explains the short months', async () => {
    await fillNewEditor({ jalaliStartAt: '1406/01/31 15:00', repeatKind: 'ماهانه' });

    expect(screen.getByText('در ماه‌های کوتاه‌تر، روز آخر ماه یادآوری می‌شود.')).toBeOnTheScreen();
  });

  test('a one-off in the past is rejected', async () => {
    await fillNewEditor({ jalaliStartAt: '1405/10/17 15:00' });
    await pressControl('ذخیره');

    expect(screen.getByText('زمان گذشته است')).toBeOnTheScreen();
  });

  test('Save expands the row that has an error', async () => {
    await fillNewEditor({ repeatKind: 'روزانه' });
    await pressControl(/^پایان/);
    await pressControl('تا یک تاریخ', 'radio');
    await pickDate('1405/10/17');
    await pressControl(/^پایان/);

    await pressControl('ذخیره');

    expect(screen.getByRole('button', { name: /^پایان/ })).toBeExpanded();
  });

  test('an over-length note is kept whole beside its error', async () => {
    const note = 'ا'.repeat(2001);
    await fillNewEditor();

    await typeText('یادداشت', note);

    expect(screen.getByText(/از ۲۰۰۰ نویسه بیشتر/)).toBeOnTheScreen();
    expect(screen.getByLabelText('یادداشت')).toHaveDisplayValue(note);
  });

  test("Save scrolls to the note's error", async () => {
    await fillNewEditor();
    await typeText('یادداشت', 'ا'.repeat(2001));
    const scrollToEnd = ScrollView.prototype.scrollToEnd.mockClear();

    await pressControl('ذخیره');

    expect(scrollToEnd).toHaveBeenCalled();
  });

  test.each([
    ['ادامهٔ ویرایش', 'یادآوری پیشرفته'],
    ['خروج', 'هنوز یادآوری ندارید'],
  ])('leaving a changed form asks first, and obeys «%s»', async (answer, expectedText) => {
    await fillNewEditor();

    await pressControl('بازگشت');
    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('leaving an unchanged form does not ask', async () => {
  await renderApp({ reminders: [buildReminder({ repeat: DAILY })] });
  await runRowAction('دارو', 'edit');

  await pressControl('بازگشت');

  expect(screen.getByLabelText('یادآوری تازه')).toBeOnTheScreen();
});

test.each([
  { repeat: null },
  { repeat: { kind: 'hourly', interval: 8 }, skippedOccurrences: ['2027-01-09T09:00'] },
  { repeat: DAILY, status: 'paused' },
  { repeat: { kind: 'weekly', interval: 2 }, endDate: '1406/01/01' },
  {
    repeat: { kind: 'monthly', interval: 1 },
    jalaliStartAt: '1405/06/31 09:00',
    occurrenceLimit: 36,
  },
  { repeat: { kind: 'monthly', interval: 2, monthDay: 'last' }, advanceMinutes: [45] },
  { repeat: { kind: 'yearly', interval: 1 }, jalaliStartAt: '1375/12/30 09:00' },
  { repeat: { kind: 'nthWeekdayMonthly', interval: 7, ordinal: 'last', weekday: 2 } },
  { repeat: { kind: 'weekdaysWeekly', interval: 3, weekdays: [1, 4] }, melodyId: 'unknown' },
])('saving %j unchanged changes nothing', async (fields) => {
  const reminder = buildReminder({ note: 'با @سارا', contactTags: [buildContactTag()], ...fields });
  const app = await renderApp({
    reminders: [{ ...reminder, updatedAt: '2027-01-01T00:00:00.000Z' }],
  });
  await runRowAction('دارو', 'edit');
  await pressControl(/^شروع/);
  await pressControl(/^تکرار/);

  await pressControl('ذخیره');

  expect(await app.readReminders()).toEqual([reminder]);
});
