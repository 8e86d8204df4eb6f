import { screen } from '@testing-library/react-native';
import { buildContactTag, buildReminder } from '../../support/builders.js';
import { renderApp } from '../../support/renderApp.jsx';
import { pressControl } from '../../support/userActions.js';

const REMINDER = buildReminder({
  note: '@علی و @علی رضایی و @سارا و @همسایه',
  contactTags: [
    { displayName: 'علی', phones: ['0911'] },
    { displayName: 'علی رضایی', phones: ['0922'] },
    { displayName: 'سارا', emails: ['sara@example.com'] },
    { displayName: 'همسایه' },
  ].map(buildContactTag),
});

let linking;

// The device has no contacts, so each test also shows that a tag outlives its contact.
beforeEach(async () => {
  ({ linking } = (await renderApp({ reminders: [REMINDER] })).services);
  await pressControl('دارو');
});

test.each([
  ['علی', 'تماس', 'tel:0911'],
  ['علی رضایی', 'تماس', 'tel:0922'],
  ['سارا', 'ایمیل', 'mailto:sara@example.com'],
])('«%s», then «%s», opens %s', async (name, action, expectedUrl) => {
  await pressControl(name);
  await pressControl(action);

  expect(linking.openedUrls).toEqual([expectedUrl]);
});

test.each([
  ['علی', 'ایمیل'],
  ['سارا', 'تماس'],
])('«%s» is not offered «%s»', async (name, action) => {
  await pressControl(name);

  expect(screen.queryByText(action)).toBeNull();
});

test('a contact with no number and no address gets an explanation', async () => {
  await pressControl('همسایه');

  expect(screen.getByText(/شماره و ایمیلی نداشت/)).toBeOnTheScreen();
});

test('with no dialer, the message comes with a selectable number', async () => {
  linking.setCanOpenUrls(false);

  await pressControl('علی');
  await pressControl('تماس');

  expect(screen.getByText('امکان تماس نیست')).toBeOnTheScreen();
  expect(screen.getByText('0911')).toHaveProp('selectable', true);
});
