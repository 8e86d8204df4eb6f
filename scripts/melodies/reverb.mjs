import { convertToGain, convertToSampleCount } from './signal.mjs';

const COMB_DELAYS_SECONDS = [0.0253, 0.0269, 0.029, 0.0307, 0.0338, 0.0367, 0.0411, 0.0437];
const ALL_PASS_DELAYS_SECONDS = [0.0126, 0.0077, 0.0051];
const ALL_PASS_GAIN = 0.6;
const DAMPING = 0.25;

function applyComb(samples, delaySeconds, reverbSeconds) {
  const delayLine = new Float64Array(convertToSampleCount(delaySeconds));
  const feedback = convertToGain((-60 * delaySeconds) / reverbSeconds);
  let lowPassed = 0;
  return samples.map((sample, index) => {
    const delayed = delayLine[index % delayLine.length];
    lowPassed = delayed * (1 - DAMPING) + lowPassed * DAMPING;
    delayLine[index % delayLine.length] = sample + lowPassed * feedback;
    return delayed;
  });
}

function applyAllPass(samples, delaySeconds) {
  const delayLine = new Float64Array(convertToSampleCount(delaySeconds));
  return samples.map((sample, index) => {
    const delayed = delayLine[index % delayLine.length];
    const input = sample + delayed * ALL_PASS_GAIN;
    delayLine[index % delayLine.length] = input;
    return delayed - input * ALL_PASS_GAIN;
  });
}

/** A Schroeder reverberator whose tail falls by 60 dB in `reverbSeconds`. */
export function applyReverb(samples, { reverbSeconds, wetGain }) {
  const combOutputs = COMB_DELAYS_SECONDS.map((delay) => applyComb(samples, delay, reverbSeconds));
  let wetSamples = samples.map(
    (_, index) => combOutputs.reduce((sum, output) => sum + output[index], 0) / combOutputs.length,
  );
  for (const delay of ALL_PASS_DELAYS_SECONDS) wetSamples = applyAllPass(wetSamples, delay);
  return samples.map((sample, index) => sample + wetSamples[index] * wetGain);
}
