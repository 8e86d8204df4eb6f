import { applyHighPass } from './filters.mjs';
import { measureLoudness } from './loudness.mjs';
import { convertToGain, convertToSampleCount, getFadeGain } from './signal.mjs';

const TARGET_LUFS = -14;
// Leaves headroom for the inter-sample peaks that appear when the phone resamples the file.
const PEAK_CEILING = convertToGain(-2);
const HIGH_PASS = { frequency: 180, q: Math.SQRT1_2 };
const LIMITER_ATTACK_STEP = 1 / convertToSampleCount(0.01);
const LIMITER_RELEASE_STEP = 1 / convertToSampleCount(0.15);
const NORMALIZATION_PASS_COUNT = 3;
const FADE_OUT_LENGTH = convertToSampleCount(0.7);

/** A look-ahead limiter: the gain ramps down before each peak and recovers after it. */
function limitPeaks(samples) {
  const gains = samples.map((sample) => Math.min(1, PEAK_CEILING / Math.abs(sample)));
  for (let index = gains.length - 2; index >= 0; index -= 1) {
    gains[index] = Math.min(gains[index], gains[index + 1] + LIMITER_ATTACK_STEP);
  }
  for (let index = 1; index < gains.length; index += 1) {
    gains[index] = Math.min(gains[index], gains[index - 1] + LIMITER_RELEASE_STEP);
  }
  return samples.map((sample, index) => sample * gains[index]);
}

function normalizeLoudness(samples) {
  const gain = convertToGain(TARGET_LUFS - measureLoudness(samples));
  return samples.map((sample) => sample * gain);
}

function applyFadeOut(samples) {
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) => sample * getFadeGain((lastIndex - index) / FADE_OUT_LENGTH),
  );
}

export function masterSamples(samples) {
  let output = applyFadeOut(applyHighPass(samples, HIGH_PASS));
  // Limiting lowers the loudness slightly, so the two steps repeat to converge on the target.
  for (let passIndex = 0; passIndex < NORMALIZATION_PASS_COUNT; passIndex += 1) {
    output = limitPeaks(normalizeLoudness(output));
  }
  return output;
}
