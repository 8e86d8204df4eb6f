import { randomFillSync } from 'node:crypto';
import { getRandomValues } from 'expo-crypto';
import { generateId } from '../../../src/app/adapters/generateId.js';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

test('returns 21 URL-safe characters', () => {
  getRandomValues.mockImplementation(randomFillSync);

  expect(generateId()).toMatch(/^[\w-]{21}$/);
});

test('takes all of its randomness from expo-crypto', () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect(generateId()).toBe(generateId());
});
