import { fireEvent, screen } from '@testing-library/react-native';
import { readText } from '../../support/queries.js';
import { renderApp } from '../../support/renderApp.jsx';
import { runAndSettle } from '../../support/settleApp.js';
import { fillNewEditor, pressControl, typeText } from '../../support/userActions.js';

const buildContact = (name) => ({ id: name, name, phones: [], emails: [] });

let services;

beforeEach(async () => {
  ({ services } = await renderApp({
    contacts: ['علی کریمی', 'Anna', 'سارا', 'پرستو'].map(buildContact),
  }));
  await fillNewEditor();
});

test('asks for permission on first use, and not before', async () => {
  const promptCountBefore = services.contacts.getPromptCount();

  await pressControl('افزودن مخاطب');

  expect([promptCountBefore, services.contacts.getPromptCount()]).toEqual([0, 1]);
});

test('lists contacts in the order of the Persian alphabet', async () => {
  await pressControl('افزودن مخاطب');

  expect(screen.getAllByRole('checkbox').map((row) => readText(row)[0])).toEqual([
    'پ',
    'س',
    'ع',
    'A',
  ]);
});

describe('picking two contacts', () => {
  beforeEach(async () => {
    await typeText('یادداشت', 'به زنگ بزن');
    fireEvent(screen.getByLabelText('یادداشت'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });
    await pressControl('افزودن مخاطب');
    await pressControl('سارا', 'checkbox');
    await typeText('جست‌وجوی نام یا شماره', 'علي كريمي');
    await pressControl('علی کریمی', 'checkbox');
    await pressControl('افزودن ۲ مخاطب');
  });

  test('inserts their chips at the cursor', () => {
    expect(screen.getByLabelText('یادداشت')).toHaveDisplayValue('به @سارا @علی کریمی زنگ بزن');
  });

  test('keeps the rest of the draft', () => {
    expect(screen.getByLabelText('عنوان')).toHaveDisplayValue('دارو');
  });

  test('after a chip is removed, the next one splits no word', async () => {
    await pressControl('برداشتن سارا از یادداشت');
    await pressControl('افزودن مخاطب');
    await pressControl('پرستو', 'checkbox');
    await pressControl('افزودن ۱ مخاطب');

    expect(screen.getByLabelText('یادداشت')).toHaveDisplayValue('به @علی کریمی @پرستو زنگ بزن');
  });

  test('a chip can be removed again', async () => {
    await pressControl('برداشتن سارا از یادداشت');

    expect(screen.getByLabelText('یادداشت')).toHaveDisplayValue('به @علی کریمی زنگ بزن');
  });
});

test('shows a skeleton while loading', async () => {
  jest.spyOn(services.contacts, 'listContacts').mockReturnValue(new Promise(jest.fn()));

  await pressControl('افزودن مخاطب');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('says when the device has no contacts', async () => {
  services.contacts.setContacts([]);

  await pressControl('افزودن مخاطب');

  expect(screen.getByText('مخاطبی نیست')).toBeOnTheScreen();
});

test('says when nobody matches', async () => {
  await pressControl('افزودن مخاطب');

  await typeText('جست‌وجوی نام یا شماره', 'کیوان');

  expect(screen.getByText('کسی پیدا نشد')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  jest
    .spyOn(services.contacts, 'listContacts')
    .mockRejectedValueOnce(new Error('Provider is busy'));
  await pressControl('افزودن مخاطب');

  await pressControl('تلاش دوباره');

  expect(screen.getByText('سارا')).toBeOnTheScreen();
});

test('limited access can be extended', async () => {
  services.contacts.setPromptAnswer('limited');
  services.contacts.setAccessPickerSelection([buildContact('بابا')]);
  await pressControl('افزودن مخاطب');

  await pressControl('تغییر دسترسی');

  expect(screen.getByText('بابا')).toBeOnTheScreen();
});

test('reads the permission again on return from the system settings', async () => {
  services.contacts.setPromptAnswer('denied');
  await pressControl('افزودن مخاطب');
  services.contacts.setPermission({ status: 'granted', canAskAgain: true });

  await runAndSettle(services.appState.enterForeground);

  expect(screen.getByText('سارا')).toBeOnTheScreen();
});
