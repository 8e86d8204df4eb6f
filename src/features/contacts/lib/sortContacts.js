import { compareStrings } from '../../../shared/lib/collections.js';
import { foldText } from '../../../shared/lib/text.js';

// Unicode puts پ, چ, ژ, ک and گ after the Arabic letters, and Hermes's collator is slow on Android.
const PERSIAN_ALPHABET = 'ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی';
const PERSIAN_LETTERS = new RegExp(`[${PERSIAN_ALPHABET}]`, 'g');

/** Replaces each Persian letter by its position in the alphabet, which sorts before Latin text. */
function createSortKey(name) {
  const foldedWords = name.split(' ').map(foldText).join('\0');
  return foldedWords.replace(PERSIAN_LETTERS, (letter) =>
    String.fromCharCode(PERSIAN_ALPHABET.indexOf(letter) + 1),
  );
}

export function sortContacts(contacts) {
  return contacts
    .map((contact) => ({ contact, sortKey: createSortKey(contact.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ contact }) => contact);
}
