// A matcher describes its phrase with some of these fields:
//   time    clock, dayPart, isMidnight, minuteOffset
//   date    dayOffset, weekOffset, monthOffset, extraDays, yearOffset, weekdays, isEve, ordinal,
//           day, month, year, isGregorian
//   repeat  frequency, isRecurring, excludedWeekdays, start (date fields), end

/** The fields of a time expression that no schedule can represent. It cancels the whole reading. */
export const UNSUPPORTED = { isUnsupported: true };

const OFFSET_FIELDS = ['minuteOffset', 'dayOffset', 'weekOffset', 'monthOffset', 'yearOffset'];

export function countOffsets(fields) {
  return OFFSET_FIELDS.filter((name) => fields[name] !== undefined).length;
}

export function hasDate(fields) {
  return countOffsets(fields) > 0 || fields.weekdays !== undefined || fields.day !== undefined;
}

export function hasTime(fields) {
  return Boolean(fields.clock || fields.dayPart || fields.minuteOffset);
}

/** Several weekdays with a time, as «شنبه و دوشنبه ساعت ۵», are a weekly timetable. */
export function hasRepeat(fields) {
  const isTimetable = fields.weekdays?.length > 1 && hasTime(fields);
  return Boolean(fields.frequency || fields.isRecurring || isTimetable);
}

/** Returns the unit in which the date recurs: `week` for «شنبه». Null for a date like «فردا». */
export function getPatternUnit(fields) {
  if (fields.month) return 'year';
  if (fields.day || fields.ordinal) return 'month';
  return fields.weekdays ? 'week' : null;
}

export function getFrequency(fields) {
  return fields.frequency ?? { unit: getPatternUnit(fields) ?? 'day', interval: 1 };
}

export function hasConflict(first, second) {
  return Object.keys(second).some((name) => name in first && first[name] !== second[name]);
}

/** Merges the fields of `phrases`. Two values for one field make the result unsupported. */
export function mergePhraseFields(phrases) {
  const mergedFields = {};
  for (const { fields } of phrases) {
    if (hasConflict(mergedFields, fields)) mergedFields.isUnsupported = true;
    Object.assign(mergedFields, fields);
  }
  return mergedFields;
}
