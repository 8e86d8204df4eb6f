import { mkdir, writeFile } from 'node:fs/promises';
import { measureLoudness } from './melodies/loudness.mjs';
import { masterSamples } from './melodies/mastering.mjs';
import { SCORES } from './melodies/scores.mjs';
import { renderScore } from './melodies/synthesis.mjs';
import { encodeWav } from './melodies/wav.mjs';

const OUTPUT_DIRECTORY = new URL('../src/shared/assets/melodies/', import.meta.url);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [melodyId, score] of Object.entries(SCORES)) {
  const fileName = `${melodyId}.wav`;
  const samples = masterSamples(renderScore(score));
  const wav = encodeWav(samples);
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), wav);
  console.log(`${fileName}: ${measureLoudness(samples).toFixed(1)} LUFS, ${wav.length} bytes`);
}
