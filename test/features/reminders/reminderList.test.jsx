import { screen } from '@testing-library/react-native';
import { buildContactTag, buildReminder, DAILY } from '../../support/builders.js';
import { listRowTitles, readText } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl, runRowAction, typeText } from '../../support/userActions.js';

const REMINDERS = [
  {
    title: 'اجاره',
    jalaliStartAt: '1405/10/30 09:00',
    note: 'با @علی کریمی',
    contactTags: [buildContactTag({ displayName: 'علی کریمی' })],
  },
  { title: 'باشگاه', repeat: DAILY, status: 'paused' },
  { title: 'قرص ۲', jalaliStartAt: '1405/10/18 15:00' },
  { title: 'خرید', jalaliStartAt: '1405/10/01 09:00' },
].map((fields, index) => buildReminder({ id: `id-${index}`, ...fields }));

describe('with reminders of every status', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ reminders: REMINDERS });
  });

  test('«همه» sorts active and paused ones together by next occurrence', () => {
    expect(listRowTitles()).toEqual(['قرص ۲', 'باشگاه', 'اجاره']);
  });

  test('finished ones follow in a collapsed section', async () => {
    await pressControl('تمام‌شده‌ها (۱)');

    expect(listRowTitles().at(-1)).toBe('خرید');
  });

  test('the mascot says how soon the next one rings', async () => {
    await app.advanceClockTo('1405/10/18 14:21');

    expect(screen.getByText('۳۹ دقیقهٔ دیگر')).toBeOnTheScreen();
  });

  test.each([
    ['فعال', ['قرص ۲', 'اجاره']],
    ['متوقف', ['باشگاه']],
    ['تمام‌شده', ['خرید']],
  ])('the filter «%s» lists its own', async (filterName, expectedTitles) => {
    await pressControl(filterName, 'radio');

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('switching on a finished one asks for a new time', async () => {
    await pressControl('تمام‌شده', 'radio');

    await pressControl(/خرید/, 'switch');

    expect(screen.getByText(/زمان تازه‌ای انتخاب کنید/)).toBeOnTheScreen();
  });

  test('a switch whose write fails stays as it was and says so', async () => {
    app.failNextTransaction();

    await pressControl(/اجاره/, 'switch');

    expect(screen.getByRole('switch', { name: /اجاره/ })).toBeChecked();
    expect(screen.getByText('انجام نشد. دوباره تلاش کنید.')).toBeOnTheScreen();
  });

  test("an advanced one's edit action opens the editor", async () => {
    await runRowAction('باشگاه', 'edit');

    expect(screen.getByText('ویرایش یادآوری')).toBeOnTheScreen();
  });

  test.each([
    ['حذف', ['قرص ۲', 'باشگاه']],
    ['انصراف', ['قرص ۲', 'باشگاه', 'اجاره']],
  ])('delete asks first, and obeys «%s»', async (answer, expectedTitles) => {
    await runRowAction('اجاره', 'delete');
    await pressControl(answer);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test('a cancelled share is not an error', async () => {
    app.services.sharing.setShouldCancel(true);

    await runRowAction('اجاره', 'share');

    expect(screen.queryByText(/انجام نشد/)).toBeNull();
  });

  describe('search', () => {
    beforeEach(() => pressControl('جست‌وجو'));

    test.each([
      ['a title in other digits', 'قرص 2', ['قرص ۲']],
      ['a tagged name in Arabic letters', 'علي كريمي', ['اجاره']],
      ['a finished reminder', 'خرید', ['خرید']],
    ])('finds %s', async (_, query, expectedTitles) => {
      await typeText('عنوان، یادداشت یا مخاطب', query);

      expect(listRowTitles()).toEqual(expectedTitles);
    });

    test('combines with the filter, down to no result', async () => {
      await typeText('عنوان، یادداشت یا مخاطب', 'اجاره');
      await pressControl('متوقف', 'radio');

      expect(screen.getByText('چیزی پیدا نشد')).toBeOnTheScreen();
    });
  });
});

test('a filter with no reminders has its own empty state', async () => {
  await renderApp({ reminders: [buildReminder()] });

  await pressControl('متوقف', 'radio');

  expect(screen.getByText('چیزی متوقف نیست')).toBeOnTheScreen();
});

test('finished reminders sort by their final occurrence, latest first', async () => {
  await renderApp({
    reminders: [
      buildReminder({ id: 'a', title: 'خرید', jalaliStartAt: '1405/10/01 09:00' }),
      buildReminder({
        id: 'b',
        jalaliStartAt: '1404/01/01 09:00',
        repeat: DAILY,
        endDate: '1405/10/10',
      }),
    ],
  });

  await pressControl('تمام‌شده', 'radio');

  expect(listRowTitles()).toEqual(['دارو', 'خرید']);
});

test('a reminder added under another filter is shown', async () => {
  await renderApp({ reminders: [buildReminder()] });
  await pressControl('متوقف', 'radio');

  await pressControl('یادآوری تازه');
  await typeText('عنوان', 'خرید');
  await pressControl('ذخیره');

  expect(listRowTitles()).toContain('خرید');
});

describe('a title with template syntax appears unchanged', () => {
  const title = "{{count}} $t(x) <b>&'";
  let app;

  beforeEach(async () => {
    app = await renderApp({ reminders: [buildReminder({ title })] });
  });

  test('in the list', () => {
    expect(readText(screen.getByRole('button', { name: /count/ }))).toContain(title);
  });

  test('in the delete dialog', async () => {
    await runRowAction(/count/, 'delete');

    expect(readText(screen.getByRole('heading'))).toBe(`«${title}» حذف شود؟`);
  });

  test('in the alert', () => {
    expect(app.services.alertScheduler.listScheduled()).toMatchObject([{ title }]);
  });

  test('in the share text', async () => {
    await runRowAction(/count/, 'share');

    expect(app.services.sharing.sharedTexts[0].split('\n')[0]).toBe(title);
  });
});
