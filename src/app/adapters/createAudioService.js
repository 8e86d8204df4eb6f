import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { MELODY_ASSETS } from './melodyAssets.js';

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

export function createAudioService(reportCrash) {
  let playback = null;
  // Lets `playMelody` detect a stop or another melody that arrived while it was awaiting.
  let stopCount = 0;

  function stopMelody() {
    stopCount += 1;
    if (playback === null) return;
    const { player, subscription } = playback;
    playback = null;
    subscription.remove();
    // `remove` only unregisters the player; `release` stops and frees it. There is no `pause` call:
    // on iOS it deactivates the audio session 100 ms later, when the next melody may be loading.
    player.remove();
    player.release();
  }

  function startPlayback(melodyId, onFinish) {
    const player = createAudioPlayer(MELODY_ASSETS[melodyId]);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (!didJustFinish && !error) return;
      if (error) reportCrash(new Error(error), { operation: 'playMelody' });
      stopMelody();
      onFinish();
    });
    playback = { player, subscription };
    try {
      player.play();
    } catch (error) {
      stopMelody();
      throw error;
    }
  }

  return {
    /** Calls `onFinish` when the melody ends or fails, but not when it is stopped or replaced. */
    async playMelody(melodyId, onFinish) {
      if (!(melodyId in MELODY_ASSETS)) throw new RangeError(`Unknown melodyId: ${melodyId}`);
      stopMelody();
      const initialStopCount = stopCount;
      await setAudioModeAsync(AUDIO_MODE);
      if (stopCount === initialStopCount) startPlayback(melodyId, onFinish);
    },
    stopMelody,
  };
}
