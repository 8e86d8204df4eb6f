import { SAMPLE_RATE } from './signal.mjs';

const HEADER_SIZE = 44;
const FORMAT_CHUNK_SIZE = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

/** Encodes `samples`, each from -1 to 1, as a 16-bit mono PCM WAV file. */
export function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_SIZE + dataSize);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVE', 8);
  buffer.write('fmt ', 12);
  buffer.writeUInt32LE(FORMAT_CHUNK_SIZE, 16);
  buffer.writeUInt16LE(PCM_FORMAT, 20);
  buffer.writeUInt16LE(CHANNEL_COUNT, 22);
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * CHANNEL_COUNT * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(CHANNEL_COUNT * BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_SIZE + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}
