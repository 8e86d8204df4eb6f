import { applyHighPass, applyHighShelf } from './filters.mjs';
import { convertToSampleCount } from './signal.mjs';

const K_WEIGHTING_SHELF = { frequency: 1681.97, q: 0.7072, gainDb: 4 };
const K_WEIGHTING_HIGH_PASS = { frequency: 38.14, q: 0.5003 };
const BLOCK_LENGTH = convertToSampleCount(0.4);
const HOP_LENGTH = convertToSampleCount(0.1);
const CALIBRATION_LU = -0.691;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function convertToLufs(power) {
  return CALIBRATION_LU + 10 * Math.log10(power);
}

function applyGate(blockPowers, thresholdLufs) {
  return blockPowers.filter((power) => convertToLufs(power) > thresholdLufs);
}

/** Returns the integrated loudness of mono `samples` in LUFS (ITU-R BS.1770). */
export function measureLoudness(samples) {
  const weighted = applyHighPass(applyHighShelf(samples, K_WEIGHTING_SHELF), K_WEIGHTING_HIGH_PASS);
  const squares = weighted.map((sample) => sample * sample);
  const blockPowers = [];
  for (let start = 0; start + BLOCK_LENGTH <= squares.length; start += HOP_LENGTH) {
    blockPowers.push(getMean(squares.subarray(start, start + BLOCK_LENGTH)));
  }
  const audiblePowers = applyGate(blockPowers, ABSOLUTE_GATE_LUFS);
  const relativeThreshold = convertToLufs(getMean(audiblePowers)) + RELATIVE_GATE_LU;
  return convertToLufs(getMean(applyGate(audiblePowers, relativeThreshold)));
}
