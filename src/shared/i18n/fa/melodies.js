export const melodies = {};
