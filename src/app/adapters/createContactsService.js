import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { groupBy } from '../../shared/lib/collections.js';
import { foldSearchText } from '../../shared/lib/search.js';
import { isBlank, removeInvisibleCharacters } from '../../shared/lib/text.js';

const CONTACT_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
];

// iOS reports limited access with `status: 'granted'`.
function convertPermission({ status, canAskAgain, accessPrivileges }) {
  return { status: accessPrivileges === 'limited' ? 'limited' : status, canAskAgain };
}

/** Drops absent and blank `values`, and turns each of the others into one trimmed line. */
function normalizeValues(values) {
  return values
    .filter((value) => value && !isBlank(value))
    .map((value) => value.replace(/\s+/g, ' ').trim());
}

// Android lists a number once per linked account, each in that account's formatting.
function listUniqueValues(values, getKey) {
  return [...groupBy(normalizeValues(values), getKey).values()].map(([firstValue]) => firstValue);
}

/** Returns null when `details` has no text that can serve as a name. */
function convertContact(details) {
  const phones = listUniqueValues(
    (details.phones ?? []).map(({ number }) => number),
    foldSearchText,
  );
  const emails = listUniqueValues(
    (details.emails ?? []).map(({ address }) => address),
    (address) => removeInvisibleCharacters(address).toLowerCase(),
  );
  const [name] = normalizeValues([details.fullName, details.company, phones[0], emails[0]]);
  return name === undefined ? null : { id: details.id, name, phones, emails };
}

export function createContactsService() {
  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestPermissionsAsync()),
    /** The order is unspecified. Rejects unless the permission is granted or limited. */
    async listContacts() {
      const contactDetails = await Contact.getAllDetails(CONTACT_FIELDS);
      return contactDetails.map(convertContact).filter((contact) => contact !== null);
    },
    /** Lets the user extend limited access, which exists only on iOS 18 and later. */
    async presentAccessPicker() {
      await Contact.presentAccessPicker();
    },
  };
}
