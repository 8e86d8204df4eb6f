import * as v from 'valibot';
import { createIntegerSchema, instantSchema } from './schemas.js';

export const DIGIT_STYLES = ['fa', 'latin'];
export const COLOR_SCHEMES = ['system', 'light', 'dark'];

export const settingsSchema = v.object({
  defaultMelodyId: v.optional(v.pipe(v.string(), v.nonEmpty()), 'santur'),
  defaultHour: v.optional(createIntegerSchema(0, 23), 9),
  defaultMinute: v.optional(createIntegerSchema(0, 59), 0),
  digitStyle: v.optional(v.picklist(DIGIT_STYLES), 'fa'),
  colorScheme: v.optional(v.picklist(COLOR_SCHEMES), 'system'),
  lastBackupAt: v.optional(v.nullable(instantSchema), null),
});

export const DEFAULT_SETTINGS = v.getDefaults(settingsSchema);

export function getDefaultTimeOfDay({ defaultHour, defaultMinute }) {
  return { hour: defaultHour, minute: defaultMinute };
}
