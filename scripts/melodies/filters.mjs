import { convertToGain, SAMPLE_RATE } from './signal.mjs';

/** Direct form I, with numerator coefficients `b` and denominator coefficients `a`. */
function applyBiquad(samples, [b0, b1, b2], [a0, a1, a2]) {
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return samples.map((x0) => {
    const y0 = (b0 * x0 + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2) / a0;
    [x1, x2, y1, y2] = [x0, x1, y0, y1];
    return y0;
  });
}

function prewarpFrequency(frequency) {
  return Math.tan((Math.PI * frequency) / SAMPLE_RATE);
}

/** The bilinear transform of `highGain·s² + √highGain·s/q + 1` at the prewarped frequency `k`. */
function getCoefficients(k, q, highGain = 1) {
  const damping = (Math.sqrt(highGain) * k) / q;
  return [highGain + damping + k * k, 2 * (k * k - highGain), highGain - damping + k * k];
}

export function applyHighPass(samples, { frequency, q }) {
  return applyBiquad(samples, [1, -2, 1], getCoefficients(prewarpFrequency(frequency), q));
}

export function applyHighShelf(samples, { frequency, q, gainDb }) {
  const k = prewarpFrequency(frequency);
  return applyBiquad(samples, getCoefficients(k, q, convertToGain(gainDb)), getCoefficients(k, q));
}
