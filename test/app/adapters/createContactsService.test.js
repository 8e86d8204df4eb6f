import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { createContactsService } from '../../../src/app/adapters/createContactsService.js';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const contacts = createContactsService();

async function readContact(details) {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', ...details }]);
  const [contact] = await contacts.listContacts();
  return contact;
}

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['getPermission', getPermissionsAsync],
  ['requestPermission', requestPermissionsAsync],
])('%s', (methodName, libraryFunction) => {
  test.each([
    { status: 'undetermined', canAskAgain: true },
    { status: 'granted', canAskAgain: true },
    { status: 'denied', canAskAgain: true },
    { status: 'denied', canAskAgain: false },
  ])('returns $status with canAskAgain $canAskAgain', async (permission) => {
    libraryFunction.mockResolvedValue({ ...permission, expires: 'never' });

    expect(await contacts[methodName]()).toEqual(permission);
  });

  test('distinguishes limited access, which iOS reports as granted', async () => {
    libraryFunction.mockResolvedValue({
      status: 'granted',
      canAskAgain: true,
      accessPrivileges: 'limited',
    });

    expect(await contacts[methodName]()).toEqual({ status: 'limited', canAskAgain: true });
  });
});

describe('listContacts', () => {
  test('reads only names, numbers and addresses', async () => {
    await readContact({ fullName: 'علی' });

    expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones', 'emails']);
  });

  test('returns numbers and addresses as stored', async () => {
    const contact = await readContact({
      fullName: 'علی کریمی',
      phones: [{ id: '7', label: 'mobile', number: '+۹۸ ۹۱۲-۰۰۰ ۱۲۳۴' }],
      emails: [{ id: '8', label: 'work', address: 'Ali@example.com' }],
    });

    expect(contact).toEqual({
      id: '1',
      name: 'علی کریمی',
      phones: ['+۹۸ ۹۱۲-۰۰۰ ۱۲۳۴'],
      emails: ['Ali@example.com'],
    });
  });

  test('returns empty lists for null and absent fields', async () => {
    expect(await readContact({ fullName: 'علی', phones: null })).toMatchObject({
      phones: [],
      emails: [],
    });
  });

  test('turns the name into one trimmed line and keeps its ZWNJ', async () => {
    const { name } = await readContact({ fullName: ' علی\r\n حسن‌زاده\t' });

    expect(name).toBe('علی حسن‌زاده');
  });

  test.each([
    ['the company', { company: 'داروخانه', phones: [{ number: '021' }] }, 'داروخانه'],
    ['a number', { phones: [{ number: '021' }], emails: [{ address: 'a@example.com' }] }, '021'],
    ['an address', { company: null, emails: [{ address: 'a@example.com' }] }, 'a@example.com'],
  ])('replaces a blank name with %s', async (_description, details, expectedName) => {
    const { name } = await readContact({ fullName: ' \u200C', ...details });

    expect(name).toBe(expectedName);
  });

  test('omits a contact that has no text at all', async () => {
    Contact.getAllDetails.mockResolvedValue([{ id: '1', fullName: '', phones: [{}], emails: [] }]);

    expect(await contacts.listContacts()).toEqual([]);
  });

  test('drops absent and blank numbers', async () => {
    const { phones } = await readContact({
      phones: [{}, { number: null }, { number: ' ' }, { number: '021' }],
    });

    expect(phones).toEqual(['021']);
  });

  test('keeps the first of numbers that differ only in formatting', async () => {
    const numbers = ['0912 000 1234', '(0912) 000-1234', '۰۹۱۲۰۰۰۱۲۳۴', '0912 000 5678'];

    const { phones } = await readContact({ phones: numbers.map((number) => ({ number })) });

    expect(phones).toEqual(['0912 000 1234', '0912 000 5678']);
  });

  test('keeps the first of addresses that differ only in letter case', async () => {
    const { emails } = await readContact({
      emails: [{ address: 'Ali@example.com' }, { address: 'ali@example.com' }],
    });

    expect(emails).toEqual(['Ali@example.com']);
  });
});

test('presentAccessPicker opens the system picker', async () => {
  await contacts.presentAccessPicker();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});
