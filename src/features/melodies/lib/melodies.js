import { DEFAULT_SETTINGS } from '../../../shared/lib/settingsSchema.js';

export const MELODIES = [
  { id: 'santur', nameFa: 'سنتور', file: 'santur.wav' },
  { id: 'chime', nameFa: 'زنگوله', file: 'chime.wav' },
  { id: 'rain', nameFa: 'باران', file: 'rain.wav' },
  { id: 'dawn', nameFa: 'سپیده', file: 'dawn.wav' },
  { id: 'nowruz', nameFa: 'نوروز', file: 'nowruz.wav' },
  { id: 'reveille', nameFa: 'بیدارباش', file: 'reveille.wav' },
];

function findMelody(melodyId) {
  return MELODIES.find(({ id }) => id === melodyId);
}

/** An unknown `melodyId`, as from a backup, resolves to the user's default melody. */
export function resolveMelody(melodyId, settings) {
  return (
    findMelody(melodyId) ??
    findMelody(settings.defaultMelodyId) ??
    findMelody(DEFAULT_SETTINGS.defaultMelodyId)
  );
}
