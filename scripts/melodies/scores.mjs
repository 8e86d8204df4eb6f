import { BELL, CELESTA, HARP, KALIMBA, SANTUR, TAR, TOMBAK, XYLOPHONE } from './instruments.mjs';

// Each string is one bar; notation.mjs defines the syntax.

function repeatBar(bar, count) {
  return Array(count).fill(bar);
}

// Shur on G: a rise to the fourth, a falling sequence, and a cadence through the koron second.
const santur = {
  durationSeconds: 9,
  stepSeconds: 0.15,
  room: { reverbSeconds: 1.3, wetGain: 0.3 },
  parts: [
    {
      instrument: SANTUR,
      gain: 1,
      bars: [
        'F5 G5 Ak5 Bb5 C6:6~ Bb5 C6',
        'D6:2 C6 Bb5 C6:2 Bb5 Ak5 Bb5:4~',
        'C6 Bb5 Ak5:2 Bb5 Ak5 G5:2 Ak5 G5 F5:2',
        'Bb5:2 Ak5:4~ F5:2 G5:4~',
        'G5:12',
      ],
    },
    {
      instrument: SANTUR,
      gain: 0.45,
      bars: ['-:4 C5:8', 'G4:8 Bb4:4', 'C5:4 Bb4:4 F4:4', 'Bb4:6 F4:2 G4:4', 'G4:12'],
    },
  ],
};

// C major: two rising calls and a short answer.
const chime = {
  durationSeconds: 4.4,
  stepSeconds: 0.15,
  room: { reverbSeconds: 1.4, wetGain: 0.25 },
  parts: [
    { instrument: BELL, gain: 1, bars: ['G5 C6 D6 G6:3', 'C6 F6 A6 G6:2 E6', 'F6:2 D6 C6:3'] },
    { instrument: BELL, gain: 0.4, bars: ['-:3 E5:3', 'F5:3 E5:3', 'G5:3 E5:3'] },
  ],
};

// Esfahan on C: a slow descent to the fifth below, and a return over the leading tone.
const rain = {
  durationSeconds: 9,
  stepSeconds: 0.29,
  room: { reverbSeconds: 2, wetGain: 0.35 },
  parts: [
    {
      instrument: KALIMBA,
      gain: 1,
      bars: ['G6 Eb6 D6 C6:3', 'D6 Eb6 D6 B5:3', 'C6 B5 Ak5 G5:2 Ak5', 'B5 C6 Eb6 D6:2 B5', 'C6:6'],
    },
    {
      instrument: KALIMBA,
      gain: 0.5,
      bars: [
        'C5:2 G5:2 Eb5 G5',
        'G4:2 G5:2 D5 G5',
        'F5:2 C5:2 D5:2',
        'G4:2 G5:2 D5:2',
        'C5 G5 C5:4',
      ],
    },
  ],
};

// Mahur on F: a line that climbs to the upper tonic over arpeggios, in one long crescendo.
const dawn = {
  durationSeconds: 11,
  stepSeconds: 0.18,
  crescendo: { startDb: -12, durationSeconds: 6.5 },
  room: { reverbSeconds: 1.7, wetGain: 0.3 },
  parts: [
    {
      instrument: CELESTA,
      gain: 1,
      bars: [
        'A5:4 C6:4',
        'D6:6 C6:2',
        'A5:2 C6:2 F6:4',
        'E6:2 F6:2 A6:4',
        'G6:2 F6:2 D6:2 F6:2',
        'G6:3 A6 G6:2 C6:2',
        'F6:8',
      ],
    },
    {
      instrument: HARP,
      gain: 0.55,
      bars: [
        'F4 C5 F5 G5 A5 G5 F5 C5',
        'Bb4 D5 F5 G5 Bb5 G5 F5 D5',
        'A4 C5 F5 G5 A5 G5 F5 C5',
        'A4 D5 F5 A5 D6 A5 F5 D5',
        'Bb4 D5 F5 G5 Bb5 G5 F5 D5',
        'C5 E5 G5 Bb5 C6 Bb5 G5 E5',
        'F4 C5 A5 F5:5',
      ],
    },
  ],
};

// Mahur on G, as a reng (a 6/8 dance): a question, and an answer through the flat seventh.
const nowruz = {
  durationSeconds: 8.2,
  stepSeconds: 0.083,
  room: { reverbSeconds: 1, wetGain: 0.25 },
  parts: [
    {
      instrument: TAR,
      gain: 1,
      bars: [
        'G5:3 G5 B5:2 D6:2 D6:4',
        'E6:3 D6 C6:2 D6:2 B5:4',
        'C6:3 B5 A5:2 B5:2 C6:2 D6:2',
        'B5:2 A5:2 G5:2 A5:6~',
        'G5:3 G5 B5:2 D6:2 G6:4',
        'F6:3 E6 D6:2 E6:2 C6:4',
        'D6:3 C6 B5:2 C6 B5 A5:2 F#5:2',
        'G5:12',
      ],
    },
    {
      instrument: HARP,
      gain: 0.3,
      bars: [
        'G4:6 D5:2 B4:4',
        'C5:6 G4:2 D5:4',
        'A4:6 G4:2 E5:4',
        'D5:6 A4:2 D5:4',
        'G4:6 D5:2 B4:4',
        'G4:6 C5:2 E5:4',
        'D5:6 A4:2 D5:4',
        'G4:12',
      ],
    },
    {
      instrument: TOMBAK,
      gain: 0.25,
      bars: [...repeatBar('G3:3 D6 D6:2 D6:2 G3:2 D6:2', 7), 'G3:12'],
    },
  ],
};

// Chahargah on D, as a chaharmezrab: the leap from the koron sixth, over an unbroken ostinato.
const reveille = {
  durationSeconds: 10,
  stepSeconds: 0.11,
  room: { reverbSeconds: 0.9, wetGain: 0.22 },
  parts: [
    {
      instrument: XYLOPHONE,
      gain: 1,
      bars: [
        'Bk5:2 D6 D6 Bk5:2 D6 D6',
        'Ek6 D6 C#6 Ek6 D6:4~',
        'Bk5:2 D6 D6 Bk5:2 D6 D6',
        'Ek6 F#6 G6 F#6 G6:4~',
        'A6:2 A6 G6 F#6 G6 A6:2',
        'G6:2 G6 F#6 Ek6 F#6 G6:2',
        'F#6:2 F#6 Ek6 D6 Ek6 F#6 G6',
        'A6:4~ G6 F#6 Ek6 D6',
        'C#6 D6 Ek6 D6 C#6 Bk5 A5:2',
        'Bk5:2 D6 D6 Bk5:4~',
        'D6:8',
      ],
    },
    { instrument: SANTUR, gain: 0.3, bars: [...repeatBar('D5 A5 A4 A5 D5 A5 A4 A5', 10), 'D5:8'] },
  ],
};

export const SCORES = { santur, chime, rain, dawn, nowruz, reveille };
