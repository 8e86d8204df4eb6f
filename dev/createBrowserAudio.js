import { Asset } from 'expo-asset';
import { MELODY_ASSETS } from '../src/app/adapters/melodyAssets.js';

export function createBrowserAudio() {
  const player = new Audio();
  player.autoplay = true;
  return {
    async playMelody(melodyId, onFinish) {
      player.onended = onFinish;
      player.src = Asset.fromModule(MELODY_ASSETS[melodyId]).uri;
    },
    stopMelody: () => player.pause(),
  };
}
