// Half of the 48 kHz that phones play at. It fits 52 seconds of 16-bit audio into 2.5 MB.
export const SAMPLE_RATE = 24000;

export function convertToSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertToGain(decibels) {
  return 10 ** (decibels / 20);
}

/** A raised cosine from 0 to 1. `progress` is clamped to that range. */
export function getFadeGain(progress) {
  if (progress <= 0) return 0;
  if (progress >= 1) return 1;
  return (1 - Math.cos(Math.PI * progress)) / 2;
}
