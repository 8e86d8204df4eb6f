import { alerts } from './alerts.js';
import { backup } from './backup.js';
import { calendar } from './calendar.js';
import { common } from './common.js';
import { contacts } from './contacts.js';
import { dates } from './dates.js';
import { help } from './help.js';
import { holidays } from './holidays.js';
import { melodies } from './melodies.js';
import { recurrence } from './recurrence.js';
import { reminders } from './reminders.js';
import { settings } from './settings.js';

export const strings = {
  alerts,
  backup,
  calendar,
  common,
  contacts,
  dates,
  help,
  holidays,
  melodies,
  recurrence,
  reminders,
  settings,
};
