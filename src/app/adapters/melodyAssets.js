import chime from '../../shared/assets/melodies/chime.wav';
import dawn from '../../shared/assets/melodies/dawn.wav';
import nowruz from '../../shared/assets/melodies/nowruz.wav';
import rain from '../../shared/assets/melodies/rain.wav';
import reveille from '../../shared/assets/melodies/reveille.wav';
import santur from '../../shared/assets/melodies/santur.wav';

/** Maps each melody id to its bundled asset. Metro resolves only literal asset paths. */
export const MELODY_ASSETS = { chime, dawn, nowruz, rain, reveille, santur };
