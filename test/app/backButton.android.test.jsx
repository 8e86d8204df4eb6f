import { screen } from '@testing-library/react-native';
import { buildReminder } from '../support/builders.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  openQuickSheet,
  pressControl,
  pressHardwareBack,
  typeText,
} from '../support/userActions.js';

beforeEach(() => renderApp({ reminders: [buildReminder()] }));

test.each([
  ['a sheet', 'تغییر زمان'],
  ['a dialog', 'حذف'],
])('closes %s and stays on the screen', async (_, controlName) => {
  await pressControl('دارو');
  await pressControl(controlName);

  await pressHardwareBack();

  expect(screen.getByText('جزئیات')).toBeOnTheScreen();
});

test('asks before closing a sheet with typed text', async () => {
  await openQuickSheet();
  await typeText('عنوان', 'خرید');

  await pressHardwareBack();

  expect(screen.getByText('تغییرات ذخیره نشده است')).toBeOnTheScreen();
});

test('closes the search', async () => {
  await pressControl('جست‌وجو');

  await pressHardwareBack();

  expect(screen.getByLabelText('تقویم')).toBeOnTheScreen();
});
