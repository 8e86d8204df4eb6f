import { parseBars } from './notation.mjs';
import { applyReverb } from './reverb.mjs';
import { convertToGain, convertToSampleCount, getFadeGain, SAMPLE_RATE } from './signal.mjs';
import { createStrikes } from './strikes.mjs';

const LEADING_SILENCE_SECONDS = 0.04;
// Partials stay below the Nyquist frequency, with a margin for the sidebands of their attack.
const MAX_PARTIAL_FREQUENCY = SAMPLE_RATE * 0.43;
// After 12 time constants, a partial is below the smallest 16-bit value.
const DECAY_TIME_CONSTANT_COUNT = 12;
const RELEASE_SECONDS = 0.015;
// A strike damps the earlier ones within a semitone, which would beat harshly against it.
const DAMPING_INTERVAL_CENTS = 110;

function isDampedBy(strike, laterStrike) {
  const intervalCents = 1200 * Math.log2(laterStrike.frequency / strike.frequency);
  return Math.abs(intervalCents) < DAMPING_INTERVAL_CENTS;
}

function mixPartial(output, partial, { startSeconds, noteOffSeconds, attackSeconds }) {
  const { frequency, phase, gain, decaySeconds } = partial;
  const endSeconds = Math.min(
    startSeconds + decaySeconds * DECAY_TIME_CONSTANT_COUNT,
    noteOffSeconds + RELEASE_SECONDS,
  );
  const endIndex = Math.min(convertToSampleCount(endSeconds), output.length);
  for (let index = convertToSampleCount(startSeconds); index < endIndex; index += 1) {
    const seconds = index / SAMPLE_RATE;
    const elapsedSeconds = seconds - startSeconds;
    const attack = getFadeGain(elapsedSeconds / attackSeconds);
    const decay = Math.exp(-elapsedSeconds / decaySeconds);
    const release = 1 - getFadeGain((seconds - noteOffSeconds) / RELEASE_SECONDS);
    const amplitude = gain * attack * decay * release;
    output[index] += amplitude * Math.sin(2 * Math.PI * frequency * elapsedSeconds + phase);
  }
}

function getStrikePartials({ instrument, gain }, { frequency, velocity }) {
  return instrument.partials
    .map((partial) => ({
      frequency: frequency * partial.ratio,
      // Quadratic phases keep the harmonics from peaking together.
      phase: partial.ratio ** 2,
      // A lower velocity weakens the upper partials most.
      gain: gain * partial.gain * velocity ** Math.sqrt(partial.ratio),
      decaySeconds: partial.decaySeconds,
    }))
    .filter((partial) => partial.frequency < MAX_PARTIAL_FREQUENCY);
}

function mixPart(output, part, stepSeconds) {
  const strikes = parseBars(part.bars).flatMap((note) => createStrikes(note, stepSeconds));
  for (const [index, strike] of strikes.entries()) {
    const dampingStrike = strikes.slice(index + 1).find((next) => isDampedBy(strike, next));
    const timing = {
      startSeconds: strike.startSeconds,
      noteOffSeconds: dampingStrike?.startSeconds ?? Infinity,
      attackSeconds: part.instrument.attackSeconds,
    };
    for (const partial of getStrikePartials(part, strike)) mixPartial(output, partial, timing);
  }
}

function applyCrescendo(samples, { startDb, durationSeconds }) {
  const length = convertToSampleCount(durationSeconds);
  return samples.map(
    (sample, index) => sample * convertToGain(startDb * Math.max(0, 1 - index / length)),
  );
}

export function renderScore({ durationSeconds, stepSeconds, parts, crescendo, room }) {
  const samples = new Float64Array(convertToSampleCount(durationSeconds));
  const output = samples.subarray(convertToSampleCount(LEADING_SILENCE_SECONDS));
  for (const part of parts) mixPart(output, part, stepSeconds);
  return applyReverb(crescendo ? applyCrescendo(samples, crescendo) : samples, room);
}
