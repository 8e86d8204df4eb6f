import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useActionRunner } from '../../../shared/hooks/useActionRunner.js';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';

/** Plays one melody at a time, and stops when the screen is left. */
export function useMelodyPreview() {
  const { audio } = useRuntime().services;
  const runAction = useActionRunner();
  const [playingMelodyId, setPlayingMelodyId] = useState(null);

  const stopPreview = useCallback(() => {
    audio.stopMelody();
    setPlayingMelodyId(null);
  }, [audio]);

  async function playPreview(melodyId) {
    setPlayingMelodyId(melodyId);
    const hasStarted = await runAction('playMelody', () =>
      audio.playMelody(melodyId, () => setPlayingMelodyId(null)),
    );
    if (!hasStarted) setPlayingMelodyId(null);
  }

  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  return { playingMelodyId, playPreview, stopPreview };
}
