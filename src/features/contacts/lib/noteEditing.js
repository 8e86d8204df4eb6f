import { convertToPersianDigits } from '../../../shared/lib/digits.js';
import { listMentionedTags, splitNote } from './noteChips.js';

/** Numbers a name that another tag already has: «علی», then «علی ۲». */
function createUniqueName(name, tags) {
  const usedNames = new Set(tags.map(({ displayName }) => displayName));
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number += 1) {
    uniqueName = `${name} ${convertToPersianDigits(String(number))}`;
  }
  return uniqueName;
}

/** Returns `cursorIndex`, or the end of the chip that contains it. */
function findInsertionIndex(segments, cursorIndex) {
  let startIndex = 0;
  for (const { text, tag } of segments) {
    const endIndex = startIndex + text.length;
    if (tag && cursorIndex > startIndex && cursorIndex < endIndex) return endIndex;
    startIndex = endIndex;
  }
  return cursorIndex;
}

/** Inserts a chip for each of `contacts`. One tagged before keeps its tag, with fresh copies. */
export function insertContactChips({ note, contactTags }, { contacts, cursorIndex, generateId }) {
  let tags = listMentionedTags(note, contactTags);
  const chipTexts = [];
  for (const { id: deviceContactId, name, phones, emails } of contacts) {
    const existingTag = tags.find((tag) => tag.deviceContactId === deviceContactId);
    const id = existingTag?.id ?? generateId();
    const displayName = existingTag?.displayName ?? createUniqueName(name, tags);
    const otherTags = tags.filter((tag) => tag !== existingTag);
    tags = [...otherTags, { id, deviceContactId, displayName, phones, emails }];
    chipTexts.push(`@${displayName}`);
  }

  const insertionIndex = findInsertionIndex(splitNote(note, contactTags), cursorIndex);
  const textBefore = note.slice(0, insertionIndex).replace(/(\S)$/, '$1 ');
  const textAfter = note.slice(insertionIndex).replace(/^ /, '');
  return { note: `${textBefore}${chipTexts.join(' ')} ${textAfter}`, contactTags: tags };
}

/** Removes `removedTag`, each of its chips and the space after each chip. */
export function removeContactChips({ note, contactTags }, removedTag) {
  const remainingTexts = splitNote(note, contactTags).map(({ text, tag }, index, segments) => {
    if (tag === removedTag) return '';
    return segments[index - 1]?.tag === removedTag ? text.replace(/^ /, '') : text;
  });
  return {
    note: remainingTexts.join(''),
    contactTags: contactTags.filter((tag) => tag !== removedTag),
  };
}

/** Returns the index in `note` just after the part that differs from `previousNote`. */
export function findEditEndIndex(previousNote, note) {
  const maxLength = Math.min(previousNote.length, note.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previousNote[prefixLength] === note[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousNote.at(-1 - suffixLength) === note.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return note.length - suffixLength;
}
