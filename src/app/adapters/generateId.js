import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// nanoid's default generator needs the global `crypto`, which Hermes does not have.
export const generateId = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
);
