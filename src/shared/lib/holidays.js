import { LUNAR_HOLIDAYS_BY_YEAR, SOLAR_HOLIDAYS } from './holidayTables.js';
import { convertDayNumberToJalali } from './jalali.js';

export function hasLunarHolidayData(year) {
  return year in LUNAR_HOLIDAYS_BY_YEAR;
}

/** Returns the ids of the official holidays on `dayNumber`; a Friday alone is not one. */
export function listHolidayIds(dayNumber) {
  const { year, month, day } = convertDayNumberToJalali(dayNumber);
  const monthDay = `${month}/${day}`;
  return [SOLAR_HOLIDAYS[monthDay], LUNAR_HOLIDAYS_BY_YEAR[year]?.[monthDay]].filter(Boolean);
}
