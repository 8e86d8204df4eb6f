import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildReminder, DAILY } from '../../support/builders.js';
import { listWheelValues } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { runAndSettle } from '../../support/settleApp.js';
import {
  openQuickSheet,
  pickDate,
  pickTime,
  pressControl,
  runRowAction,
  turnWheel,
  typeText,
} from '../../support/userActions.js';

describe('quick add', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ settings: { defaultHour: 7, defaultMinute: 30 } });
    await openQuickSheet();
    await typeText('عنوان', 'دارو');
  });

  test('opens on the next full hour', () => {
    expect(screen.getByText('جمعه ۱۸ دی ۱۴۰۵، ساعت ۱۵:۰۰')).toBeOnTheScreen();
  });

  test('confirms a save with its time', async () => {
    await pressControl('فردا صبح');
    await pressControl('ذخیره');

    expect(screen.getByText('فردا ساعت ۰۸:۰۰ یادتان می‌اندازیم')).toBeOnTheScreen();
  });

  test('a day preset takes the default time', async () => {
    await pressControl('شنبه');

    expect(screen.getByText('شنبه ۱۹ دی ۱۴۰۵، ساعت ۰۷:۳۰')).toBeOnTheScreen();
  });

  test('a wheel moved from 30 Bahman to Esfand shows and saves the 29th', async () => {
    await pickDate('1405/11/30');
    await turnWheel('ماه', 12);
    const [shownDay] = listWheelValues();
    await pressControl('ذخیره');

    expect(shownDay).toBe('۲۹');
    expect(app.listAlertTimes()).toEqual(['1405/12/29 15:00']);
  });

  test('a double tap on Save saves once', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'ذخیره' }));
    await pressControl('ذخیره');

    expect(await app.readReminders()).toHaveLength(1);
  });

  test('a failed write keeps the form and says so', async () => {
    app.failNextTransaction();

    await pressControl('ذخیره');

    expect(screen.getByText(/^ذخیره نشد/)).toBeOnTheScreen();
    expect(screen.getByLabelText('عنوان')).toHaveDisplayValue('دارو');
  });

  test('Save works again after a failed write', async () => {
    app.failNextTransaction();
    await pressControl('ذخیره');

    await pressControl('ذخیره');

    expect(await app.readReminders()).toHaveLength(1);
  });

  test('closing asks first, and can go back to the text', async () => {
    await pressControl('بستن');
    await pressControl('ادامهٔ ویرایش');

    expect(screen.getByLabelText('عنوان')).toHaveDisplayValue('دارو');
  });

  test('discarding closes the sheet and saves nothing', async () => {
    await pressControl('بستن');
    await pressControl('خروج');

    expect(screen.getByText('هنوز یادآوری ندارید')).toBeOnTheScreen();
  });

  describe('with the keyboard up', () => {
    beforeEach(() => runAndSettle(() => useKeyboardState.setState({ isVisible: true })));

    test('hides the wheel', () => {
      expect(listWheelValues()).toEqual([]);
    });

    test('a tap on the date row closes the keyboard', async () => {
      const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

      await pressControl('جمعه ۱۸ دی ۱۴۰۵، ساعت ۱۵:۰۰');

      expect(dismissKeyboard).toHaveBeenCalled();
    });
  });
});

describe('quick edit', () => {
  test('after moving 16:00 to 17:50, only 17:50 is pending', async () => {
    const app = await renderApp({
      reminders: [buildReminder({ jalaliStartAt: '1405/10/18 16:00' })],
    });

    await runRowAction('دارو', 'edit');
    await pickTime('17:50');
    await pressControl('ذخیره');

    expect(app.listAlertTimes()).toEqual(['1405/10/18 17:50']);
  });

  test('an hourly series moves by the change to its next occurrence', async () => {
    const reminder = buildReminder({
      jalaliStartAt: '1405/10/18 08:00',
      repeat: { kind: 'hourly', interval: 8 },
      occurrenceLimit: 3,
    });
    const app = await renderApp({ reminders: [reminder] });

    await pressControl('دارو');
    await pressControl('تغییر زمان');
    await pickTime('17:00');
    await pressControl('ذخیره');

    expect(app.listAlertTimes()).toEqual(['1405/10/18 17:00', '1405/10/19 01:00']);
  });

  test('does not read a date from the title', async () => {
    const app = await renderApp({ reminders: [buildReminder()] });

    await runRowAction('دارو', 'edit');
    await typeText('عنوان', 'امشب دارو');
    await pressControl('ذخیره');

    expect(await app.readReminders()).toMatchObject([
      { title: 'امشب دارو', startAt: '2027-01-09T09:00' },
    ]);
  });

  test('a new time on a repeating reminder keeps its days and its count', async () => {
    const reminder = buildReminder({
      jalaliStartAt: '1405/10/17 09:00',
      repeat: DAILY,
      occurrenceLimit: 4,
    });
    const app = await renderApp({ reminders: [reminder] });

    await pressControl('دارو');
    await pressControl('تغییر زمان');
    await pickTime('10:05');
    await pressControl('ذخیره');

    expect(app.listAlertTimes()).toEqual(['1405/10/19 10:05', '1405/10/20 10:05']);
  });
});
