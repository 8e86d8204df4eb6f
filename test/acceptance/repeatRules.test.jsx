import { buildReminder } from '../support/builders.js';
import { listShownOccurrences } from '../support/queries.js';
import { renderApp } from '../support/renderApp.jsx';
import { fillNewEditor, pressControl, typeText } from '../support/userActions.js';

test('4. Saturday and Wednesday every 3 weeks fall in weeks 1, 4 and 7', async () => {
  await renderApp();

  await fillNewEditor({ jalaliStartAt: '1405/10/19 12:30', repeatKind: 'روزهای هفته' });
  await pressControl('چهارشنبه', 'checkbox');
  await typeText('فاصلهٔ تکرار', '۳');

  expect(listShownOccurrences()).toEqual([
    'شنبه ۱۹ دی ۱۴۰۵ ۱۲:۳۰',
    'چهارشنبه ۲۳ دی ۱۴۰۵ ۱۲:۳۰',
    'شنبه ۱۰ بهمن ۱۴۰۵ ۱۲:۳۰',
    'چهارشنبه ۱۴ بهمن ۱۴۰۵ ۱۲:۳۰',
    'شنبه ۱ اسفند ۱۴۰۵ ۱۲:۳۰',
  ]);
});

test('5. the last Monday every 7 months falls in Mehr, then Ordibehesht', async () => {
  await renderApp({ now: '2024-10-15T09:20' });

  await fillNewEditor({ jalaliStartAt: '1403/07/28 10:00', repeatKind: 'چندمین روز هفته در ماه' });
  await pressControl('آخر', 'radio');
  await pressControl('دوشنبه', 'radio');
  await typeText('فاصلهٔ تکرار', '۷');

  expect(listShownOccurrences().slice(0, 2)).toEqual([
    'دوشنبه ۳۰ مهر ۱۴۰۳ ۱۰:۰۰',
    'دوشنبه ۲۹ اردیبهشت ۱۴۰۴ ۱۰:۰۰',
  ]);
});

describe('6. every 2 days until the last day of Bahman', () => {
  const reminders = [
    buildReminder({
      jalaliStartAt: '1405/11/26 09:00',
      repeat: { kind: 'daily', interval: 2 },
      endDate: '1405/11/30',
    }),
  ];

  test('has no occurrence in Esfand', async () => {
    await renderApp({ reminders });

    await pressControl('دارو');

    expect(listShownOccurrences()).toEqual([
      'دوشنبه ۲۶ بهمن ۱۴۰۵ ۰۹:۰۰',
      'چهارشنبه ۲۸ بهمن ۱۴۰۵ ۰۹:۰۰',
      'جمعه ۳۰ بهمن ۱۴۰۵ ۰۹:۰۰',
    ]);
  });

  test('finishes when the last occurrence fires', async () => {
    const app = await renderApp({ reminders });

    await app.advanceClockTo('1405/11/30 09:00');

    expect(await app.readReminders()).toMatchObject([
      { status: 'finished', enabled: false, nextFireAt: null },
    ]);
  });
});

test('7. a monthly reminder from 31 Shahrivar falls on 30 Mehr', async () => {
  await renderApp();

  await fillNewEditor({ jalaliStartAt: '1406/06/31 15:00', repeatKind: 'ماهانه' });

  expect(listShownOccurrences()[1]).toBe('جمعه ۳۰ مهر ۱۴۰۶ ۱۵:۰۰');
});
