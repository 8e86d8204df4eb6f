import { screen } from '@testing-library/react-native';
import { listShownOccurrences } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { fillNewEditor, pressControl, typeText } from '../../support/userActions.js';

let app;

beforeEach(async () => {
  app = await renderApp();
});

async function setOccurrenceLimit(text) {
  await pressControl(/^پایان/);
  await pressControl('پس از چند بار', 'radio');
  await typeText('تعداد دفعات', text);
}

async function saveAndListAlertTimes() {
  await pressControl('ذخیره');
  return app.listAlertTimes();
}

test('every 8 hours from 18 Dey 22:00, 21 times, ends on 25 Dey 14:00', async () => {
  await fillNewEditor({ jalaliStartAt: '1405/10/18 22:00', repeatKind: 'ساعتی' });
  await typeText('فاصلهٔ تکرار', '۸');
  await setOccurrenceLimit('۲۱');

  expect((await saveAndListAlertTimes()).at(-1)).toBe('1405/10/25 14:00');
});

describe('36 monthly instalments from 5 Bahman 1405', () => {
  beforeEach(async () => {
    await fillNewEditor({ jalaliStartAt: '1405/11/05 15:00', repeatKind: 'ماهانه' });
    await setOccurrenceLimit('۳۶');
  });

  test('show their last date in the editor', () => {
    expect(screen.getByText('آخرین نوبت: سه‌شنبه ۵ دی ۱۴۰۸، ساعت ۱۵:۰۰')).toBeOnTheScreen();
  });

  test('end on 5 Dey 1408', async () => {
    expect((await saveAndListAlertTimes()).at(-1)).toBe('1408/10/05 15:00');
  });
});

test("the last day of each month from 30 Dey follows each month's length", async () => {
  await fillNewEditor({ jalaliStartAt: '1405/10/30 15:00', repeatKind: 'ماهانه' });
  await pressControl('آخرین روز ماه', 'radio');

  expect((await saveAndListAlertTimes()).slice(1, 4)).toEqual([
    '1405/11/30 15:00',
    '1405/12/29 15:00',
    '1406/01/31 15:00',
  ]);
});

test("a cheque with 3 days' notice alerts on 29 Bahman and on the day", async () => {
  await fillNewEditor({ jalaliStartAt: '1405/12/02 15:00' });
  await pressControl(/^یادآوری زودتر/);
  await pressControl('۳ روز', 'checkbox');

  expect(await saveAndListAlertTimes()).toEqual(['1405/11/29 15:00', '1405/12/02 15:00']);
});

describe('a custom advance alert', () => {
  beforeEach(async () => {
    await fillNewEditor();
    await pressControl(/^یادآوری زودتر/);
    await pressControl('دلخواه');
    await pressControl('دقیقه', 'radio');
  });

  test('of 5 minutes is scheduled', async () => {
    await typeText('مدت', '۵');
    await pressControl('افزودن');

    expect(await saveAndListAlertTimes()).toEqual(['1405/10/18 14:55', '1405/10/18 15:00']);
  });

  test('of 4 minutes names the range', async () => {
    await typeText('مدت', '۴');

    expect(screen.getByText('مدتی از ۵ دقیقه تا ۳۰ روز انتخاب کنید.')).toBeOnTheScreen();
  });
});

test('a birthday on 30 Esfand 1375 rings on the 29th until 1408', async () => {
  await fillNewEditor({ jalaliStartAt: '1375/12/30 15:00', repeatKind: 'سالانه' });

  expect((await saveAndListAlertTimes()).slice(0, 4)).toEqual([
    '1405/12/29 15:00',
    '1406/12/29 15:00',
    '1407/12/29 15:00',
    '1408/12/30 15:00',
  ]);
});

test.each([
  ['روزهای زوج', [0, 2, 4]],
  ['روزهای فرد', [1, 3, 5]],
  ['شنبه تا چهارشنبه', [0, 1, 2, 3, 4]],
])('the preset «%s» is the weekdays %j', async (presetName, weekdays) => {
  await fillNewEditor({ repeatKind: 'روزهای هفته' });
  await pressControl(presetName, 'radio');
  await pressControl('ذخیره');

  expect(await app.readReminders()).toMatchObject([{ repeat: { weekdays } }]);
});

test('the preview marks a holiday and does not move it', async () => {
  await fillNewEditor({ jalaliStartAt: '1405/11/22 15:00', repeatKind: 'سالانه' });

  expect(listShownOccurrences()[0]).toBe('پنجشنبه ۲۲ بهمن ۱۴۰۵ تعطیل ۱۵:۰۰');
});
