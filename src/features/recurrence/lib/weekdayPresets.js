import { dequal } from 'dequal/lite';

export const WEEKDAY_PRESETS = {
  evenDays: [0, 2, 4],
  oddDays: [1, 3, 5],
  workdays: [0, 1, 2, 3, 4],
};

/** Returns the name of the preset that equals the ascending `weekdays`, if any. */
export function findWeekdayPreset(weekdays) {
  return Object.keys(WEEKDAY_PRESETS).find((name) => dequal(WEEKDAY_PRESETS[name], weekdays));
}
