// A note is plain text. A chip is the longest `@displayName` match among the reminder's tags.

// Latin and Arabic-script letters and digits. ZWNJ is left out, so «@سارا‌ی» holds a chip.
const WORD_CHARACTER = /[\w\u00C0-\u024F\u0621-\u064A\u0660-\u0669\u066E-\u06D3\u06F0-\u06F9]/;
const EMAIL_LOCAL_PART_END = /[A-Za-z0-9_]/;

function findTagAt(note, atSignIndex, tagsByLength) {
  if (EMAIL_LOCAL_PART_END.test(note.charAt(atSignIndex - 1))) return undefined;
  const nameIndex = atSignIndex + 1;
  return tagsByLength.find(
    ({ displayName }) =>
      note.startsWith(displayName, nameIndex) &&
      !WORD_CHARACTER.test(note.charAt(nameIndex + displayName.length)),
  );
}

/** Splits `note` into `{ text }` and `{ text, tag }` segments whose texts join to the note. */
export function splitNote(note, tags) {
  const tagsByLength = [...tags].sort(
    (first, second) => second.displayName.length - first.displayName.length,
  );
  const segments = [];
  let textStartIndex = 0;
  let atSignIndex = note.indexOf('@');
  while (atSignIndex !== -1) {
    const tag = findTagAt(note, atSignIndex, tagsByLength);
    if (tag) {
      const chipText = `@${tag.displayName}`;
      segments.push({ text: note.slice(textStartIndex, atSignIndex) }, { text: chipText, tag });
      textStartIndex = atSignIndex + chipText.length;
    }
    atSignIndex = note.indexOf('@', Math.max(atSignIndex + 1, textStartIndex));
  }
  segments.push({ text: note.slice(textStartIndex) });
  return segments.filter(({ text }) => text !== '');
}

/** Returns the `tags` that have a chip in `note`. */
export function listMentionedTags(note, tags) {
  const mentionedTags = new Set(splitNote(note, tags).map(({ tag }) => tag));
  return tags.filter((tag) => mentionedTags.has(tag));
}

export function replaceChipsWithNames(note, tags) {
  return splitNote(note, tags)
    .map(({ text, tag }) => tag?.displayName ?? text)
    .join('');
}
