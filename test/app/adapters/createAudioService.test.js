import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudioService } from '../../../src/app/adapters/createAudioService.js';
import { MELODIES } from '../../../src/features/melodies/lib/melodies.js';
import { createEmitter } from '../../fakes/createEmitter.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const onFinish = jest.fn();
const reportCrash = jest.fn();
const activateSession = jest.fn();
let audio;
let players;

/** Like a native shared object, the player throws on any call after `release`. */
function createMockPlayer(source) {
  const emitters = { playbackStatusUpdate: createEmitter() };
  const state = { source, status: 'idle', emitStatus: emitters.playbackStatusUpdate.emitEvent };
  players.push(state);

  function setStatus(status) {
    if (state.status === 'released') throw new Error('The shared object was already released');
    state.status = status;
  }

  return {
    addListener: (eventName, listener) => ({ remove: emitters[eventName].addListener(listener) }),
    play() {
      activateSession();
      setStatus('playing');
    },
    remove: () => setStatus('unregistered'),
    release: () => setStatus('released'),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockImplementation(createMockPlayer);
  players = [];
  audio = createAudioService(reportCrash);
});

test.each(MELODIES)('plays $file for $id', async ({ id, file }) => {
  await audio.playMelody(id, onFinish);

  expect(players).toMatchObject([{ source: file, status: 'playing' }]);
});

test('plays in silent mode without taking the audio focus', async () => {
  await audio.playMelody('santur', onFinish);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('rejects an unknown melodyId', async () => {
  await expect(audio.playMelody('missing', onFinish)).rejects.toThrow(RangeError);
});

test('releases the previous player when another melody starts', async () => {
  await audio.playMelody('santur', onFinish);
  await audio.playMelody('rain', onFinish);

  expect(players).toMatchObject([{ status: 'released' }, { status: 'playing' }]);
});

test('releases the player once when stopped twice', async () => {
  await audio.playMelody('santur', onFinish);

  audio.stopMelody();
  audio.stopMelody();

  expect(players).toMatchObject([{ status: 'released' }]);
});

test('creates no player when stopped while starting', async () => {
  const startup = audio.playMelody('santur', onFinish);

  audio.stopMelody();
  await startup;

  expect(players).toEqual([]);
});

test('plays only the last of two overlapping requests', async () => {
  await Promise.all([audio.playMelody('santur', onFinish), audio.playMelody('rain', onFinish)]);

  expect(players).toMatchObject([{ source: 'rain.wav', status: 'playing' }]);
});

test('keeps playing after a progress update', async () => {
  await audio.playMelody('santur', onFinish);

  players[0].emitStatus({ didJustFinish: false, error: null });

  expect(players).toMatchObject([{ status: 'playing' }]);
});

test.each([
  ['ends', { didJustFinish: true, error: null }],
  ['fails', { didJustFinish: false, error: 'Source error' }],
])('releases the player and calls onFinish when playback %s', async (_outcome, status) => {
  await audio.playMelody('santur', onFinish);

  players[0].emitStatus(status);

  expect(players).toMatchObject([{ status: 'released' }]);
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('reports a playback failure', async () => {
  await audio.playMelody('santur', onFinish);

  players[0].emitStatus({ didJustFinish: false, error: 'Source error' });

  expect(reportCrash).toHaveBeenCalledWith(new Error('Source error'), { operation: 'playMelody' });
});

test('does not call onFinish for a stopped melody', async () => {
  await audio.playMelody('santur', onFinish);

  audio.stopMelody();
  players[0].emitStatus({ didJustFinish: true, error: null });

  expect(onFinish).not.toHaveBeenCalled();
});

test('releases the player and rejects when the audio session cannot be activated', async () => {
  activateSession.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await expect(audio.playMelody('santur', onFinish)).rejects.toThrow('Session activation failed');
  expect(players).toMatchObject([{ status: 'released' }]);
});
