// A note is written `<letter><accidental><octave>:<steps>`, as in `Bb5:2`. The length defaults to
// one step, a trailing `~` marks a tremolo, and `-` instead of a pitch is a rest.
const NOTE_PATTERN =
  /^(?:-|(?<letter>[A-G])(?<accidental>[#bk]?)(?<octave>\d))(?::(?<steps>\d+))?(?<tremolo>~)?$/;

const A4_FREQUENCY = 440;
const CENTS_FROM_A = { C: -900, D: -700, E: -500, F: -400, G: -200, A: 0, B: 200 };
// `k` is the koron, which turns a whole tone into a neutral second of 140 cents.
const ACCIDENTAL_CENTS = { '': 0, '#': 100, b: -100, k: -60 };

function getFrequency({ letter, accidental, octave }) {
  const cents = CENTS_FROM_A[letter] + ACCIDENTAL_CENTS[accidental];
  return A4_FREQUENCY * 2 ** (Number(octave) - 4 + cents / 1200);
}

/** Returns `{ frequency, startStep, stepCount, isTremolo, isDownbeat }` for each note in `bars`. */
export function parseBars(bars) {
  const notes = [];
  let startStep = 0;
  for (const bar of bars) {
    for (const [tokenIndex, token] of bar.split(' ').entries()) {
      const fields = NOTE_PATTERN.exec(token)?.groups;
      if (!fields) throw new Error(`Invalid note "${token}" in bar "${bar}".`);

      const stepCount = Number(fields.steps ?? 1);
      if (fields.letter) {
        notes.push({
          frequency: getFrequency(fields),
          startStep,
          stepCount,
          isTremolo: Boolean(fields.tremolo),
          isDownbeat: tokenIndex === 0,
        });
      }
      startStep += stepCount;
    }
  }
  return notes;
}
