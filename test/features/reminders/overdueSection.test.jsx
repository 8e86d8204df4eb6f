import { screen } from '@testing-library/react-native';
import { buildReminder, DAILY } from '../../support/builders.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl } from '../../support/userActions.js';

const countCards = () => screen.queryAllByRole('button', { name: 'انجام شد' }).length;

async function renderAfterFiring(reminders) {
  const app = await renderApp({ reminders });
  await app.advanceClockTo('1405/10/19 09:00');
  return app;
}

test('a card shows when the reminder fell due, and its number', async () => {
  await renderAfterFiring([buildReminder({ repeat: DAILY, occurrenceLimit: 36 })]);

  expect(screen.getByText('امروز ۰۹:۰۰، نوبت ۱ از ۳۶')).toBeOnTheScreen();
});

test('Done removes the card and the notification', async () => {
  const app = await renderAfterFiring([buildReminder()]);

  await pressControl('انجام شد');

  expect(countCards()).toBe(0);
  expect(app.services.notifications.listDelivered()).toEqual([]);
});

test.each([
  ['۱۰ دقیقه بعد', '1405/10/19 09:10'],
  ['یک ساعت بعد', '1405/10/19 10:00'],
  ['فردا', '1405/10/20 09:00'],
])('the snooze choice «%s» rings at %s', async (choice, expectedTime) => {
  const app = await renderAfterFiring([buildReminder()]);

  await pressControl('تعویق');
  await pressControl(choice);

  expect(app.listAlertTimes()).toEqual([expectedTime]);
});

test('a snoozed one-off stays in the list and shows its snooze', async () => {
  await renderAfterFiring([buildReminder()]);

  await pressControl('تعویق');
  await pressControl('۱۰ دقیقه بعد');

  expect(screen.getByText('تعویق تا ۰۹:۱۰')).toBeOnTheScreen();
});

test('a snoozed one-off can be switched off', async () => {
  const app = await renderAfterFiring([buildReminder()]);
  await pressControl('تعویق');
  await pressControl('فردا');

  await pressControl(/دارو/, 'switch');

  expect(app.listAlertTimes()).toEqual([]);
});

test('opening the reminder answers it', async () => {
  await renderAfterFiring([buildReminder()]);

  await pressControl(/^بی‌پاسخ، دارو/);
  await pressControl('بازگشت');

  expect(countCards()).toBe(0);
});

test('an occurrence that passed during a pause is not overdue after resuming', async () => {
  await renderAfterFiring([buildReminder({ repeat: DAILY, status: 'paused' })]);

  await pressControl(/دارو/, 'switch');

  expect(countCards()).toBe(0);
});

describe('with four overdue reminders', () => {
  beforeEach(() => renderAfterFiring(['a', 'b', 'c', 'd'].map((id) => buildReminder({ id }))));

  test('two cards show', () => {
    expect(countCards()).toBe(2);
  });

  test('the section expands', async () => {
    await pressControl('نمایش ۲ مورد دیگر');

    expect(countCards()).toBe(4);
  });

  test('one action clears all', async () => {
    await pressControl('همه انجام شد');

    expect(countCards()).toBe(0);
  });
});
