// An instrument is a set of decaying sine partials. `ratio` multiplies the note's frequency, and
// `decaySeconds` is the time constant of the partial's exponential decay.

/**
 * `strikePosition`, a fraction of the string's length, weakens the harmonics with a node there.
 * `stiffness` sharpens the upper harmonics, and `damping` shortens them.
 */
function createString({
  harmonicCount,
  strikePosition,
  rolloff,
  stiffness,
  decaySeconds,
  damping,
}) {
  return Array.from({ length: harmonicCount }, (_, index) => {
    const harmonic = index + 1;
    const strikeAngle = Math.PI * strikePosition;
    return {
      ratio: harmonic * Math.sqrt(1 + stiffness * (harmonic ** 2 - 1)),
      gain: Math.sin(harmonic * strikeAngle) / Math.sin(strikeAngle) / harmonic ** rolloff,
      decaySeconds: decaySeconds / (1 + damping * index),
    };
  });
}

/** Detuned unison strings beat. Each is half as loud as the previous, so that they never cancel. */
function createCourse(detuneCents, stringOptions) {
  return detuneCents.flatMap((cents, stringIndex) =>
    createString(stringOptions).map((partial) => ({
      ...partial,
      ratio: partial.ratio * 2 ** (cents / 1200),
      gain: partial.gain / 2 ** (stringIndex + 1),
    })),
  );
}

export const SANTUR = {
  attackSeconds: 0.002,
  partials: [
    ...createCourse([0, 3, -4, 6], {
      harmonicCount: 16,
      strikePosition: 0.12,
      rolloff: 1.55,
      stiffness: 0.00012,
      decaySeconds: 0.55,
      damping: 0.25,
    }),
    // Soundboard resonances excited by the hammer.
    { ratio: 0.57, gain: 0.2, decaySeconds: 0.014 },
    { ratio: 1.43, gain: 0.15, decaySeconds: 0.009 },
    { ratio: 3.37, gain: 0.12, decaySeconds: 0.006 },
  ],
};

export const TAR = {
  attackSeconds: 0.002,
  partials: createCourse([0, 5], {
    harmonicCount: 14,
    strikePosition: 0.17,
    rolloff: 1.3,
    stiffness: 0.00004,
    decaySeconds: 0.28,
    damping: 0.35,
  }),
};

export const HARP = {
  attackSeconds: 0.005,
  partials: createString({
    harmonicCount: 8,
    strikePosition: 0.29,
    rolloff: 1.8,
    stiffness: 0.00002,
    decaySeconds: 0.5,
    damping: 0.7,
  }),
};

export const BELL = {
  attackSeconds: 0.002,
  partials: [
    { ratio: 1, gain: 0.85, decaySeconds: 0.45 },
    { ratio: 1.003, gain: 0.15, decaySeconds: 0.55 },
    { ratio: 2, gain: 0.14, decaySeconds: 0.3 },
    { ratio: 2.76, gain: 0.3, decaySeconds: 0.12 },
    { ratio: 5.4, gain: 0.14, decaySeconds: 0.05 },
  ],
};

export const CELESTA = {
  attackSeconds: 0.006,
  partials: [
    { ratio: 1, gain: 0.85, decaySeconds: 0.5 },
    { ratio: 1.002, gain: 0.15, decaySeconds: 0.5 },
    { ratio: 2, gain: 0.2, decaySeconds: 0.4 },
    { ratio: 4, gain: 0.12, decaySeconds: 0.16 },
  ],
};

export const KALIMBA = {
  attackSeconds: 0.005,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.38 },
    { ratio: 2, gain: 0.08, decaySeconds: 0.2 },
    { ratio: 3, gain: 0.04, decaySeconds: 0.1 },
    { ratio: 6.27, gain: 0.1, decaySeconds: 0.025 },
  ],
};

export const XYLOPHONE = {
  attackSeconds: 0.002,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.18 },
    { ratio: 3, gain: 0.55, decaySeconds: 0.09 },
    { ratio: 6.1, gain: 0.18, decaySeconds: 0.03 },
  ],
};

// The ratios are the modes of a circular membrane.
export const TOMBAK = {
  attackSeconds: 0.002,
  partials: [
    { ratio: 1, gain: 1, decaySeconds: 0.045 },
    { ratio: 1.59, gain: 0.7, decaySeconds: 0.03 },
    { ratio: 2.14, gain: 0.6, decaySeconds: 0.022 },
    { ratio: 2.3, gain: 0.5, decaySeconds: 0.018 },
    { ratio: 2.65, gain: 0.4, decaySeconds: 0.014 },
    { ratio: 3.6, gain: 0.3, decaySeconds: 0.01 },
  ],
};
