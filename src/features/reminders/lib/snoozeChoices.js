import { SNOOZE_MINUTES } from '../../../notifications/lib/acknowledgement.js';
import { addInstantMinutes, convertToInstant } from '../../../shared/lib/instant.js';
import {
  buildLocalDateTime,
  getDayNumber,
  MINUTES_PER_HOUR,
} from '../../../shared/lib/localDateTime.js';
import { getDefaultTimeOfDay } from '../../../shared/lib/settingsSchema.js';

/** Each choice maps a clock reading and the settings to the instant at which the snooze rings. */
export const SNOOZE_CHOICES = {
  tenMinutes: (now) => addInstantMinutes(now.instant, SNOOZE_MINUTES),
  oneHour: (now) => addInstantMinutes(now.instant, MINUTES_PER_HOUR),
  tomorrow: (now, settings) =>
    convertToInstant(
      buildLocalDateTime(getDayNumber(now.localDateTime) + 1, getDefaultTimeOfDay(settings)),
    ),
};
