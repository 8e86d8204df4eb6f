import { screen } from '@testing-library/react-native';
import { readText } from '../support/queries.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  openQuickSheet,
  pickDate,
  pickDateTime,
  pressControl,
  typeText,
} from '../support/userActions.js';

test('1. a fresh install shows the empty state with two buttons', async () => {
  const app = await renderApp();

  expect(screen.getByText('هنوز یادآوری ندارید')).toBeOnTheScreen();
  expect(screen.getByText('یادآوری سریع')).toBeOnTheScreen();
  expect(screen.getByText('راهنما')).toBeOnTheScreen();
  expect(await app.readReminders()).toEqual([]);
});

test('2. a quick reminder is listed on its Jalali date and scheduled at that instant', async () => {
  const app = await renderApp({ now: '2025-02-01T14:20' });

  await openQuickSheet();
  await typeText('عنوان', 'دارو');
  await pickDateTime('1403/11/18 18:00');
  await pressControl('ذخیره');

  expect(readText(screen.getByRole('button', { name: 'دارو' }))).toBe(
    'دارو ۱۸:۰۰ پنجشنبه ۱۸ بهمن ۱۴۰۳',
  );
  expect(await app.services.alertScheduler.pending()).toMatchObject([
    { fireAt: '2025-02-06T14:30:00.000Z' },
  ]);
});

test('3. a past time is rejected and nothing is saved', async () => {
  const app = await renderApp();

  await openQuickSheet();
  await typeText('عنوان', 'دارو');
  await pickDate('1405/10/17');
  await pressControl('ذخیره');

  expect(screen.getByText('زمان گذشته است')).toBeOnTheScreen();
  expect(await app.readReminders()).toEqual([]);
});
