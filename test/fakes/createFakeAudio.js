/** `onFinish` is called only when a melody plays to its end, not when it is stopped or replaced. */
export function createFakeAudio() {
  let playback = null;
  return {
    async playMelody(melodyId, onFinish) {
      playback = { melodyId, onFinish };
    },
    stopMelody() {
      playback = null;
    },

    getPlayingMelodyId: () => playback?.melodyId ?? null,
    finishPlayback() {
      if (playback === null) throw new Error('finishPlayback was called with no melody playing');
      const { onFinish } = playback;
      playback = null;
      onFinish();
    },
  };
}
