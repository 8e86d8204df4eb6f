import { hasLatinLetter } from '../../../shared/lib/text.js';
import { splitNote } from './noteChips.js';

/** Keeps consecutive Latin words as one run, which a right-to-left row would otherwise reverse. */
function splitIntoRuns(text) {
  const runs = [];
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const continuesLatinRun = runs.length > 0 && hasLatinLetter(runs.at(-1)) && /\w/.test(word);
    runs.push(continuesLatinRun ? `${runs.pop()} ${word}` : word);
  }
  return runs.map((run) => ({ text: run }));
}

/** Splits one line of a note into the `{ text, tag }` items that wrap in a row. */
export function splitLineIntoItems(line, tags) {
  return splitNote(line, tags).flatMap((segment) =>
    segment.tag ? segment : splitIntoRuns(segment.text),
  );
}
