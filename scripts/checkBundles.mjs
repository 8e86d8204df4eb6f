// Checks the Hermes bundles that `npm run export` has written.
import { readFile, stat } from 'node:fs/promises';

const EXPORT_DIRECTORY = new URL('../dist/', import.meta.url);
const MAX_BYTE_COUNTS = { android: 5_200_000, ios: Infinity };
// Source map paths start at the project root.
const ENTRY_SOURCE = '/index.js';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;

async function readJson(relativePath) {
  return JSON.parse(await readFile(new URL(relativePath, EXPORT_DIRECTORY), 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = await readJson('metadata.json');
for (const [platform, maxByteCount] of Object.entries(MAX_BYTE_COUNTS)) {
  const bundlePath = fileMetadata[platform].bundle;
  const { size: byteCount } = await stat(new URL(bundlePath, EXPORT_DIRECTORY));
  const { sources } = await readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  if (byteCount > maxByteCount) {
    reportFailure(`${platform}: the bundle exceeds the limit of ${maxByteCount} bytes`);
  }
  // With another path format, TOOLING_SOURCE_PATTERN would match nothing and pass every bundle.
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform}: the source map does not list ${ENTRY_SOURCE}`);
  }
  for (const source of sources.filter((path) => TOOLING_SOURCE_PATTERN.test(path))) {
    reportFailure(`${platform}: the bundle includes the tooling module ${source}`);
  }
}
