import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { measureLoudness } from '../../../scripts/melodies/loudness.mjs';
import { convertToSampleCount, SAMPLE_RATE } from '../../../scripts/melodies/signal.mjs';
import { MELODIES } from '../../../src/features/melodies/lib/melodies.js';

const MELODY_DIRECTORY = path.join(__dirname, '../../../src/shared/assets/melodies');
const FILE_NAMES = MELODIES.map(({ file }) => file);
const HEADER_SIZE = 44;
const EDGE_LENGTH = convertToSampleCount(0.02);

function readWav(fileName) {
  return readFileSync(path.join(MELODY_DIRECTORY, fileName));
}

function decodeSamples(wav) {
  const samples = new Float64Array((wav.length - HEADER_SIZE) / 2);
  return samples.map((_, index) => wav.readInt16LE(HEADER_SIZE + index * 2) / 32768);
}

function measurePeakDb(samples) {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

describe('the melody files', () => {
  it('match the melody list', () => {
    expect(readdirSync(MELODY_DIRECTORY).sort()).toEqual([...FILE_NAMES].sort());
  });

  it('total at most 2.5 MB', () => {
    const totalSize = FILE_NAMES.reduce((sum, fileName) => sum + readWav(fileName).length, 0);

    expect(totalSize).toBeLessThanOrEqual(2_500_000);
  });

  it('differ in loudness by less than 0.5 LU', () => {
    const loudnessValues = FILE_NAMES.map(readWav).map(decodeSamples).map(measureLoudness);

    expect(Math.max(...loudnessValues) - Math.min(...loudnessValues)).toBeLessThan(0.5);
  });
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  const wav = readWav(fileName);
  const samples = decodeSamples(wav);

  it('has a valid Android resource name', () => {
    expect(fileName).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
    expect(fileName).not.toBe('default.wav');
  });

  it('has RIFF chunks that span the file', () => {
    expect(wav.toString('ascii', 0, 4)).toBe('RIFF');
    expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
    expect(wav.toString('ascii', 8, 16)).toBe('WAVEfmt ');
    expect(wav.toString('ascii', 36, 40)).toBe('data');
    expect(wav.readUInt32LE(40)).toBe(wav.length - HEADER_SIZE);
  });

  it('is 16-bit mono PCM', () => {
    expect({
      formatTag: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      sampleRate: wav.readUInt32LE(24),
      byteRate: wav.readUInt32LE(28),
      blockAlign: wav.readUInt16LE(32),
      bitsPerSample: wav.readUInt16LE(34),
    }).toEqual({
      formatTag: 1,
      channelCount: 1,
      sampleRate: SAMPLE_RATE,
      byteRate: SAMPLE_RATE * 2,
      blockAlign: 2,
      bitsPerSample: 16,
    });
  });

  it('lasts 4 to 12 seconds', () => {
    const durationSeconds = samples.length / SAMPLE_RATE;

    expect(durationSeconds).toBeGreaterThanOrEqual(4);
    expect(durationSeconds).toBeLessThanOrEqual(12);
  });

  it('peaks between -6 and -1 dBFS', () => {
    const peakDb = measurePeakDb(samples);

    expect(peakDb).toBeGreaterThan(-6);
    expect(peakDb).toBeLessThan(-1);
  });

  it('starts and ends with 20 ms below -70 dBFS', () => {
    expect(measurePeakDb(samples.subarray(0, EDGE_LENGTH))).toBeLessThan(-70);
    expect(measurePeakDb(samples.subarray(-EDGE_LENGTH))).toBeLessThan(-70);
  });

  it('has no DC offset', () => {
    const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length;

    expect(Math.abs(mean)).toBeLessThan(0.0001);
  });
});

describe('measureLoudness', () => {
  it('reads a full-scale 997 Hz sine within 0.1 LU of its reference, -3.01 LUFS', () => {
    const sine = Float64Array.from({ length: SAMPLE_RATE }, (_, index) =>
      Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE),
    );

    expect(Math.abs(measureLoudness(sine) + 3.01)).toBeLessThan(0.1);
  });
});
